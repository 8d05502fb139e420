import { formatDoseRange } from '../../features/medicines/formatDose';
import type { Medicine } from '../../features/medicines/medicine';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { getDoseRange } from '../../features/medicines/schedule/doseRange';
import type { Localization } from '../../shared/i18n/localization';
import type { LocalDate } from '../../shared/time/localDate';

/** "Tablet · 500 mg", with a range if the amount varies. */
export function describeFormAndDose(
  medicine: Medicine,
  today: LocalDate,
  localization: Localization,
): string {
  const { t } = localization;
  return t('medicineList:formWithDose', {
    form: t(`medicines:form.${medicine.form}`),
    dose: formatDoseRange(getDoseRange(getVersionOnDate(medicine, today)), localization),
  });
}
