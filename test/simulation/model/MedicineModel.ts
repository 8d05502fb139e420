import pull from 'lodash/pull';
import remove from 'lodash/remove';
import sortBy from 'lodash/sortBy';

import type { MedicineDraft } from '../../../src/features/medicines/medicine';
import { addDays, getDate, getInstant, listDates, type ModelClock } from './calendar';
import {
  createDose,
  isChangeable,
  isComing,
  isKeyRetained,
  isSameDose,
  isSameTime,
  type ModelDose,
} from './modelDose';
import { assignTimeIds, listPrescribedDoses } from './prescription';

const HORIZON_DAY_COUNT = 14;
/** Exceeds every distance between two doses that the steps can produce. */
const LOOKAHEAD_DAY_COUNT = 100;

/**
 * The expected events and supply of one medicine. It shares only types with the app.
 *
 * The app cannot tell a clock that is wrongly set back from one that is corrected. A save therefore
 * applies from the time that the clock shows, and setting the clock back generates nothing, since
 * that could restore deleted history or fill a pause with missed doses.
 */
export class MedicineModel {
  doses: ModelDose[] = [];
  deletedDoses: ModelDose[] = [];
  remainingUnits: number | null;
  private timeIds: Record<string, string>;
  private generatedThrough: string;

  constructor(
    public draft: MedicineDraft & { id: string },
    private clock: ModelClock,
  ) {
    this.remainingUnits = draft.supply?.remainingUnits ?? null;
    this.timeIds = assignTimeIds(draft, []);
    this.generatedThrough = addDays(clock.today, -1);
    this.refresh(clock);
  }

  refresh(clock: ModelClock): void {
    const oldClock = this.clock;
    this.clock = clock;
    if (clock.today > oldClock.today) {
      this.deletedDoses = this.deletedDoses.filter(dose => isKeyRetained(dose, oldClock));
    }
    if (clock.timeZone !== oldClock.timeZone || clock.today < oldClock.today) {
      const oldZoneToday = getDate(clock.nowMs, oldClock.timeZone);
      this.doses
        .filter(dose => dose.localDate >= clock.today || dose.localDate >= oldZoneToday)
        .filter(dose => !dose.resolution)
        .forEach(dose => this.applyZone(dose));
    }
    while (this.draft.isActive && this.generatedThrough < this.horizonDate) {
      this.generatedThrough = addDays(this.generatedThrough, 1);
      this.doses.push(...this.listMissingDoses(this.generatedThrough));
    }
  }

  /** A medicine always has the events of its next day with doses, however distant. */
  generateNextDoses(): void {
    const nextDoses = this.listFirstUngeneratedDoses();
    const comingDoses = this.listVisibleDoses(addDays(this.clock.today, -1)).filter(dose =>
      isComing(dose, this.clock),
    );
    this.doses.push(
      ...nextDoses.filter(next => comingDoses.every(dose => dose.localDate >= next.localDate)),
    );
  }

  save(draft: MedicineModel['draft']): void {
    const { today } = this.clock;
    // A time that an earlier save removed can still pass on its id while it has an event today.
    const removedTimeIds = [
      ...sortBy(this.doses, 'localDate'),
      ...sortBy(this.deletedDoses, 'localDate'),
    ]
      .filter(dose => !dose.isLogged && dose.localDate >= today)
      .filter(dose => !Object.values(this.timeIds).includes(dose.timeId))
      .map((dose): [string, string] => [dose.localTime, dose.timeId]);
    this.timeIds = assignTimeIds(draft, [...Object.entries(this.timeIds), ...removedTimeIds]);
    this.draft = draft;
    if (this.generatedThrough < this.horizonDate) {
      this.generatedThrough = this.horizonDate;
    }

    const comingDoses = this.doses.filter(dose => isComing(dose, this.clock));
    this.applySchedule(comingDoses.filter(dose => isChangeable(dose, this.clock)));
    for (const date of listDates(today, this.generatedThrough)) {
      this.doses.push(...this.listMissingDoses(date).filter(dose => isComing(dose, this.clock)));
    }
  }

