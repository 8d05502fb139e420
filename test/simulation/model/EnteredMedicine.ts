import compact from 'lodash/compact';
import findLast from 'lodash/findLast';
import pick from 'lodash/pick';
import remove from 'lodash/remove';
import sortBy from 'lodash/sortBy';

import type { DoseSnapshot } from '../../../src/features/doses/doseEvent';
import type { Pause, RegimenVersion } from '../../../src/features/medicines/regimen/regimen';
import { addDays, formatDateTime, getLatest } from './calendar';
import type { Prescription } from './prescription';

export type PauseDates = Pick<Pause, 'startDate' | 'endDate'>;

export function coversDate({ startDate, endDate }: PauseDates, date: string): boolean {
  return startDate <= date && date <= (endDate ?? date);
}

/** For a version that the app has displayed to the user. */
export function toPrescription(version: RegimenVersion): Prescription {
  const { startDate, stepsStart } = version.schedule;
  const starts = compact([version.firstDose, stepsStart]).map(formatDateTime);
  return {
    ...pick(version, 'strength', 'doseUnit', 'amountPerSupplyUnit', 'schedule'),
    fromDate: version.effectiveDate,
    startsNow: false,
    firstDoseAt: getLatest(startDate, ...starts),
  };
}

/** What the user has entered for one medicine, and what the change sheet has told them. */
export class EnteredMedicine {
  /** In order of `fromDate`. */
  prescriptions: Prescription[] = [];
  pauses: PauseDates[] = [];
  isDeleted = false;
  /** `YYYY-MM-DD HH:mm` of the latest save. */
  savedAt = '';
  /** The first dose according to the sheet of the latest save. */
  previewedDose: DoseSnapshot | null = null;
  /** By date, the most doses that any of its prescriptions had. */
  maxDoseCounts: Record<string, number> = {};
  /** The date of the save, for each time that moved across midnight. */
  midnightMoveDates: string[] = [];

  constructor(
    readonly id: string,
    readonly name: string,
  ) {}

  findPrescription(date: string): Prescription | undefined {
    return findLast(this.prescriptions, ({ fromDate }) => fromDate <= date);
  }

  isPausedOn(date: string): boolean {
    return this.pauses.some(pause => coversDate(pause, date));
  }

  /** Like `findPrescription`, but `undefined` unless the user expects doses on `date`. */
  findActivePrescription(date: string): Prescription | undefined {
    if (this.isDeleted || this.isPausedOn(date)) {
      return undefined;
    }
    return findLast(
      this.prescriptions,
      ({ fromDate, startsNow }) => fromDate <= (startsNow ? addDays(date, 1) : date),
    );
  }

  /** `laterVersions` are the planned changes that the sheet lists after this one. */
  addPrescription(prescription: Prescription, laterVersions: RegimenVersion[]): void {
    this.prescriptions = [
      ...this.prescriptions.filter(({ fromDate }) => fromDate < prescription.fromDate),
      prescription,
      ...laterVersions.map(toPrescription),
    ];
  }

  /** Pauses that overlap count as one, which a resumption or a cancellation ends as a whole. */
  addPause(pause: PauseDates): void {
    const overlapped = remove(
      this.pauses,
      other => coversDate(other, pause.startDate) || coversDate(pause, other.startDate),
    );
    const pauses = sortBy([pause, ...overlapped], 'startDate');
    const endDates = pauses.map(({ endDate }) => endDate);
    this.pauses.push({
      startDate: pauses[0].startDate,
      endDate: endDates.includes(null) ? null : getLatest(...endDates),
    });
  }

  /** A time that moves across midnight can add a dose to the date of its save, or to one beside it. */
  countMidnightMoves(date: string): number {
    const dates = [addDays(date, -1), date, addDays(date, 1)];
    return this.midnightMoveDates.filter(moveDate => dates.includes(moveDate)).length;
  }

  /** After "Yes", the moves that were saved under a later clock apply `today`. */
  clampMidnightMoves(today: string): void {
    this.midnightMoveDates = this.midnightMoveDates.map(date => (date > today ? today : date));
  }

  raiseMaxDoseCount(date: string, prescription = this.findPrescription(date)): void {
    const doseCount = prescription?.schedule.doseTimes.length ?? 0;
    this.maxDoseCounts[date] = Math.max(this.maxDoseCounts[date] ?? 0, doseCount);
  }
}
