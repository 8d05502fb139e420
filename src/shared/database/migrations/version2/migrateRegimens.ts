import type { Database } from '../../../platform/DatabaseDriver';
import type { CurrentTime } from '../../../time/currentTime';
import { getEarlierDate, type LocalDate } from '../../../time/localDate';
import { toInstant, toLocalDateTime } from '../../../time/timeZone';
import { insertRows, selectRow } from '../../rows';
import { type ChangeLogRow, convertChangeLog } from './convertChangeLog';
import { convertSchedule, listVersion1Amounts, type Version1Schedule } from './convertSchedule';

interface MedicineRow {
  id: string;
  doseAmount: number;
  doseUnit: string;
  isActive: number;
  schedule: string;
  createdAt: number;
  deletedAt: number | null;
  unitsPerDose: number | null;
}

const CREATE_HISTORY_TABLES = [
  `CREATE TABLE regimen_versions (
    id TEXT PRIMARY KEY,
    medicineId TEXT NOT NULL REFERENCES medicines (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    effectiveDate TEXT NOT NULL,
    savedAt INTEGER NOT NULL,
    firstDoseDate TEXT,
    firstDoseTime TEXT,
    pauseId TEXT,
    strength TEXT NOT NULL,
    doseUnit TEXT NOT NULL,
    amountPerSupplyUnit REAL CHECK (amountPerSupplyUnit > 0),
    schedule TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX regimen_versions_by_medicine ON regimen_versions (medicineId, effectiveDate)',
  `CREATE TABLE amount_only_versions (
    id TEXT PRIMARY KEY,
    medicineId TEXT NOT NULL REFERENCES medicines (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    effectiveDate TEXT NOT NULL,
    endDate TEXT,
    minDoseAmount REAL NOT NULL,
    maxDoseAmount REAL NOT NULL,
    doseUnit TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX amount_only_versions_by_medicine
    ON amount_only_versions (medicineId, effectiveDate)`,
  `CREATE TABLE medicine_pauses (
    id TEXT PRIMARY KEY,
    medicineId TEXT NOT NULL REFERENCES medicines (id) ON DELETE CASCADE,
    startDate TEXT NOT NULL,
    endDate TEXT,
    savedAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX medicine_pauses_by_medicine ON medicine_pauses (medicineId, endDate)',
];

const REBUILD_SUPPLIES = [
  `CREATE TABLE new_supplies (
    id TEXT PRIMARY KEY REFERENCES medicines (id) ON DELETE CASCADE,
    remainingUnits REAL NOT NULL,
    countedAt INTEGER NOT NULL,
    fullUnits REAL NOT NULL,
    refillLeadDays INTEGER NOT NULL,
    refillNotificationAt INTEGER
  ) STRICT`,
  `INSERT INTO new_supplies
    SELECT id, remainingUnits, createdAt, fullUnits, refillLeadDays, refillAlertAt
    FROM supplies JOIN medicines USING (id)`,
  'DROP TABLE supplies',
  'ALTER TABLE new_supplies RENAME TO supplies',
];

const EXTEND_DOSE_STATE = [
  'ALTER TABLE dose_refresh_state RENAME TO dose_state',
  'ALTER TABLE dose_state ADD COLUMN lastWriteAt INTEGER',
  'ALTER TABLE dose_state ADD COLUMN deletedBeforeDate TEXT',
];

/**
 * The later of now and the user's last write, so that one made under a clock set ahead raises the
 * clock question. Returns `null` without any medicine.
 */
function findLastWriteAt(
  database: Database,
  { nowMs, timeZone, today }: CurrentTime,
): number | null {
  // `medicine_changes` has no instants, and westward travel can put its dates one day ahead.
  const { lastEditDate } = selectRow<{ lastEditDate: LocalDate | null }>(
    database,
    `SELECT max(localDate) AS lastEditDate FROM medicine_changes
     WHERE kind IN ('changed', 'paused', 'resumed') AND localDate > date(?, '+1 day')`,
    [today],
  );
  return selectRow<{ lastWriteAt: number | null }>(
    database,
    `SELECT max(max(createdAt), coalesce(max(deletedAt), 0),
       coalesce((SELECT max(actedAt) FROM dose_events), 0), ?) AS lastWriteAt FROM medicines`,
    [lastEditDate ? toInstant({ localDate: lastEditDate, localTime: '12:00' }, timeZone) : nowMs],
  ).lastWriteAt;
}

function insertHistory(database: Database, medicine: MedicineRow, time: CurrentTime): void {
  const { id: medicineId, doseAmount, doseUnit, createdAt, deletedAt, unitsPerDose } = medicine;
  const schedule = JSON.parse(medicine.schedule) as Version1Schedule;
  if (deletedAt !== null) {
    const { localDate } = toLocalDateTime(deletedAt, time.timeZone);
    schedule.endDate = getEarlierDate(localDate, schedule.endDate ?? localDate);
  }
  const amounts = listVersion1Amounts(schedule, doseAmount);
  const { effectiveDate, earlierVersions, pauses } = convertChangeLog(
    database.execute<ChangeLogRow>(
      'SELECT * FROM medicine_changes WHERE medicineId = ? ORDER BY localDate, rowid',
      [medicineId],
    ),
    {
      id: medicineId,
      startDate: schedule.startDate,
      isPaused: !medicine.isActive && deletedAt === null,
      isDeleted: deletedAt !== null,
      minDoseAmount: Math.min(...amounts),
      maxDoseAmount: Math.max(...amounts),
      doseUnit,
    },
    time.today,
  );
  // `medicine_changes` has dates but no instants.
  const estimateSavedAt = (date: LocalDate): number =>
    date === schedule.startDate ? createdAt : Math.min(Date.parse(date), time.nowMs);

  insertRows(database, 'regimen_versions', [
    {
      // The medicine has no other version yet, so `medicineId` is unique here.
      id: medicineId,
      medicineId,
      position: 0,
      effectiveDate,
      savedAt: estimateSavedAt(effectiveDate),
      strength: '',
      doseUnit,
      amountPerSupplyUnit: unitsPerDose === null ? null : doseAmount / unitsPerDose,
      schedule: convertSchedule(schedule, doseAmount),
    },
  ]);
  insertRows(
    database,
    'amount_only_versions',
    earlierVersions.map(({ startDate, ...version }, position) => ({
      ...version,
      medicineId,
      position,
      effectiveDate: startDate,
    })),
  );
  insertRows(
    database,
    'medicine_pauses',
    pauses.map(pause => ({
      ...pause,
      medicineId,
      savedAt: estimateSavedAt(pause.endDate ?? pause.startDate),
    })),
  );
}

function rebuildMedicines(database: Database, today: LocalDate): void {
  database.execute(`CREATE TABLE new_medicines (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    form TEXT NOT NULL,
    shape TEXT NOT NULL,
    color TEXT NOT NULL,
    notes TEXT NOT NULL,
    reminderStyle TEXT NOT NULL,
    fillFromDate TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    deletedAt INTEGER
  ) STRICT`);
  // The events through today are never planned again, since their schedules are unknown. The dates
  // after `generatedThrough` had no edit, so the present schedule can still fill them in.
  database.execute(
    `INSERT INTO new_medicines
     SELECT id, name, form, shape, color, notes, 'standard',
       date(min(generatedThrough, ?), '+1 day'), createdAt, deletedAt
     FROM medicines ORDER BY rowid`,
    [today],
  );
  database.execute('DROP TABLE medicines');
  database.execute('ALTER TABLE new_medicines RENAME TO medicines');
}

/** Turns each medicine's schedule and change log into versions and pauses. */
export function* migrateRegimens(database: Database, time: CurrentTime): Generator<number, void> {
  const runStatements = (statements: string[]): void =>
    statements.forEach(statement => database.execute(statement));
  const { timeZone } = time;
  const lastWriteAt = findLastWriteAt(database, time);
  const nowMs = lastWriteAt ?? time.nowMs;
  const today = toLocalDateTime(nowMs, timeZone).localDate;

  runStatements(['DROP VIEW visible_dose_events', ...CREATE_HISTORY_TABLES, ...EXTEND_DOSE_STATE]);
  database.execute('UPDATE dose_state SET lastWriteAt = ?', [lastWriteAt]);
  const medicines = database.execute<MedicineRow>(
    'SELECT medicines.*, unitsPerDose FROM medicines LEFT JOIN supplies USING (id)',
  );
  for (const [index, medicine] of medicines.entries()) {
    insertHistory(database, medicine, { nowMs, timeZone, today });
    yield index / medicines.length;
  }
  runStatements(['DROP TABLE medicine_changes', ...REBUILD_SUPPLIES]);
  rebuildMedicines(database, today);
  yield 1;
}
