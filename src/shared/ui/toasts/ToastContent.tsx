import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { Button } from '../buttons/Button';
import { Icon } from '../icons/Icon';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { Text } from '../text/Text';
import type { ToastOptions } from './showToast';

const TONE_ICONS = { success: CircleCheck, info: Info, danger: CircleAlert };

interface ToastContentProps {
  toast: ToastOptions;
  onHide: () => void;
}

export function ToastContent({ toast, onHide }: ToastContentProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const { message, tone = 'success', action } = toast;
  const isDanger = tone === 'danger';
  const textColor = isDanger ? 'onAccent' : 'onInverseSurface';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  function handleActionPress(): unknown {
    onHide();
    return action?.onPress();
  }

  return (
    <View style={[styles.toast, isTextLarge && styles.wrapping, isDanger && styles.danger]}>
      <View accessible role={isDanger ? 'alert' : 'status'} style={styles.message}>
        {!isTextLarge && <Icon icon={TONE_ICONS[tone]} color={textColor} size={20} />}
        <Text variant="label" color={textColor}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          {...action}
          onPress={handleActionPress}
          variant="text"
          color={isDanger ? 'onAccent' : 'inverseAccent'}
          isCompact
          style={styles.action}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '92%',
    paddingEnd: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  wrapping: { flexWrap: 'wrap' },
  danger: { backgroundColor: colors.danger },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: 14,
  },
  action: { marginStart: 'auto', marginEnd: -spacing.md },
}));
