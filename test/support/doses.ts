import { type DoseChange, recordDoses } from '../../src/commands/doses/recordDoses';
import { saveMedicine } from '../../src/commands/medicines/saveMedicine';
import type { DoseResolution } from '../../src/features/doses/doseEvent';
import { listDoseEvents } from '../../src/features/doses/doseEventRepository';
import { createDoseListItems, type DoseListItem } from '../../src/features/doses/doseListItems';
import { type HistoryFilter, listHistoryPage } from '../../src/features/doses/history/doseHistory';
import { listTodayDoses } from '../../src/features/doses/today/todayDoses';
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
): Promise<string> {
  return saveMedicine(app.context, buildMedicineDraft({ ...overrides, id }));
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

/** One `HH:mm status` for each row of Today. */
export function describeToday(app: TestApp): string[] {
  return listTodayDoses(app.database, app.time).map(dose => `${dose.localTime} ${dose.status}`);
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
