import { type ReactNode, useContext } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';
import { DISABLED_OPACITY } from '../../theme/tokens';
import { GradientFill } from '../graphics/GradientFill';
import { Icon, type IconComponent } from '../icons/Icon';
import { SubmitEndContext } from '../layout/errorScrolling';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { Text } from '../text/Text';
import { BUTTON_COLORS, type ButtonVariant } from './buttonVariants';
import type { Action } from './Touchable';
import { Touchable } from './Touchable';

interface ButtonProps extends Action {
  /** Defaults to `primary`. */
  variant?: ButtonVariant;
  /** Overrides the variant's label and icon color. */
  color?: ColorName;
  icon?: IconComponent;
  /** 48 points tall instead of 52, for buttons inside rows and cards. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For layout only. A button stretches in a column and fits its label in a row. */
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  color = BUTTON_COLORS[variant].foreground,
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const { background } = BUTTON_COLORS[variant];
  const onSubmitEnd = useContext(SubmitEndContext);

  function handlePress(): unknown {
    const result = onPress();
    return onSubmitEnd ? Promise.resolve(result).finally(onSubmitEnd) : result;
  }

  return (
    <Touchable
      actionKey={label}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isTextLarge && styles.narrowPadding,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && <GradientFill gradient="button" direction="horizontal" />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && !isTextLarge && icon && (
        <Icon
          icon={icon}
          color={variant === 'surface' ? 'accent' : color}
          size={20}
          strokeWidth={2}
        />
      )}
      <Text variant={isTextLarge ? 'labelStrong' : 'bodyStrong'} color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ radius, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.largeControl,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  narrowPadding: { paddingHorizontal: spacing.md },
  disabled: { opacity: DISABLED_OPACITY },
}));
