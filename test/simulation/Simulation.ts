import type { DoseEvent } from '../../src/features/doses/doseEvent';
import { listDoseEvents } from '../../src/features/doses/doseEventRepository';
import type { ReminderEvent } from '../../src/shared/platform/ReminderScheduler';
import type { TestApp } from '../support/TestApp';
import { addDays, getDate, MINUTE_MS, type ModelClock } from './model/calendar';
import type { EnteredMedicine } from './model/EnteredMedicine';

export const HORIZON_DAY_COUNT = 14;
/** No step changes a dose that is older than this. */
export const RECENT_DAY_COUNT = 6;

export function getDoseKey({ id, medicineId, localDate, doseTimeId }: DoseEvent): string {
  return doseTimeId === null ? id : `${medicineId} ${localDate} ${doseTimeId}`;
}

export function isPending(event: DoseEvent, nowMs: number): boolean {
  return event.resolution === null && !event.isEarlier && !isPastGracePeriod(event, nowMs);
}

function isPastGracePeriod(event: DoseEvent, nowMs: number): boolean {
  return nowMs - event.scheduledAt >= 120 * MINUTE_MS;
}

function formatSnapshot({ id, localTime, doseAmount }: DoseEvent): string {
  return `${id} ${localTime} ${doseAmount}`;
}

/** The real app on a fake device, beside a log of what its user has entered, done and seen. */
export class Simulation {
  /** Includes the medicines that were deleted with their history kept. */
  medicines: EnteredMedicine[] = [];
  /** By `getDoseKey`, the doses that the app has listed and the user has not removed. */
  listedDoses = new Map<string, DoseEvent>();
  /** By `getDoseKey`, each dose as it was when the user took or skipped it. */
  records = new Map<string, DoseEvent>();
  /** By `getDoseKey`. */
  deletedDoses = new Map<string, DoseEvent>();
  deletedBeforeDate = '';
  /** By event id. */
  snoozes = new Map<string, { scheduledAt: number; snoozedUntil: number }>();
  followUps = { followUpCount: 0, followUpIntervalMinutes: 10 };
  areNotificationsAllowed = true;
  /** Doses before this date can have the instant of another zone. */
  zoneChangeDate = '';
  /** When the invariants were last checked. */
  lastCheck: ModelClock;
  /** Whether the app has run since the clock, the zone or a permission last changed. */
  hasAppRun = false;
  /** Every notification that was ever displayed, newest first. */
  notificationHistory: ReminderEvent[] = [];
  /** The notifications that were pending after the previous step. */
  previouslyPending: ReminderEvent[] = [];
  /** Printed when an invariant fails. */
  log: string[] = [];
  private readonly missedSnapshots = new Set<string>();

  constructor(readonly app: TestApp) {
    this.lastCheck = this.clock;
    this.subscribeToBackgroundRuns();
  }

  get scheduler() {
    return this.app.services.reminderScheduler;
  }

  get clock(): ModelClock {
    const nowMs = this.app.services.clock.getNowMs();
    const timeZone = this.app.services.clock.getTimeZone();
    return { nowMs, timeZone, today: getDate(nowMs, timeZone) };
  }

  get editableMedicines(): EnteredMedicine[] {
    return this.medicines.filter(medicine => !medicine.isDeleted);
  }

  /** The app's events, in chronological order. */
  listEvents(startDate = addDays(this.clock.today, -RECENT_DAY_COUNT)): DoseEvent[] {
    return listDoseEvents(this.app.database, { startDate, endDate: '9999-12-31' });
  }

  trackRecord(record: DoseEvent): void {
    this.records.set(getDoseKey(record), record);
    this.listedDoses.set(getDoseKey(record), record);
  }

  /** Declares which doses the user's action may remove. */
  allowRemoval(isRemovable: (dose: DoseEvent) => boolean): void {
    for (const [key, dose] of this.listedDoses) {
      if (isRemovable(dose)) {
        this.listedDoses.delete(key);
        this.records.delete(key);
      }
    }
  }

  /** A dose that is missed at a change stays as it is, even if the clock later makes it pending. */
  trackMissedDoses(medicineId: string): void {
    const { nowMs } = this.clock;
    this.listEvents()
      .filter(event => event.medicineId === medicineId && isPastGracePeriod(event, nowMs))
      .forEach(event => this.missedSnapshots.add(formatSnapshot(event)));
  }

  wasMissedAtChange(event: DoseEvent): boolean {
    return this.missedSnapshots.has(formatSnapshot(event));
  }

  /** Alarms that become due fire at the end, as they do on a phone that was switched off. */
  async setClock(nowMs: number): Promise<void> {
    this.hasAppRun = false;
    this.app.services.clock.setTime(new Date(nowMs).toISOString());
    await this.scheduler.deliverDue();
  }

  async openApp(): Promise<void> {
    await this.app.open();
    this.hasAppRun = true;
  }

  async restartProcess(): Promise<void> {
    await this.app.restartProcess();
    this.subscribeToBackgroundRuns();
  }

  private subscribeToBackgroundRuns(): void {
    const handleRun = async () => {
      this.hasAppRun = true;
    };
    this.scheduler.onDelivery(handleRun);
    this.scheduler.onAction(handleRun);
    this.scheduler.onSystemChange(handleRun);
  }
}
