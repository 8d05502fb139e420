import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteMedicine } from '../../commands/medicines/deleteMedicine';
import { useCommand } from '../../commands/useCommand';
import type { Medicine } from '../../features/medicines/medicine';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';
import { showToast } from '../../shared/ui/toasts/showToast';

interface DeleteMedicineSheetProps {
  medicine: Pick<Medicine, 'id' | 'name'>;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Open while it is mounted. */
export function DeleteMedicineSheet({
  medicine: { id, name },
  onClose,
  onDeleted,
}: DeleteMedicineSheetProps): ReactNode {
  const { t } = useTranslation('medicineList');
  const runDelete = useCommand(deleteMedicine);

  async function confirmDelete(keepsHistory: boolean): Promise<void> {
    if ((await runDelete(id, { keepsHistory })).isSuccess) {
      showToast({ message: t('delete.done', { name }) });
      onDeleted?.();
    }
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('delete.title', { name })}
      message={t('delete.message')}
      actions={[
        { label: t('delete.keepHistory'), variant: 'tinted', onPress: () => confirmDelete(true) },
        {
          label: t('delete.deleteHistory'),
          variant: 'danger',
          onPress: () => confirmDelete(false),
        },
      ]}
    />
  );
}
