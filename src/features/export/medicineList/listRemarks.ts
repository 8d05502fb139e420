import compact from 'lodash/compact';

import { findFirst } from '../../../shared/collections/iterables';
import type { Localization } from '../../../shared/i18n/localization';
import { preventLineBreaks } from '../../../shared/text/invisibleCharacters';
import { type DateRange, getLaterDate, type LocalDate } from '../../../shared/time/localDate';
import { formatDose } from '../../medicines/formatDose';
import {
  describePause,
  describeRegimenDose,
  describeTiming,
} from '../../medicines/regimen/describeRegimen';
import { getLastDateWithPauses, iterateDoses } from '../../medicines/regimen/regimenHistory';
import { hasCourseEnded } from '../../medicines/schedule/courseEnd';
import type { CurrentMedicine } from './currentMedicines';

/** The dates that a reader must know: the start, the next dose after `week`, and what is planned. */
export function listRemarks(
  { medicine, version, sectionKind }: CurrentMedicine,
  week: DateRange,
  localization: Localization,
): string[] {
  const { t, formatter } = localization;
  const today = week.startDate;
  const formatDate = (date: LocalDate): string =>
    preventLineBreaks(formatter.formatShortDate(date, today));
  const laterVersions = medicine.versions
    .slice(medicine.versions.indexOf(version) + 1)
    .filter(({ schedule, effectiveDate }) => !hasCourseEnded(schedule, effectiveDate));
  const startDate = getLaterDate(version.effectiveDate, version.schedule.startDate);
  const lastDate = getLastDateWithPauses(medicine, (laterVersions.at(-1) ?? version).schedule);
  const nextDose = sectionKind === 'varying' ? findFirst(iterateDoses(medicine, today)) : null;

  return compact([
    startDate > today && t('currentMedicines:startsOn', { date: formatDate(startDate) }),
    nextDose !== null &&
      nextDose.localDate > week.endDate &&
      t('currentMedicines:nextDose', {
        date: formatDate(nextDose.localDate),
        dose: formatDose({ ...nextDose, doseUnit: nextDose.version.doseUnit }, localization),
      }),
    ...medicine.pauses
      .filter(pause => (pause.endDate ?? today) >= today)
      .map(pause => describePause(medicine, pause, today, localization).join(' · ')),
    ...laterVersions.map(laterVersion =>
      t('currentMedicines:changeFrom', {
        date: formatDate(laterVersion.effectiveDate),
        regimen: `${describeRegimenDose(laterVersion, localization)} · ${describeTiming(laterVersion, localization)}`,
      }),
    ),
    lastDate && t('currentMedicines:lastDay', { date: formatDate(lastDate) }),
  ]);
}
