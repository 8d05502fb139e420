import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { type LocalDate, WEEKDAYS } from '../../../shared/time/localDate';
import { START_OF_DAY } from '../../../shared/time/localTime';
import type { Medicine } from '../../medicines/medicine';
import { listMedicines } from '../../medicines/medicineRepository';
import type { RegimenVersion } from '../../medicines/regimen/regimen';
import {
  findPauseOnDate,
  getVersionOnDate,
  isFinishedOnDate,
  isInUseOnDate,
  listPlannedVersions,
} from '../../medicines/regimen/regimenHistory';
import { hasCourseEnded } from '../../medicines/schedule/courseEnd';
import type { Schedule } from '../../medicines/schedule/schedule';
import {
  findStepPosition,
  listScheduledDoses,
  type ScheduledDose,
} from '../../medicines/schedule/scheduledDoses';
import { useProfile } from '../../profile/profileRepository';
import { type Patient, readPatient } from '../document/patient';

export const SECTION_KINDS = ['daily', 'varying', 'asNeeded', 'upcoming', 'paused'] as const;

export type SectionKind = (typeof SECTION_KINDS)[number];

export interface CurrentMedicine {
  medicine: Medicine;
  /** The version in force or, if that has ended, the next planned one. */
  version: RegimenVersion;
  sectionKind: SectionKind;
  /** The doses that it has every day. Empty if its days differ. */
  dailyDoses: ScheduledDose[];
}

export interface MedicineListData {
  patient: Patient;
  today: LocalDate;
  /** In order of name. */
  medicines: CurrentMedicine[];
}

function listDailyDoses(schedule: Schedule, today: LocalDate): ScheduledDose[] {
  const { days, amounts } = schedule;
  const stepPosition = findStepPosition(schedule, { localDate: today, localTime: START_OF_DAY });
  const isEveryDay =
    days.kind === 'daily' || (days.kind === 'weekdays' && days.weekdays.length === WEEKDAYS.length);
  const hasConstantAmounts =
    amounts.kind === 'fixed' || amounts.kind === 'byTime' || stepPosition?.step.dayCount === null;
  // Without `courseLength`, so that a last day which is cut short still lists every time.
  return isEveryDay && hasConstantAmounts
    ? listScheduledDoses({ ...schedule, courseLength: null }, today)
    : [];
}

function getSectionKind(
  { medicine, version, dailyDoses }: Omit<CurrentMedicine, 'sectionKind'>,
  today: LocalDate,
): SectionKind {
  if (findPauseOnDate(medicine, today) !== null) {
    return 'paused';
  }
  if (!isInUseOnDate(medicine, today)) {
    return 'upcoming';
  }
  if (version.schedule.days.kind === 'asNeeded') {
    return 'asNeeded';
  }
  return dailyDoses.length > 0 ? 'daily' : 'varying';
}

function createEntry(medicine: Medicine, today: LocalDate): CurrentMedicine {
  const currentVersion = getVersionOnDate(medicine, today);
  const versions = [currentVersion, ...listPlannedVersions(medicine, today)];
  const version =
    versions.find(({ schedule }) => !hasCourseEnded(schedule, today)) ?? currentVersion;
  const entry = { medicine, version, dailyDoses: listDailyDoses(version.schedule, today) };
  return { ...entry, sectionKind: getSectionKind(entry, today) };
}

export function readMedicineList(database: Database, { today }: CurrentTime): MedicineListData {
  const medicines = listMedicines(database, today)
    .filter(medicine => !isFinishedOnDate(medicine, today))
    .map(medicine => createEntry(medicine, today));
  return { patient: readPatient(database), today, medicines };
}

export function useMedicineList(): UseQueryResult<MedicineListData> {
  // The profile is in the key, since saving it does not invalidate the scope `doses`.
  return useDatabaseQuery(['doses', 'medicineList', useProfile()], readMedicineList);
}
