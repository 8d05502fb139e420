import type { ReactNode } from 'react';

import { useDayDoses } from '../../features/insights/useDayDoses';
import { useDayReadings } from '../../features/insights/useDayReadings';
import type { LocalDate } from '../../shared/time/localDate';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { DayDosesCard } from '../../widgets/insights/DayDosesCard';
import { DayReadingsCard } from '../../widgets/insights/DayReadingsCard';
import { DaySummaryCard } from '../../widgets/insights/DaySummaryCard';
import { WeekStrip } from '../../widgets/insights/WeekStrip';

interface DayInsightsProps {
  date: LocalDate;
  onDateChange: (date: LocalDate) => void;
}

export function DayInsights({ date, onDateChange }: DayInsightsProps): ReactNode {
  const dosesQuery = useDayDoses(date);
  const readingsQuery = useDayReadings(date);

  return (
    <QueryView query={dosesQuery}>
      {day => (
        <>
          <WeekStrip week={day.week} date={day.date} onChange={onDateChange} />
          <DaySummaryCard date={day.date} counts={day.counts} />
          <QueryView query={readingsQuery}>
            {readings => <DayReadingsCard readings={readings} />}
          </QueryView>
          <DayDosesCard doses={day.doses} />
        </>
      )}
    </QueryView>
  );
}
