import { formatDoseRange } from '../../features/medicines/formatDose';
import type { Medicine } from '../../features/medicines/medicine';
import { getDoseRange } from '../../features/medicines/schedule/doseRange';
import type { Localization } from '../../shared/i18n/localization';

/** "Tablet · 500 mg", with a range if the amount varies. */
export function describeFormAndDose(medicine: Medicine, localization: Localization): string {
  const { t } = localization;
  return t('medicineList:formWithDose', {
    form: t(`medicines:form.${medicine.form}`),
    dose: formatDoseRange(getDoseRange(medicine), localization),
  });
}
