import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DoseProgress } from '../../features/doses/doseProgress';
import { useProfile } from '../../features/profile/useProfile';
import { useFormatter } from '../../shared/i18n/FormatterContext';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useToday } from '../../shared/time/useClock';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { ProgressRing } from '../../shared/ui/progress/ProgressRing';
import { Text } from '../../shared/ui/text/Text';
import { ProfileAvatar } from '../../widgets/profile/ProfileAvatar';
import { getGreetingName } from './getGreetingName';

/** Between the avatar and the ring, a larger greeting would break inside a word. */
const MAX_INLINE_SCALE = 1.15;

interface GreetingProps {
  progress?: DoseProgress;
}

export function Greeting({ progress }: GreetingProps): ReactNode {
  const { t } = useTranslation('today');
  const { formatDate } = useFormatter();
  const today = useToday();
  const profile = useProfile();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  const texts = (
    <View style={!isTextLarge && styles.inlineTexts}>
      <Text variant="label" color="onGradient">
        {formatDate(today, 'weekdayMonthDay')}
      </Text>
      <Text
        role="heading"
        variant="headline"
        maxFontSizeMultiplier={isTextLarge ? undefined : MAX_INLINE_SCALE}
        color="onGradient"
      >
        {t('greeting', { name: getGreetingName(profile?.name ?? '') })}
      </Text>
    </View>
  );

  return (
    <>
      <View style={styles.row}>
        <ProfileAvatar isOnGradient />
        {!isTextLarge && texts}
        {progress && progress.scheduledCount > 0 && (
          <ProgressRing
            size="medium"
            color="onGradient"
            progress={progress.takenCount / progress.scheduledCount}
            label={`${progress.takenCount}/${progress.scheduledCount}`}
            accessibilityLabel={t('progress', { ...progress })}
          />
        )}
      </View>
      {isTextLarge && texts}
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  inlineTexts: { flex: 1 },
}));
