import groupBy from 'lodash/groupBy';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DailyDoseCounts } from '../../features/insights/adherence';
import { useDailyDoseCounts } from '../../features/insights/dayDoses';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import {
  addDays,
  clampDate,
  getMonthRange,
  getWeekday,
  getWeekRange,
  type LocalDate,
  type Weekday,
} from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { CalendarCard } from '../../widgets/doses/CalendarCard';
import { DayButton } from '../../widgets/doses/DayButton';
import { WeekdayHeader } from '../../widgets/doses/WeekdayHeader';

interface MonthCardProps {
  /** The selected date, whose month is shown. */
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function MonthCard({ date, onChange }: MonthCardProps): ReactNode {
  const { t, formatter } = useLocalization();
  const { orderedWeekdays } = formatter;
  const today = useToday();
  const month = getMonthRange(date);
  const days = useDailyDoseCounts(month);
  const styles = useStyles();

  const weeks = groupBy(days, day => getWeekRange(day.localDate, orderedWeekdays).startDate);

  /** Selects the day of that month that is nearest to today. */
  function showMonthOf(otherDate: LocalDate): void {
    const { startDate, endDate } = getMonthRange(otherDate);
    onChange(clampDate(today, startDate, endDate));
  }

  function renderCell(week: DailyDoseCounts[], weekday: Weekday): ReactNode {
    const day = week.find(({ localDate }) => getWeekday(localDate) === weekday);
    return day ? (
      <DayButton
        key={weekday}
        day={day}
        variant="month"
        isSelected={day.localDate === date}
        onPress={() => onChange(day.localDate)}
      />
    ) : (
      <View key={weekday} style={styles.column} />
    );
  }

  const buttons = (
    <>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('doses:calendar.previousMonth')}
        onPress={() => showMonthOf(addDays(month.startDate, -1))}
      />
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={t('doses:calendar.nextMonth')}
        onPress={() => showMonthOf(addDays(month.endDate, 1))}
      />
    </>
  );

  return (
    <CalendarCard date={date} buttons={buttons}>
      <WeekdayHeader />
      {Object.entries(weeks).map(([startDate, week]) => (
        <View key={startDate} style={styles.week}>
          {orderedWeekdays.map(weekday => renderCell(week, weekday))}
        </View>
      ))}
    </CalendarCard>
  );
}

const useStyles = createStyleHook(() => ({
  week: { flexDirection: 'row' },
  column: { flex: 1 },
}));
