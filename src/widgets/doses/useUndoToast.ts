import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { type DoseChange, recordDoses } from '../../commands/doses/recordDoses';
import { useCommand } from '../../commands/useCommand';
import { showToast } from '../../shared/ui/toasts/showToast';

export function useUndoToast(): (message: string, undoChanges: DoseChange[]) => void {
  const { t } = useTranslation();
  const record = useCommand(recordDoses);

  return useCallback(
    (message, undoChanges) =>
      showToast({ message, action: { label: t('undo'), onPress: () => record(undoChanges) } }),
    [record, t],
  );
}
