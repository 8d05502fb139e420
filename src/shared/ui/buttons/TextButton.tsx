import type { ReactNode } from 'react';

import type { ColorName } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { Icon, type IconComponent } from '../icons/Icon';
import { Text } from '../text/Text';
import type { Action } from './Touchable';
import { Touchable } from './Touchable';

interface TextButtonProps extends Action {
  /** Defaults to `accent`. */
  color?: ColorName;
  /** Follows the label. */
  icon?: IconComponent;
}

/** A button that is only its label, without padding, so that it lines up with the text around it. */
export function TextButton({
  label,
  accessibilityLabel,
  onPress,
  color = 'accent',
  icon,
}: TextButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      actionKey={label}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <Text variant="labelStrong" color={color}>
        {label}
      </Text>
      {icon && <Icon icon={icon} color={color} size={16} strokeWidth={2.2} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
}));
