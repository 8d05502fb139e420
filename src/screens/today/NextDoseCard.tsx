import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { formatDayAndTime, formatMedicineNames } from '../../features/doses/describeDose';
import type { NextDose } from '../../features/doses/today/nextDose';
import type { DayOutcome, TodayOverview } from '../../features/doses/today/todayOverview';
import { formatDose } from '../../features/medicines/formatDose';
import { type Localization, useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { preventLineBreaks } from '../../shared/text/invisibleCharacters';
import { countMinutesBetween } from '../../shared/time/durations';
import { countDaysBetween, type LocalDate } from '../../shared/time/localDate';
import { useCurrentMinuteMs, useToday } from '../../shared/time/useClock';
import { Icon } from '../../shared/ui/icons/Icon';
import type { DoseActions } from '../../widgets/doses/useDoseActions';
import { HeaderCard } from './HeaderCard';
import { ShapeStack } from './ShapeStack';

const SHAPE_SIZE = 35;
const OUTCOME_ICONS = { allTaken: CircleCheck, someSkipped: CalendarCheck, missed: CircleAlert };

function describeOutcome(outcome: DayOutcome, { t }: Localization): string {
  return outcome.kind === 'missed'
    ? t('today:outcome.missed', { count: outcome.missedCount })
    : t(`today:outcome.${outcome.kind}`);
}

function formatCountdown(
  { localDate, scheduledAt }: NextDose,
  nowMs: number,
  today: LocalDate,
  { t, formatter }: Localization,
): string {
  const minutesUntilDue = countMinutesBetween(nowMs, scheduledAt);
  if (minutesUntilDue <= 0) {
    return t('today:nextDose.dueNow');
  }
  const dayCount = countDaysBetween(today, localDate);
  return dayCount > 1
    ? t('today:nextDose.inDays', { count: dayCount })
    : t('today:nextDose.inDuration', {
        duration: preventLineBreaks(formatter.formatDuration(minutesUntilDue)),
      });
}

function describeDoses(nextDose: NextDose, today: LocalDate, localization: Localization): string {
  const { doses, isListed } = nextDose;
  const [firstDose] = doses;
  const values = { count: doses.length, ...formatDayAndTime(nextDose, today, localization) };
  if (!isListed) {
    return localization.t('today:nextDose.dosesOnDay', values);
  }
  return firstDose && doses.length === 1
    ? `${formatMedicineNames(doses)} · ${formatDose(firstDose, localization)}`
    : localization.t('today:nextDose.dosesAtTime', values);
}

interface NextDoseCardProps {
  overview: TodayOverview;
  onTake: DoseActions['takeDoses'];
  onShow: (doseEventIds: string[]) => void;
}

/** One dose can be taken here. For several, the card leads to the rows that give their amounts. */
export function NextDoseCard({
  overview: { nextDose, outcome },
  onTake,
  onShow,
}: NextDoseCardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useRootNavigation();
  const today = useToday();
  const currentMinuteMs = useCurrentMinuteMs();

  const outcomeTexts = outcome && {
    leading: <Icon icon={OUTCOME_ICONS[outcome.kind]} color="onGradient" size={30} />,
    title: describeOutcome(outcome, localization),
    subtitle:
      nextDose && t('today:nextDose.onDay', formatDayAndTime(nextDose, today, localization)),
  };
  if (nextDose === null) {
    return outcomeTexts && <HeaderCard {...outcomeTexts} />;
  }

  const { doses, localDate } = nextDose;
  const texts = outcomeTexts ?? {
    leading: <ShapeStack doses={doses} size={SHAPE_SIZE} />,
    title: formatCountdown(nextDose, currentMinuteMs, today, localization),
    subtitle: describeDoses(nextDose, today, localization),
  };
  if (!nextDose.isListed) {
    const date = outcome?.kind === 'missed' ? today : localDate;
    const onPress = (): void => navigation.navigate('Calendar', { date });
    return <HeaderCard {...texts} link={{ icon: ChevronRight, onPress }} />;
  }
  if (doses.length > 1) {
    const onPress = (): void => onShow(doses.map(dose => dose.id));
    return <HeaderCard {...texts} link={{ icon: ArrowDown, onPress }} />;
  }
  return (
    <HeaderCard
      {...texts}
      action={{
        label: t('today:nextDose.take'),
        accessibilityLabel: t('today:nextDose.takeLabel', { names: formatMedicineNames(doses) }),
        onPress: () => onTake(doses),
      }}
    />
  );
}
