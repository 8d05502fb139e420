import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import type { ShapeColor } from '../../theme/shapes';
import { Button } from '../buttons/Button';
import type { Action } from '../buttons/Touchable';
import { ShapeIllustration } from '../graphics/ShapeIllustration';
import type { IconComponent } from '../icons/Icon';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { Text } from '../text/Text';

interface EmptyStateProps {
  /** The icon in the illustration's central shape. */
  icon: IconComponent;
  /** Defaults to `blue`. */
  color?: ShapeColor;
  /** One sentence. */
  title: string;
  message?: string;
  action?: Action & { icon?: IconComponent };
  /** A text button under `action`. */
  secondaryAction?: Action;
}

/** Centers itself in the free space. It does not scroll: put it in a scroll view or a list. */
export function EmptyState({
  icon,
  color = 'blue',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  return (
    <View style={[styles.container, isTextLarge && styles.narrowPadding]}>
      {!isTextLarge && <ShapeIllustration icon={icon} color={color} />}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <View style={styles.buttons}>
          <Button {...action} />
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xxxl,
  },
  narrowPadding: { paddingHorizontal: spacing.md },
  texts: { gap: spacing.sm },
  buttons: { gap: spacing.sm },
}));
