import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DoseProgress } from '../../features/doses/doseProgress';
import { useProfile } from '../../features/profile/profileRepository';
import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { preventLineBreaks } from '../../shared/text/invisibleCharacters';
import { getGreetingName } from '../../shared/text/personName';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useToday } from '../../shared/time/useClock';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { ProfileAvatar } from '../../widgets/profile/ProfileAvatar';

/** Between the avatar and the calendar button, a larger greeting would break inside a word. */
const MAX_INLINE_SCALE = 1.15;

interface GreetingProps {
  progress?: DoseProgress;
}

export function Greeting({ progress }: GreetingProps): ReactNode {
  const { t, formatter } = useLocalization();
  const navigation = useRootNavigation();
  const today = useToday();
  const profile = useProfile();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  const details =
    progress && progress.scheduledCount > 0
      ? [formatter.formatDate(today, 'shortWeekdayMonthDay'), t('doses:progress', { ...progress })]
      : [formatter.formatDate(today, 'weekdayMonthDay')];

  const texts = (
    <View style={!isTextLarge && styles.inlineTexts}>
      <Text
        role="heading"
        variant="headline"
        maxFontSizeMultiplier={isTextLarge ? undefined : MAX_INLINE_SCALE}
        color="onGradient"
      >
        {t('today:greeting', { name: getGreetingName(profile?.name ?? '') })}
      </Text>
      <Text variant="label" color="onGradient">
        {isTextLarge ? details.join('\n') : details.map(preventLineBreaks).join(' · ')}
      </Text>
    </View>
  );

  return (
    <>
      <View style={styles.row}>
        <ProfileAvatar isOnGradient />
        {!isTextLarge && texts}
        <IconButton
          icon={CalendarDays}
          variant="onGradientTranslucent"
          accessibilityLabel={t('doses:calendar.title')}
          onPress={() => navigation.navigate('Calendar', { date: today })}
        />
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
