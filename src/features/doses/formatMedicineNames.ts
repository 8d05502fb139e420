import type { DoseEvent } from './doseEvent';

export function formatMedicineNames(doses: DoseEvent[]): string {
  return doses.map(dose => dose.medicineName).join(', ');
}
