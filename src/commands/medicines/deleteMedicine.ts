import { applyMedicineEdit } from '../../features/doses/scheduling/applyMedicineDraft';
import { deleteMedicineRow, getMedicine } from '../../features/medicines/medicineRepository';
import { saveSupply } from '../../features/medicines/supply/supplyRepository';
import type { CommandContext } from '../CommandContext';
import { runWrite } from '../runWrite';

export function deleteMedicine(
  context: CommandContext,
  medicineId: string,
  { keepsHistory }: { keepsHistory: boolean },
): Promise<void> {
  return runWrite(context, ['doses'], (database, time) => {
    if (!keepsHistory) {
      deleteMedicineRow(database, medicineId);
      return;
    }
    const previous = getMedicine(database, medicineId);
    const medicine = { ...previous, isActive: false, deletedAt: time.nowMs };
    applyMedicineEdit(database, previous, medicine, time);
    saveSupply(database, medicineId, null);
  });
}
