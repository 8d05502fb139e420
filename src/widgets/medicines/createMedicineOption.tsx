import { formatDoseRange } from '../../features/medicines/formatDose';
import type { Medicine } from '../../features/medicines/medicine';
import { formatMedicineName } from '../../features/medicines/medicineNames';
import {
  getVersionOnDate,
  isFinishedOnDate,
} from '../../features/medicines/regimen/regimenHistory';
import { getLastDate } from '../../features/medicines/schedule/courseEnd';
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
  const { t, formatter } = localization;
  const dose = formatDoseRange(getDoseRange(version), localization);
  // Two courses of one medicine differ only in `lastDate`.
  const lastDate = isFinishedOnDate(medicine, date) && getLastDate(version.schedule);
  return {
    value: medicine.id,
    image: <MedicineShape appearance={medicine} size={SHAPE_SIZE} />,
    label: formatMedicineName({ name: medicine.name, strength: version.strength }),
    description: lastDate
      ? `${dose} · ${t('medicineList:ended')} ${formatter.formatShortDate(lastDate, date)}`
      : dose,
  };
}
