import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import type { Localization } from '../../../shared/i18n/localization';
import type { LocalDate } from '../../../shared/time/localDate';
import { type DoseUnit, isPillUnit } from '../dose';
import { formatDoseRange } from '../formatDose';
import type { MedicineForm } from '../medicine';
import {
  describeDaysAndTimes,
  describeFrequency,
  describeSchedule,
} from '../schedule/describeSchedule';
import { getDoseRange } from '../schedule/doseRange';
import { type DescribedRegimen, getRegimenDoseRange } from './describeRegimenChange';
import type { Pause, RegimenHistory, RegimenRules } from './regimen';
import { findActualResumeDate, findPauseOnDate, listPlannedVersions } from './regimenHistory';

/** The unit whose name also names the form, as in "2 tablets". */
const UNITS_NAMING_FORM: Partial<Record<MedicineForm, DoseUnit>> = {
  tablet: 'tablet',
  capsule: 'capsule',
  drops: 'drop',
  patch: 'patch',
  spray: 'spray',
};

/** "1 tablet of 10 mg" or "5 ml · 250 mg/5 ml", given the `doseText` "1 tablet" or "5 ml". */
export function appendStrength(
  doseText: string,
  { strength, doseUnit }: Pick<RegimenRules, 'strength' | 'doseUnit'>,
  { t }: Localization,
): string {
  if (strength === '') {
    return doseText;
  }
  return isPillUnit(doseUnit)
    ? t('medicineOverview:doseOfStrength', { dose: doseText, strength })
    : `${doseText} · ${strength}`;
}

/** "1 tablet of 10 mg", with a range if the amount varies. */
export function describeRegimenDose(regimen: DescribedRegimen, localization: Localization): string {
  const doseText = formatDoseRange(getRegimenDoseRange(regimen), localization);
  return regimen.schedule === null ? doseText : appendStrength(doseText, regimen, localization);
}

/** What `describeRegimenDose` omits: the days and times, with any varying amounts or limits. */
export function describeTiming(regimen: RegimenRules, localization: Localization): string {
  const { schedule } = regimen;
  return schedule.amounts.kind === 'fixed' && schedule.days.kind !== 'asNeeded'
    ? describeDaysAndTimes(schedule, localization)
    : describeSchedule(regimen, localization);
}

/** "Inhaler", or `null` if a dose in `doseUnit` already names the form. */
export function findFormName(
  form: MedicineForm,
  doseUnit: DoseUnit,
  { t }: Localization,
): string | null {
  return UNITS_NAMING_FORM[form] === doseUnit ? null : t(`medicines:form.${form}`);
}

/** "Inhaler · 2 puffs, once a day" or "2 tablets, twice a day". */
export function describeFormAndDose(
  form: MedicineForm,
  regimen: RegimenRules,
  localization: Localization,
): string {
  const { t } = localization;
  const formName = findFormName(form, regimen.doseUnit, localization);
  const dose = t('medicineList:doseWithFrequency', {
    dose: formatDoseRange(getDoseRange(regimen), localization),
    frequency: describeFrequency(regimen.schedule, localization),
  });
  return formName === null ? dose : t('medicineList:formWithDose', { form: formName, dose });
}

/** "Paused since Feb 1", then "Resumes on Feb 8" if it does, for a pause that is not over. */
export function describePause(
  history: RegimenHistory,
  pause: Pause,
  today: LocalDate,
  { t, formatter }: Localization,
): string[] {
  const resumeDate = findActualResumeDate(history, pause);
  return compact([
    t(pause.startDate > today ? 'pauses:startsOn' : 'pauses:since', {
      date: formatter.formatShortDate(pause.startDate, today),
    }),
    resumeDate && t('pauses:resumesOn', { date: formatter.formatShortDate(resumeDate, today) }),
  ]);
}

/** When the current pause ends, the next one starts and the regimen next changes, nearest first. */
export function describePlannedDates(
  history: RegimenHistory,
  today: LocalDate,
  { t, formatter }: Localization,
): string[] {
  const currentPause = findPauseOnDate(history, today);
  const plannedPause = history.pauses.find(pause => pause.startDate > today);
  const [plannedVersion] = listPlannedVersions(history, today).filter(
    version => version.pauseId === null,
  );
  const plannedDates = [
    { key: 'pauses:resumesOn', date: currentPause && findActualResumeDate(history, currentPause) },
    { key: 'pauses:startsOn', date: plannedPause?.startDate },
    { key: 'medicineList:planned.change', date: plannedVersion?.effectiveDate },
  ] as const;
  return sortBy(plannedDates, 'date').flatMap(({ key, date }) =>
    date ? t(key, { date: formatter.formatShortDate(date, today) }) : [],
  );
}
