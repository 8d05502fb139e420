import { useTranslation } from 'react-i18next';

import { deleteReading, undoDeleteReading } from '../../commands/readings/deleteReading';
import { useCommand } from '../../commands/useCommand';
import type { Reading } from '../../features/readings/reading';
import { showToast } from '../../shared/ui/toasts/showToast';

/** Deletes a reading and offers Undo. The result tells whether the deletion succeeded. */
export function useDeleteReading(): (reading: Reading) => Promise<boolean> {
  const { t } = useTranslation(['readings', 'common']);
  const runDelete = useCommand(deleteReading);
  const runUndo = useCommand(undoDeleteReading);

  return async reading => {
    const { isSuccess } = await runDelete(reading.id);
    if (isSuccess) {
      showToast({
        message: t('deleted'),
        action: { label: t('common:undo'), onPress: () => runUndo(reading) },
      });
    }
    return isSuccess;
  };
}
