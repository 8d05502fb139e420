import { reconcileDoseEvents } from '../../features/doses/scheduling/doseReconciliation';
import { recordMedicineEdit } from '../../features/medicines/medicineChanges';
import {
  deleteMedicineRow,
  getMedicine,
  updateMedicine,
} from '../../features/medicines/medicineRepository';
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
    updateMedicine(database, medicine);
    recordMedicineEdit(database, previous, medicine, time.today);
    reconcileDoseEvents(database, medicine, time);
    saveSupply(database, medicineId, null);
  });
}
