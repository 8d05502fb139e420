import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDayDoses } from '../../features/insights/dayDoses';
import { useDayReadings } from '../../features/insights/periodReadings';
import type { LocalDate } from '../../shared/time/localDate';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { DayDosesCard } from '../../widgets/doses/DayDosesCard';
import { DayReadingsCard } from '../../widgets/insights/DayReadingsCard';
import { DaySummaryCard } from '../../widgets/insights/DaySummaryCard';
import { WeekStrip } from '../../widgets/insights/WeekStrip';

interface DayInsightsProps {
  date: LocalDate;
  onDateChange: (date: LocalDate) => void;
}

export function DayInsights({ date, onDateChange }: DayInsightsProps): ReactNode {
  const { t } = useTranslation('insights');
  const dosesQuery = useDayDoses(date);
  const readingsQuery = useDayReadings(date);

  return (
    <QueryView query={dosesQuery}>
      {day => (
        <>
          <WeekStrip date={date} onChange={onDateChange} />
          <DaySummaryCard date={day.date} counts={day.counts} />
          <QueryView query={readingsQuery}>
            {readings => <DayReadingsCard readings={readings} />}
          </QueryView>
          {day.doses.length > 0 && (
            <DayDosesCard
              day={day}
              title={t('day.doses')}
              subtitle={t('day.itemCount', { count: day.doses.length })}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
