import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { Icon } from '../icons/Icon';
import { RegisterErrorContext } from '../layout/errorScrolling';
import { Text } from '../text/Text';

interface FieldErrorProps {
  /** Announced to screen readers when it appears or changes. Without it, nothing is rendered. */
  message?: string;
  /** Adds a tinted backing, since red text is unreadable on the gradient. */
  isOnGradient?: boolean;
}

export function FieldError({ message, isOnGradient = false }: FieldErrorProps): ReactNode {
  const styles = useStyles();
  const registerError = useContext(RegisterErrorContext);
  const viewRef = useRef<View>(null);

  useEffect(
    () => (message && viewRef.current ? registerError?.(viewRef.current) : undefined),
    [message, registerError],
  );

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View
      ref={viewRef}
      accessible
      role="alert"
      style={[styles.error, isOnGradient && styles.backing]}
    >
      <Icon icon={CircleAlert} color="danger" size={16} strokeWidth={2} />
      <Text variant="label" color="danger">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.sm },
  backing: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.dangerSubtle,
  },
}));
