import { useRecyclingState } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyleHook } from '../../theme/createStyleHook';
import { IconButton } from '../buttons/IconButton';
import type { PressHandler } from '../buttons/Touchable';
import { RowActionsContext } from './ItemRow';

const DELETE_BUTTON_WIDTH = 72;

interface SwipeToDeleteRowProps {
  /** The item's id. The row closes when a list recycles it for another item. */
  itemKey: string;
  /** Names the item, such as "Delete Metformin": labels the button and the `delete` action. */
  deleteLabel: string;
  onDelete: PressHandler;
  /** Renders an `ItemRow`, which receives the accessibility action. */
  children: ReactNode;
}

export function SwipeToDeleteRow({
  itemKey,
  deleteLabel,
  onDelete,
  children,
}: SwipeToDeleteRowProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemKey]);

  useLayoutEffect(() => {
    swipeableRef.current?.reset();
  }, [itemKey]);

  function handleDeletePress(): unknown {
    swipeableRef.current?.close();
    return onDelete();
  }

  // The button is mounted only while revealed, so that screen readers find no covered control.
  function renderDeleteAction(): ReactNode {
    return (
      <View style={styles.action}>
        {isRevealed && (
          <IconButton
            icon={Trash}
            variant="danger"
            accessibilityLabel={deleteLabel}
            onPress={handleDeletePress}
            style={styles.button}
          />
        )}
      </View>
    );
  }

  const actionProps: AccessibilityProps = {
    accessibilityActions: [{ name: 'delete', label: deleteLabel }],
    onAccessibilityAction: event => {
      if (event.nativeEvent.actionName === 'delete') {
        onDelete();
      }
    },
  };

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
    >
      <View style={styles.content}>
        <RowActionsContext value={actionProps}>{children}</RowActionsContext>
      </View>
    </Swipeable>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  content: { backgroundColor: colors.surface },
  action: { width: DELETE_BUTTON_WIDTH + spacing.md, justifyContent: 'center' },
  button: { width: DELETE_BUTTON_WIDTH, height: sizes.largeControl },
}));
