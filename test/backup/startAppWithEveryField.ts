import {
  deleteDoseEvent,
  deleteDoseEventsBefore,
} from '../../src/commands/doses/deleteDoseHistory';
import { logDose } from '../../src/commands/doses/recordDoses';
import { deleteMedicine } from '../../src/commands/medicines/deleteMedicine';
import { saveProfile } from '../../src/commands/profile/saveProfile';
import { saveSettings } from '../../src/commands/settings/saveSettings';
import { updateSupply } from '../../src/features/medicines/supply/supplyRepository';
import {
  replaceTargetRanges,
  upsertUserKind,
} from '../../src/features/readings/kinds/kindRepository';
import { insertReading, setLastReadingKindId } from '../../src/features/readings/readingRepository';
import { upsertReadingReminder } from '../../src/features/readings/reminders/reminderRepository';
import { buildReading, buildReadingReminder } from '../builders/buildReading';
import { addMedicine, editMedicine, getDose, takeDose } from '../support/doses';
import { pressLastDelivered } from '../support/notifications';
import { TestApp } from '../support/TestApp';

const JPEG_BASE64 = '/9j/2Q==';

/** Runs at 06:00. */
async function addRegimenHistory(app: TestApp): Promise<void> {
  const regimen = { name: 'Warfarin', strength: '5 mg', times: ['01:00', '05:00', '05:30'] };
  const id = await addMedicine(app, regimen);
  await takeDose(app, '02-01 05:00');
  await deleteDoseEvent(app.context, getDose(app, '02-01 05:30').id);
  await deleteDoseEventsBefore(app.context, '2027-01-01');
  const interval = { ...regimen, doseAmount: 2, days: { kind: 'interval', intervalDays: 2 } };
  await editMedicine(app, id, interval);
  await editMedicine(app, id, { ...interval, startDate: '2027-02-06', firstDoseTime: '05:00' });
  app.database.execute(
    "UPDATE dose_events SET takenAmount = 1, skipReason = 'ranOut', note = 'Left arm' WHERE undoState IS NOT NULL",
  );
  app.database.execute(
    "INSERT INTO amount_only_versions VALUES ('old', ?, 1, '2026-11-01', '2026-12-01', 2, 4, 'mg')",
    [id],
  );
}

/** Ends in New York at 09:05, after a morning in Chicago. */
async function addDoses(app: TestApp): Promise<void> {
  const trackedId = await addMedicine(app, {
    form: 'capsule',
    pillShape: 'capsule',
    primaryColor: 'green',
    secondaryColor: 'yellow',
    purpose: 'diabetes',
    notes: 'With food\n"Не натощак" 💊',
    supply: { remainingUnits: 30, refillLeadDays: 7 },
  });
  updateSupply(app.database, { id: trackedId, needsRecount: 1 });
  await addMedicine(app, { name: 'Lisinopril', doseAmount: 2.5, times: ['02:00', '08:00'] });
  const medicineId = await addMedicine(app, {
    name: 'Ibuprofen',
    days: { kind: 'asNeeded', minGapMinutes: 240, maxDosesPer24Hours: 3 },
  });
  await logDose(app.context, { medicineId, doseAmount: 200 });
  await deleteMedicine(app.context, medicineId, { keepsHistory: true });
  await addRegimenHistory(app);
  await app.openAt('02-01 08:05');
  await takeDose(app, '02-01 08:00', 'Metformin');
  await pressLastDelivered(app, 'snooze');
  app.services.clock.setTimeZone('America/New_York');
  await app.open();
}

async function addReminderState(app: TestApp): Promise<void> {
  for (const areNotificationsAllowed of [false, true]) {
    app.services.reminderPermissions.setStatus({ areNotificationsAllowed });
    await app.open();
  }
  app.database.execute('UPDATE dose_events SET catchUpAt = snoozedUntil');
  app.database.execute(
    "INSERT INTO provisional_dose_events SELECT id FROM dose_events WHERE resolution = 'taken'",
  );
}

function addReadings({ database }: TestApp): void {
  insertReading(database, buildReading({ value3: 68, note: 'After a walk' }));
  insertReading(database, buildReading({ kindId: 'sugar', value1: 230.6048 }));
  insertReading(database, buildReading({ kindId: 'oxygen' }));
  insertReading(database, buildReading({ kindId: 'weight', value1: 173 / 2.20462 }));
  insertReading(database, buildReading({ kindId: 'sleep' }));
  upsertUserKind(database, { id: 'waist', type: 'custom', name: 'Waist', unit: 'cm' });
  insertReading(database, buildReading({ kindId: 'waist', value1: 91.5, importId: 'import' }));
  replaceTargetRanges(database, 'sugar', [
    { valueColumn: 'value1', context: 'fasting', minValue: 80, maxValue: 130 },
  ]);
  upsertReadingReminder(database, buildReadingReminder({ endDate: '2027-01-31' }));
  database.execute("INSERT INTO reading_imports VALUES ('import', 'waist.csv', 1801479600000)");
  database.execute(
    `INSERT INTO imported_originals
     SELECT id, 'import', kindId, measuredAt, localDate, localTime, 148, 92, 61
     FROM readings WHERE kindId = 'bp'`,
  );
  setLastReadingKindId(database, 'sleep');
}

/** Gives each column, apart from those of the lock, a value other than its default in some row. */
export async function startAppWithEveryField(): Promise<TestApp> {
  const app = await TestApp.start({ timeZone: 'America/Chicago' });
  await saveProfile(app.context, {
    name: 'Zoë O’Neil',
    birthDate: '1951-03-04',
    allergies: 'penicillin',
    photo: { kind: 'picked', jpegBase64: JPEG_BASE64 },
  });
  await addDoses(app);
  await addReminderState(app);
  addReadings(app);
  await saveSettings(app.context, {
    language: 'en',
    theme: 'dark',
    glucoseUnit: 'mmol_l',
    weightUnit: 'lb',
    temperatureUnit: 'fahrenheit',
    hba1cUnit: 'mmol_mol',
    hidesMedicineNames: true,
    followUpCount: 2,
    followUpIntervalMinutes: 15,
    hasOfferedFollowUps: true,
    lastBackupAt: app.parseTime('01-15 12:00'),
  });
  return app;
}
