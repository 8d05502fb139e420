import { useTranslation } from 'react-i18next';

import { deleteReading, undoDeleteReading } from '../../commands/readings/deleteReading';
import { useCommand } from '../../commands/useCommand';
import { showToast } from '../../shared/ui/toasts/showToast';

/** Deletes a reading and offers Undo. The result tells whether the deletion succeeded. */
export function useDeleteReading(): (readingId: string) => Promise<boolean> {
  const { t } = useTranslation(['readings', 'common']);
  const runDelete = useCommand(deleteReading);
  const runUndo = useCommand(undoDeleteReading);

  return async readingId => {
    const result = await runDelete(readingId);
    const reading = result.isSuccess ? result.value : null;
    if (reading !== null) {
      showToast({
        message: t('deleted'),
        action: { label: t('common:undo'), onPress: () => runUndo(reading) },
      });
    }
    return result.isSuccess;
  };
}
