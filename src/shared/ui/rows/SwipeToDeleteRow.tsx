import { useRecyclingState } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyleHook } from '../../theme/createStyleHook';
import { IconButton } from '../buttons/IconButton';
import type { PressHandler } from '../buttons/Touchable';
import { type SwipeRow, SwipeRowContext } from './SwipeRowContext';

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
  const hasDraggedRef = useRef(false);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemKey]);

  useLayoutEffect(() => {
    swipeableRef.current?.reset();
    hasDraggedRef.current = false;
  }, [itemKey]);

  function handleTouchStart(): boolean {
    hasDraggedRef.current = false;
    return false;
  }

  function handleDragStart(): void {
    hasDraggedRef.current = true;
    setIsRevealed(true);
  }

  function handleClose(): void {
    hasDraggedRef.current = false;
    setIsRevealed(false);
  }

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

  const swipeRow: SwipeRow = {
    accessibilityProps: {
      accessibilityActions: [{ name: 'delete', label: deleteLabel }],
      onAccessibilityAction: event => {
        if (event.nativeEvent.actionName === 'delete') {
          onDelete();
        }
      },
    },
    hasDragged: () => hasDraggedRef.current,
  };

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={handleDragStart}
      onSwipeableClose={handleClose}
    >
      <View onStartShouldSetResponderCapture={handleTouchStart} style={styles.content}>
        <SwipeRowContext value={swipeRow}>{children}</SwipeRowContext>
      </View>
    </Swipeable>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  content: { backgroundColor: colors.surface },
  action: { width: DELETE_BUTTON_WIDTH + spacing.md, justifyContent: 'center' },
  button: { width: DELETE_BUTTON_WIDTH, height: sizes.largeControl },
}));
