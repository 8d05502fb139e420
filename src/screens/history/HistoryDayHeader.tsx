import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryDayItem } from '../../features/doses/history/historyItems';
import { formatDateDetail } from '../../shared/i18n/formatDateDetail';
import { useFormatter } from '../../shared/i18n/FormatterContext';
import { useToday } from '../../shared/time/useClock';
import { GroupHeader } from '../../shared/ui/cards/GroupHeader';

interface HistoryDayHeaderProps {
  day: HistoryDayItem;
  /** "2 of 2 taken" would misstate a day whose other doses the filter hides. */
  isStatusFiltered: boolean;
}

export function HistoryDayHeader({
  day: { localDate, doseCount, takenCount, scheduledCount },
  isStatusFiltered,
}: HistoryDayHeaderProps): ReactNode {
  const { t } = useTranslation('doses');
  const formatter = useFormatter();
  const today = useToday();
  const dateDetail = formatDateDetail(localDate, today, formatter);
  const summary =
    isStatusFiltered || scheduledCount === 0
      ? t('doseCount', { count: doseCount })
      : t('progress', { takenCount, scheduledCount });

  return (
    <GroupHeader
      title={formatter.formatRelativeDate(localDate, today)}
      subtitle={`${dateDetail} · ${summary}`}
    />
  );
}
