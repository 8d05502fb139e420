import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useState } from 'react';

import { getScheduledCount } from '../../features/insights/adherence';
import { useDayDoses } from '../../features/insights/dayDoses';
import { describeDay } from '../../features/insights/describeDoseCounts';
import { useLocalization } from '../../shared/i18n/localization';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { useToday } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { StackScreen } from '../../shared/ui/layout/StackScreen';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { DayDosesCard } from '../../widgets/doses/DayDosesCard';
import { MonthCard } from './MonthCard';

export function CalendarScreen({ route }: RootScreenProps<'Calendar'>): ReactNode {
  const { t, formatter } = useLocalization();
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const [date, setDate] = useState(route.params.date);
  const query = useDayDoses(date);

  const todayLabel = t('units:day.today');
  const selectToday = (): void => setDate(today);
  const todayButton = isTextLarge ? (
    <IconButton icon={CalendarCheck} accessibilityLabel={todayLabel} onPress={selectToday} />
  ) : (
    <Button variant="text" isCompact label={todayLabel} onPress={selectToday} />
  );

  return (
    <StackScreen title={t('doses:calendar.title')} action={todayButton}>
      <ScreenScrollView>
        <MonthCard date={date} onChange={setDate} />
        <QueryView query={query}>
          {day => (
            <DayDosesCard
              day={day}
              title={formatter.formatDate(day.date, 'shortWeekdayMonthDay')}
              subtitle={
                getScheduledCount(day.counts) > 0 ? describeDay(day.counts, today, t) : undefined
              }
            />
          )}
        </QueryView>
      </ScreenScrollView>
    </StackScreen>
  );
}
