import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteMedicine } from '../../commands/medicines/deleteMedicine';
import { useCommand } from '../../commands/useCommand';
import type { Medicine } from '../../features/medicines/medicine';
import { formatMedicineName } from '../../features/medicines/medicineNames';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { useToday } from '../../shared/time/useClock';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';
import { showToast } from '../../shared/ui/toasts/showToast';

interface DeleteMedicineSheetProps {
  medicine: Medicine;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Open while it is mounted. */
export function DeleteMedicineSheet({
  medicine,
  onClose,
  onDeleted,
}: DeleteMedicineSheetProps): ReactNode {
  const { t } = useTranslation('medicineList');
  const runDelete = useCommand(deleteMedicine);
  const { strength } = getVersionOnDate(medicine, useToday());
  const name = formatMedicineName({ name: medicine.name, strength });

  async function confirmDelete(keepsHistory: boolean): Promise<void> {
    if ((await runDelete(medicine.id, { keepsHistory })).isSuccess) {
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
