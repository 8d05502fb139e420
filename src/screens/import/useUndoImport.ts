import { useTranslation } from 'react-i18next';

import { undoImport } from '../../commands/import/importReadings';
import { useCommand } from '../../commands/useCommand';
import { showToast } from '../../shared/ui/toasts/showToast';

export function useUndoImport(): (importId: string) => Promise<void> {
  const { t } = useTranslation('import');
  const runUndo = useCommand(undoImport);

  return async importId => {
    const result = await runUndo(importId);
    if (result.isSuccess) {
      showToast({ message: t('undo.done') });
    }
  };
}
