import { applyMedicineChange } from '../../features/doses/scheduling/dosePlanRepository';
import { deleteMedicineRow, getMedicineForEdit } from '../../features/medicines/medicineRepository';
import { stopRegimen } from '../../features/medicines/regimen/historyEdits';
import { deleteSupply } from '../../features/medicines/supply/supplyRepository';
import type { CommandContext } from '../CommandContext';
import { runDatedWrite } from '../runWrite';

export function deleteMedicine(
  context: CommandContext,
  medicineId: string,
  { keepsHistory }: { keepsHistory: boolean },
): Promise<void> {
  return runDatedWrite(context, (database, time) => {
    if (!keepsHistory) {
      deleteMedicineRow(database, medicineId);
      return;
    }
    const medicine = getMedicineForEdit(database, medicineId, time.today);
    const changes = { ...stopRegimen(medicine, time.today), deletedAt: time.nowMs };
    applyMedicineChange(database, medicine, changes, time);
    deleteSupply(database, medicineId);
  });
}
