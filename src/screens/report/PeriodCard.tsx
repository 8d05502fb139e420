import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import { type DateRange, getEarlierDate, getLaterDate } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { Card } from '../../shared/ui/cards/Card';
import { DividedList } from '../../shared/ui/cards/DividedList';
import { SegmentedControl } from '../../shared/ui/choices/SegmentedControl';
import { DateRow } from '../../shared/ui/pickers/DateRow';
import { usePeriodOptions } from '../../widgets/insights/usePeriodOptions';

/** A number of days that end today, or chosen dates. */
export type ReportPeriod = number | DateRange;

interface PeriodCardProps {
  period: ReportPeriod;
  /** The dates that `period` stands for. */
  range: DateRange;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodCard({ period, range, onChange }: PeriodCardProps): ReactNode {
  const { t } = useTranslation(['report', 'insights']);
  const periodOptions = usePeriodOptions();
  const today = useToday();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('insights:period')}
        options={periodOptions}
        value={typeof period === 'number' ? period : null}
        onChange={onChange}
      />
      <DividedList>
        <DateRow
          title={t('screen.startDate')}
          value={range.startDate}
          maximumDate={today}
          onChange={startDate =>
            onChange({ startDate, endDate: getLaterDate(startDate, range.endDate) })
          }
        />
        <DateRow
          title={t('screen.endDate')}
          value={range.endDate}
          maximumDate={today}
          onChange={endDate =>
            onChange({ startDate: getEarlierDate(range.startDate, endDate), endDate })
          }
        />
      </DividedList>
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
}));
