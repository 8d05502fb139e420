import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import { MINUTE_MS, SECOND_MS } from '../../shared/time/durations';
import { Icon } from '../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';

const SECONDS_PER_MINUTE = MINUTE_MS / SECOND_MS;

interface BlockCountdownProps {
  remainingSeconds: number;
  isOnGradient: boolean;
}

export function BlockCountdown({ remainingSeconds, isOnGradient }: BlockCountdownProps): ReactNode {
  const { t } = useTranslation('lock');
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const minutes = Math.floor(remainingSeconds / SECONDS_PER_MINUTE);
  const seconds = remainingSeconds % SECONDS_PER_MINUTE;
  const color = isOnGradient ? 'onGradient' : 'textPrimary';

  return (
    <View accessible role="timer" style={[styles.countdown, isOnGradient && styles.onGradient]}>
      {!isTextLarge && <Icon icon={Timer} color={color} size={20} strokeWidth={2} />}
      <Text
        variant={isTextLarge ? 'labelStrong' : 'bodyStrong'}
        color={color}
        isCentered
        style={styles.text}
      >
        {t(minutes > 0 ? 'countdown.minutes' : 'countdown.seconds', { minutes, seconds })}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.largeControl,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.groupHeader,
  },
  onGradient: { backgroundColor: colors.gradientOverlay },
  text: { fontVariant: ['tabular-nums'] },
}));
