import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteDoseEventsBefore } from '../../commands/doses/deleteDoseHistory';
import { useCommand } from '../../commands/useCommand';
import { useEventCountBefore } from '../../features/doses/history/doseDeletion';
import { useFormatter } from '../../shared/i18n/localization';
import type { LocalDate } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { Notice } from '../../shared/ui/feedback/Notice';
import { DateRow } from '../../shared/ui/pickers/DateRow';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';
import { showToast } from '../../shared/ui/toasts/showToast';

interface DeleteBeforeSheetProps {
  onClose: () => void;
}

/** Open while mounted. It has no default date, so that nothing is deleted without a choice. */
export function DeleteBeforeSheet({ onClose }: DeleteBeforeSheetProps): ReactNode {
  const { t } = useTranslation('history', { keyPrefix: 'deleteBefore' });
  const { formatDate } = useFormatter();
  const today = useToday();
  const deleteEventsBefore = useCommand(deleteDoseEventsBefore);
  const [beforeDate, setBeforeDate] = useState<LocalDate | null>(null);
  const count = useEventCountBefore(beforeDate);
  const canDelete = beforeDate !== null && count > 0;

  async function handleDelete(date: LocalDate): Promise<void> {
    const { isSuccess } = await deleteEventsBefore(date);
    if (isSuccess) {
      showToast({ message: t('deleted', { count }) });
    }
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('title')}
      message={t('message')}
      actions={
        canDelete
          ? [
              {
                label: t('confirm', { count }),
                variant: 'danger',
                onPress: () => handleDelete(beforeDate),
              },
            ]
          : []
      }
    >
      <DateRow
        title={t('date')}
        placeholder={t('placeholder')}
        value={beforeDate}
        maximumDate={today}
        onChange={setBeforeDate}
      />
      {canDelete && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message={t('warning', { count, date: formatDate(beforeDate, 'long') })}
        />
      )}
      {beforeDate !== null && count === 0 && (
        <Notice icon={Info} message={t('none', { date: formatDate(beforeDate, 'long') })} />
      )}
    </ConfirmSheet>
  );
}
