import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { Text } from '../text/Text';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Secondary text under the control, until `error` replaces it. */
  hint?: string;
  error?: string;
  isOnGradient?: boolean;
  /** For layout only. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label, hint and error around any control, such as a group of chips. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  isOnGradient = false,
  style,
  children,
}: FieldProps): ReactNode {
  const styles = useStyles();
  const textColor = isOnGradient ? 'onGradient' : 'textSecondary';

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="detail" color={textColor} style={styles.text}>
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} isOnGradient={isOnGradient} />
      {hint && !error ? (
        <Text variant="detail" color={textColor} style={[styles.text, styles.hint]}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  field: { gap: spacing.xs },
  text: { paddingStart: spacing.md },
  // Separates the hint from the next field's label, which has the same style.
  hint: { marginBottom: spacing.sm },
}));
