import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import {
  type DateRange,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
} from '../../shared/time/localDate';
import { Card } from '../../shared/ui/cards/Card';
import { DividedList } from '../../shared/ui/cards/DividedList';
import { DateRow } from '../../shared/ui/pickers/DateRow';
import { PeriodLengthControl } from '../../widgets/insights/PeriodControls';

/** A number of days that end today, or chosen dates. */
export type ReportPeriod = number | DateRange;

interface PeriodCardProps {
  period: ReportPeriod;
  /** The dates that `period` stands for. */
  range: DateRange;
  latestDate: LocalDate;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodCard({ period, range, latestDate, onChange }: PeriodCardProps): ReactNode {
  const { t } = useTranslation('report');
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <PeriodLengthControl
        dayCount={typeof period === 'number' ? period : null}
        onChange={onChange}
      />
      <DividedList>
        <DateRow
          title={t('screen.startDate')}
          value={range.startDate}
          maximumDate={latestDate}
          onChange={startDate =>
            onChange({ startDate, endDate: getLaterDate(startDate, range.endDate) })
          }
        />
        <DateRow
          title={t('screen.endDate')}
          value={range.endDate}
          maximumDate={latestDate}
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