  setResolution(dose: ModelDose, resolution: ModelDose['resolution']): void {
    if (resolution === dose.resolution) {
      return;
    }
    dose.resolution = resolution;
    dose.actedAt = resolution && this.clock.nowMs;
    this.updateSupply(dose);
    if (dose.isLogged && resolution !== 'taken') {
      pull(this.doses, dose);
    } else if (!resolution && (dose.localDate >= this.clock.today || isComing(dose, this.clock))) {
      this.applyZone(dose);
      this.applySchedule(isComing(dose, this.clock) ? [dose] : []);
    }
  }

  deleteDoses(isMatch: (dose: ModelDose) => boolean): void {
    const doses = remove(this.doses, isMatch);
    this.deletedDoses.push(...doses.filter(dose => isKeyRetained(dose, this.clock)));
  }

  /** A taken event hides the other events of the same dose. */
  listVisibleDoses(fromDate: string): ModelDose[] {
    const doses = this.doses.filter(dose => dose.localDate >= fromDate);
    const takenDoses = doses.filter(dose => dose.resolution === 'taken');
    return doses.filter(
      dose => dose.resolution === 'taken' || !takenDoses.some(taken => isSameDose(taken, dose)),
    );
  }

  listFirstUngeneratedDoses(): ModelDose[] {
    for (let dayCount = 1; dayCount <= LOOKAHEAD_DAY_COUNT; dayCount++) {
      const doses = this.listMissingDoses(addDays(this.generatedThrough, dayCount));
      if (doses.length > 0) {
        return doses;
      }
    }
    return [];
  }

  private get horizonDate(): string {
    return addDays(this.clock.today, HORIZON_DAY_COUNT);
  }

  private listScheduledDoses(date: string): ModelDose[] {
    const doses = this.draft.isActive ? listPrescribedDoses(this.draft, date) : [];
    return doses.map(dose => createDose(dose, this.timeIds[dose.localTime], this.clock));
  }

  private listMissingDoses(date: string): ModelDose[] {
    return this.listScheduledDoses(date).filter(
      dose =>
        !this.findDoseAtTime(dose) &&
        !this.doses.some(other => other.resolution && isSameDose(other, dose)) &&
        !this.deletedDoses.some(other => isSameDose(other, dose)),
    );
  }

  private findDoseAtTime(dose: ModelDose): ModelDose | undefined {
    const isMatch = (other: ModelDose) => isSameTime(other, dose);
    return this.doses.find(isMatch) ?? this.deletedDoses.find(isMatch);
  }

  /** A coming dose that the schedule still has is kept, at its new time if that is free. */
  private applySchedule(comingDoses: ModelDose[]): void {
    const unmatchedDoses = [];
    for (const dose of comingDoses) {
      const match = this.listScheduledDoses(dose.localDate).find(other => isSameTime(other, dose));
      if (match) {
        Object.assign(dose, { timeId: match.timeId, doseAmount: match.doseAmount });
      } else {
        unmatchedDoses.push(dose);
      }
    }
    for (const dose of unmatchedDoses) {
      pull(this.doses, dose);
      const moved = this.listScheduledDoses(dose.localDate).find(other => isSameDose(other, dose));
      const conflicting = moved && this.findDoseAtTime(moved);
      if (moved && conflicting?.timeId !== dose.timeId) {
        this.doses.push(conflicting ? { ...dose, doseAmount: moved.doseAmount } : moved);
      }
    }
  }

  private applyZone(dose: ModelDose): void {
    dose.scheduledAt = getInstant(dose.localDate, dose.localTime, this.clock.timeZone);
  }

  private updateSupply(dose: ModelDose): void {
    const { supply, doseAmount } = this.draft;
    if (supply === null || this.remainingUnits === null) {
      return;
    }
    this.remainingUnits += dose.usedUnits;
    const units = (supply.unitsPerDose * dose.doseAmount) / doseAmount;
    dose.usedUnits = dose.resolution === 'taken' ? Math.min(units, this.remainingUnits) : 0;
    this.remainingUnits -= dose.usedUnits;
  }
}
