import { BATCH_ROW_COUNT } from '../../../async/progress';
import type { Database } from '../../../platform/DatabaseDriver';
import { selectRow } from '../../rows';

const SCHEMA_CHANGES: readonly string[] = [
  'ALTER TABLE settings RENAME COLUMN lastReadingCategory TO lastReadingKindId',
  "ALTER TABLE settings ADD COLUMN temperatureUnit TEXT NOT NULL DEFAULT 'celsius'",
  "ALTER TABLE settings ADD COLUMN hba1cUnit TEXT NOT NULL DEFAULT 'hba1c_percent'",

  // A built-in kind's id is its type. Only the kinds that the user adds have a name and a unit.
  `CREATE TABLE reading_kinds (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    name TEXT NOT NULL DEFAULT '',
    unit TEXT NOT NULL DEFAULT '',
    isEnabled INTEGER NOT NULL,
    wasEverEnabled INTEGER NOT NULL,
    position INTEGER NOT NULL,
    CHECK (CASE WHEN type IN ('symptom', 'custom') THEN name != '' ELSE id = type END)
  ) STRICT`,
  `INSERT INTO reading_kinds (id, type, isEnabled, wasEverEnabled, position) VALUES
    ('bp', 'bp', 1, 1, 1),
    ('sugar', 'sugar', 1, 1, 2),
    ('oxygen', 'oxygen', 1, 1, 3),
    ('weight', 'weight', 1, 1, 4),
    ('sleep', 'sleep', 1, 1, 5),
    ('temperature', 'temperature', 0, 0, 6),
    ('pulse', 'pulse', 0, 0, 7),
    ('inr', 'inr', 0, 0, 8),
    ('hba1c', 'hba1c', 0, 0, 9),
    ('peakFlow', 'peakFlow', 0, 0, 10)`,

  `CREATE TABLE target_ranges (
    kindId TEXT NOT NULL REFERENCES reading_kinds (id) ON DELETE CASCADE,
    valueColumn TEXT NOT NULL,
    context TEXT,
    minValue REAL,
    maxValue REAL,
    CHECK (minValue <= maxValue)
  ) STRICT`,
  `CREATE UNIQUE INDEX target_ranges_identity
    ON target_ranges (kindId, valueColumn, ifnull(context, ''))`,

  // `times` and `weekdays` are JSON arrays.
  `CREATE TABLE reading_reminders (
    id TEXT PRIMARY KEY,
    kindId TEXT NOT NULL REFERENCES reading_kinds (id) ON DELETE CASCADE,
    times TEXT NOT NULL,
    weekdays TEXT NOT NULL,
    endDate TEXT
  ) STRICT`,

  'ALTER TABLE readings RENAME TO version1_readings',
  'DROP INDEX readings_by_date',
  'DROP INDEX readings_by_category',
  `CREATE TABLE readings (
    id TEXT PRIMARY KEY,
    kindId TEXT NOT NULL REFERENCES reading_kinds (id),
    measuredAt INTEGER NOT NULL,
    timeZone TEXT NOT NULL,
    localDate TEXT NOT NULL,
    localTime TEXT NOT NULL,
    value1 REAL NOT NULL,
    value2 REAL,
    value3 REAL,
    context TEXT,
    note TEXT NOT NULL,
    importId TEXT
  ) STRICT`,
  // Created before the copy, since indexing a full table would be one long statement.
  'CREATE INDEX readings_by_date ON readings (localDate, measuredAt, id)',
  'CREATE INDEX readings_by_kind ON readings (kindId, localDate, measuredAt, id)',
  'CREATE INDEX readings_by_import ON readings (importId) WHERE importId IS NOT NULL',
];

const COPY_READINGS_SQL = `
  INSERT INTO readings
    (id, kindId, measuredAt, timeZone, localDate, localTime, value1, value2, value3, context, note)
  SELECT id, category, measuredAt, timeZone, localDate, localTime,
    coalesce(systolic, sugarMgDl, spo2, weightKg, sleepMinutes), diastolic, pulse, sugarContext, note
  FROM version1_readings WHERE rowid > ? AND rowid <= ?`;

/** Replaces the column for each field by three value columns, whose meaning the kind gives. */
export function* migrateReadings(database: Database): Generator<number, void> {
  for (const statement of SCHEMA_CHANGES) {
    database.execute(statement);
    yield 0;
  }
  const { maxRowId } = selectRow<{ maxRowId: number }>(
    database,
    'SELECT ifnull(max(rowid), 0) AS maxRowId FROM version1_readings',
  );
  for (let rowId = 0; rowId < maxRowId; rowId += BATCH_ROW_COUNT) {
    yield rowId / maxRowId;
    const rowIdBounds = [rowId, rowId + BATCH_ROW_COUNT];
    database.execute(COPY_READINGS_SQL, rowIdBounds);
    // With secure_delete, dropping the full table would overwrite all its pages in one statement.
    database.execute('DELETE FROM version1_readings WHERE rowid > ? AND rowid <= ?', rowIdBounds);
  }
  database.execute('DROP TABLE version1_readings');
  yield 1;
}
