import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';
import { DISABLED_OPACITY } from '../../theme/tokens';
import { GradientFill } from '../graphics/GradientFill';
import { Icon, type IconComponent } from '../icons/Icon';
import { BUTTON_COLORS, type ButtonVariant } from './buttonVariants';
import { type PressHandler, Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: PressHandler;
  /** Defaults to `text`, which has no background. */
  variant?: ButtonVariant;
  /** Overrides the variant's icon color. */
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  /** For layout only. */
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'text',
  color = BUTTON_COLORS[variant].foreground,
  iconSize,
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { background } = BUTTON_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.circle,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && <GradientFill gradient="button" />}
      <Icon icon={icon} color={color} size={iconSize} strokeWidth={2} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ radius, sizes }) => ({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
  disabled: { opacity: DISABLED_OPACITY },
}));
