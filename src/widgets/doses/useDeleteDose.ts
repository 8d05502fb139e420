import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteDoseEvent } from '../../commands/doses/deleteDoseHistory';
import { useCommand } from '../../commands/useCommand';
import { showToast } from '../../shared/ui/toasts/showToast';

export function useDeleteDose(): (doseEventId: string) => Promise<void> {
  const { t } = useTranslation('doses');
  const deleteEvent = useCommand(deleteDoseEvent);

  return useCallback(
    async doseEventId => {
      const { isSuccess } = await deleteEvent(doseEventId);
      if (isSuccess) {
        showToast({ message: t('deleted') });
      }
    },
    [deleteEvent, t],
  );
}
