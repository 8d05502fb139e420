import { deleteDoseEvent, restoreDoseEvent } from '../../commands/doses/deleteDoseHistory';
import { useCommand } from '../../commands/useCommand';
import { useLocalization } from '../../shared/i18n/localization';
import { showToast } from '../../shared/ui/toasts/showToast';

/** Deletes a dose, says what that did, and offers Undo. */
export function useDeleteDose(): (doseEventId: string) => Promise<void> {
  const { t } = useLocalization();
  const runDeleteDoseEvent = useCommand(deleteDoseEvent);
  const runRestoreDoseEvent = useCommand(restoreDoseEvent);

  return async function deleteDose(doseEventId) {
    const result = await runDeleteDoseEvent(doseEventId);
    if (!result.isSuccess || result.value === null) {
      return;
    }
    const deletion = result.value;
    const outcome = deletion.isOnlyUndone ? 'undone' : 'deleted';
    showToast({
      message: t(`doses:deletion.${outcome}${deletion.returnsToSupply ? 'WithSupply' : ''}`),
      action: { label: t('common:undo'), onPress: () => runRestoreDoseEvent(deletion) },
    });
  };
}
