import { formatDoseRange } from '../../features/medicines/formatDose';
import type { Medicine } from '../../features/medicines/medicine';
import { formatMedicineName } from '../../features/medicines/medicineNames';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { getDoseRange } from '../../features/medicines/schedule/doseRange';
import type { Localization } from '../../shared/i18n/localization';
import type { LocalDate } from '../../shared/time/localDate';
import type { ChoiceOption } from '../../shared/ui/choices/ChoiceProps';
import { MedicineShape } from './MedicineShape';
const SHAPE_SIZE = 36;

/** `medicine` as an option of a `ChoiceSheet`, with its strength and dose on `date`. */
export function createMedicineOption(
  medicine: Medicine,
  date: LocalDate,
  localization: Localization,
): ChoiceOption<string> {
  const version = getVersionOnDate(medicine, date);
  return {
    value: medicine.id,
    image: <MedicineShape appearance={medicine} size={SHAPE_SIZE} />,
    label: formatMedicineName({ name: medicine.name, strength: version.strength }),
    description: formatDoseRange(getDoseRange(version), localization),
  };
}
