import { type ReactNode, type Ref, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';
import { SurfaceContext } from '../cards/Card';
import { Icon, type IconComponent } from '../icons/Icon';
import { ContentHiddenContext } from '../layout/ContentHiddenContext';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { Text } from '../text/Text';
import { Field, type FieldProps } from './Field';
import { useFieldBoxStyles } from './useFieldBoxStyles';

export interface TextFieldProps
  extends Omit<TextInputProps, 'style' | 'children'>, Omit<FieldProps, 'children'> {
  ref?: Ref<TextInput>;
  /** `large` is a tall box with big centered digits. */
  variant?: 'regular' | 'large';
  /** Marks the field without a message, when one `FieldError` serves several fields. */
  isInvalid?: boolean;
  icon?: IconComponent;
  /** A unit at the end, such as "bpm". At large text it follows the label instead. */
  suffix?: string;
  /** An `IconButton` at the end. */
  control?: ReactNode;
}

/** Takes every `TextInput` prop as well. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isOnGradient,
  style,
  variant = 'regular',
  isInvalid = Boolean(error),
  icon,
  suffix,
  control,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const isOnSurface = useContext(SurfaceContext);
  const isContentHidden = useContext(ContentHiddenContext);
  const boxStyles = useFieldBoxStyles();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      label={suffix && isTextLarge ? `${label} (${suffix})` : label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      isOnGradient={isOnGradient}
      style={style}
    >
      <View
        style={[
          boxStyles.box,
          isOnSurface && boxStyles.onSurface,
          isOnGradient && styles.boxOnGradient,
          isFocused && boxStyles.focused,
          isInvalid && boxStyles.invalid,
        ]}
      >
        {icon && !isTextLarge && <Icon icon={icon} color="textSecondary" size={20} />}
        <TextInput
          aria-label={inputProps.accessibilityLabel ?? label}
          accessibilityHint={error ?? hint ?? suffix}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          // The iOS number pad has no return key. React Native adds one above it, in English.
          inputAccessoryViewButtonLabel={t(inputProps.enterKeyHint === 'next' ? 'next' : 'done')}
          {...inputProps}
          // A large placeholder would be cut off, so it stays only where it stands in for the label.
          placeholder={isTextLarge && !isLabelHidden ? undefined : inputProps.placeholder}
          {...(isContentHidden && { editable: false, tabIndex: -1 })}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, styles[variant], inputProps.multiline && styles.multiline]}
        />
        {suffix && !isTextLarge ? (
          <Text variant="detail" color="textSecondary">
            {suffix}
          </Text>
        ) : null}
        {control ? <View style={styles.control}>{control}</View> : null}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing, typography }) => ({
  boxOnGradient: { minHeight: 56, borderRadius: radius.card, backgroundColor: colors.surface },
  // The fixed base width keeps typed text from resizing the columns of a WrappingRow.
  input: {
    flexGrow: 1,
    width: spacing.xxl,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.textPrimary,
  },
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  regular: { fontFamily: typography.body.fontFamily, fontSize: typography.body.fontSize },
  large: {
    minHeight: 82,
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    textAlign: 'center',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  control: { marginEnd: -spacing.md },
}));
