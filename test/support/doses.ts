import { type DoseChange, recordDoses } from '../../src/commands/doses/recordDoses';
import { saveMedicine } from '../../src/commands/medicines/saveMedicine';
import type { DoseResolution } from '../../src/features/doses/doseEvent';
import { listDoseEvents } from '../../src/features/doses/doseEventRepository';
import { createDoseListItems, type DoseListItem } from '../../src/features/doses/doseListItems';
import { type HistoryFilter, listHistoryPage } from '../../src/features/doses/history/doseHistory';
import { planMedicineSave } from '../../src/features/doses/saving/medicineSave';
import {
  NO_CHOICES,
  type SaveChoices,
  type SavePlan,
} from '../../src/features/doses/saving/savePlan';
import { listTodayEvents } from '../../src/features/doses/today/todayDoses';
import { getMedicine } from '../../src/features/medicines/medicineRepository';
import { getVersionOnDate } from '../../src/features/medicines/regimen/regimenHistory';
import type { DoseTime } from '../../src/features/medicines/schedule/schedule';
import type { LocalTime } from '../../src/shared/time/localTime';
import { buildMedicineDraft, type MedicineOverrides } from '../builders/buildMedicineDraft';
import type { ShortDateTime, TestApp } from './TestApp';

export function addMedicine(app: TestApp, overrides?: MedicineOverrides): Promise<string> {
  return saveMedicine(app.context, buildMedicineDraft(overrides));
}

/** Fields that `overrides` omits take the builder's defaults, not the stored values. */
export function editMedicine(
  app: TestApp,
  id: string,
  overrides?: MedicineOverrides,
  choices?: Partial<SaveChoices>,
): Promise<string> {
  const draft = buildMedicineDraft({ ...overrides, id });
  return saveMedicine(app.context, draft, { ...NO_CHOICES, ...choices });
}

/** What the change sheet would show for the same arguments as `editMedicine`. */
export function previewEdit(
  app: TestApp,
  id: string,
  overrides?: MedicineOverrides,
  choices?: Partial<SaveChoices>,
): SavePlan {
  const draft = buildMedicineDraft({ ...overrides, id });
  return planMedicineSave(app.database, draft, { ...NO_CHOICES, ...choices }, app.time);
}

/** The choice of a start date, given as `MM-DD` in 2027. */
export function startOn(monthAndDay: string): Pick<SaveChoices, 'start'> {
  return { start: { localDate: `2027-${monthAndDay}` } };
}

/** The medicine's present times, each changed as `newTimes` says and keeping its id, as in the editor. */
export function moveDoseTimes(
  app: TestApp,
  id: string,
  newTimes: Record<LocalTime, LocalTime>,
): DoseTime[] {
  const { schedule } = getVersionOnDate(getMedicine(app.database, id), app.time.today);
  return schedule.doseTimes.map(time => ({
    ...time,
    localTime: newTimes[time.localTime] ?? time.localTime,
  }));
}

export function listAllDoses(app: TestApp): DoseListItem[] {
  const events = listDoseEvents(app.database, { startDate: '0001-01-01', endDate: '9999-12-31' });
  return createDoseListItems(app.database, events, app.time);
}

export function formatDueTime({ localDate, localTime }: DoseListItem): ShortDateTime {
  return `${localDate.slice(5)} ${localTime}`;
}

export function getDose(app: TestApp, dueTime: ShortDateTime, medicineName?: string): DoseListItem {
  const dose = listAllDoses(app).find(
    item =>
      formatDueTime(item) === dueTime && (!medicineName || item.medicineName === medicineName),
  );
  if (!dose) {
    throw new Error(`No dose has dueTime ${dueTime}`);
  }
  return dose;
}

export function resolveDose(
  app: TestApp,
  dueTime: ShortDateTime,
  resolution: DoseResolution | null,
  medicineName?: string,
): Promise<DoseChange[]> {
  return recordDoses(app.context, [
    { doseEventId: getDose(app, dueTime, medicineName).id, resolution },
  ]);
}

export function takeDose(
  app: TestApp,
  dueTime: ShortDateTime,
  medicineName?: string,
): Promise<DoseChange[]> {
  return resolveDose(app, dueTime, 'taken', medicineName);
}

/** One `HH:mm status` for each dose on Today, except those of a collapsed "From yesterday". */
export function describeToday(app: TestApp): string[] {
  const { database, time } = app;
  const doses = createDoseListItems(database, listTodayEvents(database, time), time);
  const hasPendingDoseFromYesterday = doses.some(
    dose => dose.localDate < time.today && dose.status === 'pending',
  );
  return doses
    .filter(dose => hasPendingDoseFromYesterday || dose.localDate >= time.today)
    .map(dose => `${dose.localTime} ${dose.status}`);
}

/** One `MM-DD HH:mm status` for each row of the first History page. */
export function describeHistory(app: TestApp, filter: Partial<HistoryFilter> = {}): string[] {
  const page = listHistoryPage(
    app.database,
    { medicineId: null, status: null, ...filter },
    null,
    app.time,
  );
  return page.doses.map(dose => `${formatDueTime(dose)} ${dose.status}`);
}

export function failDoseWrites(app: TestApp, statement: 'INSERT' | 'UPDATE' | 'DELETE'): void {
  app.database.execute(
    `CREATE TRIGGER fail_write BEFORE ${statement} ON dose_events
     BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );
}

export async function takeDoseOnTime(app: TestApp, dueTime: ShortDateTime): Promise<void> {
  await app.openAt(dueTime);
  await takeDose(app, dueTime);
}

/** One `MM-DD HH:mm amount` for each of the first `maxCount` pending doses. */
export function describePendingDoses(app: TestApp, maxCount: number): string[] {
  return listAllDoses(app)
    .filter(dose => dose.status === 'pending')
    .slice(0, maxCount)
    .map(dose => `${formatDueTime(dose)} ${dose.doseAmount}`);
}

export function listPendingAmounts(app: TestApp): number[] {
  return listAllDoses(app)
    .filter(dose => dose.status === 'pending')
    .map(dose => dose.doseAmount);
}
