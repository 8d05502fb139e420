import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { BATCH_ROW_COUNT } from '../../../async/progress';
import type { Database } from '../../../platform/DatabaseDriver';
import type { CurrentTime } from '../../../time/currentTime';
import { selectRow } from '../../rows';

const MISSED_THRESHOLD_MS = 2 * 60 * 60 * 1000;

/** Schema 1 kept every event that a clock set years ahead had generated. */
const MAX_FUTURE_DAY_COUNT = 400;

const CREATE_TABLES = [
  'ALTER TABLE dose_events RENAME TO old_dose_events',
  'DROP INDEX dose_events_identity',
  'DROP INDEX dose_events_by_date',
  'DROP INDEX dose_events_by_resolution',
  'DROP INDEX dose_events_by_medicine_and_resolution',
  `CREATE TABLE dose_events (
    id TEXT PRIMARY KEY,
    medicineId TEXT NOT NULL REFERENCES medicines (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('scheduled', 'asNeeded', 'extra')),
    doseTimeId TEXT,
    versionId TEXT,
    localDate TEXT NOT NULL,
    localTime TEXT NOT NULL,
    scheduledAt INTEGER NOT NULL,
    medicineName TEXT NOT NULL,
    strength TEXT NOT NULL DEFAULT '',
    doseAmount REAL NOT NULL CHECK (doseAmount > 0),
    doseUnit TEXT NOT NULL,
    isEarlier INTEGER NOT NULL DEFAULT 0,
    snoozedUntil INTEGER,
    resolution TEXT CHECK (resolution IN ('taken', 'skipped')),
    actedAt INTEGER,
    actedTimeZone TEXT,
    takenAmount REAL CHECK (takenAmount > 0),
    skipReason TEXT,
    note TEXT NOT NULL DEFAULT '',
    supplyUnitsUsed REAL NOT NULL,
    undoState TEXT,
    CHECK ((resolution IS NULL) = (actedAt IS NULL)),
    CHECK ((kind = 'scheduled') = (doseTimeId IS NOT NULL))
  ) STRICT`,
  'CREATE UNIQUE INDEX dose_events_identity ON dose_events (medicineId, localDate, doseTimeId)',
  // With the index above, there is one for each combination of the history filters.
  'CREATE INDEX dose_events_by_date ON dose_events (localDate)',
  'CREATE INDEX dose_events_by_resolution ON dose_events (resolution, localDate)',
  `CREATE INDEX dose_events_by_medicine_and_resolution
    ON dose_events (medicineId, resolution, localDate)`,
  `CREATE TABLE provisional_dose_events (
    id TEXT PRIMARY KEY REFERENCES dose_events (id) ON DELETE CASCADE
  ) STRICT`,
];

const COPIED_COLUMNS = `id, medicineId, kind, doseTimeId, localDate, localTime, scheduledAt,
  medicineName, doseAmount, doseUnit, snoozedUntil, resolution, actedAt, actedTimeZone,
  supplyUnitsUsed`;

// Omits each row of `deleted_dose_keys` whose dose also has an event.
const REBUILD_DELETED_KEYS = [
  `CREATE TABLE new_deleted_dose_keys (
    medicineId TEXT NOT NULL REFERENCES medicines (id) ON DELETE CASCADE,
    localDate TEXT NOT NULL,
    localTime TEXT NOT NULL,
    doseTimeId TEXT NOT NULL,
    PRIMARY KEY (medicineId, localDate, doseTimeId)
  ) STRICT`,
  `INSERT OR IGNORE INTO new_deleted_dose_keys
    SELECT medicineId, localDate, localTime, doseTimeId FROM deleted_dose_keys AS deleted
    WHERE NOT EXISTS (
      SELECT 1 FROM dose_events WHERE (medicineId, localDate, doseTimeId)
        = (deleted.medicineId, deleted.localDate, deleted.doseTimeId))`,
  'DROP TABLE deleted_dose_keys',
  'ALTER TABLE new_deleted_dose_keys RENAME TO deleted_dose_keys',
];

interface DuplicateEvent {
  id: string;
  doseKey: string;
  resolution: 'taken' | 'skipped' | null;
  scheduledAt: number;
}

function getRank({ resolution, scheduledAt }: DuplicateEvent, nowMs: number): number {
  const status = resolution ?? (scheduledAt > nowMs - MISSED_THRESHOLD_MS ? 'pending' : 'missed');
  return ['taken', 'pending', 'skipped', 'missed'].indexOf(status);
}

/** Of several events for one dose, keeps the taken, the pending, the skipped or the latest one. */
function removeDuplicates(database: Database, medicineId: string, nowMs: number): void {
  const duplicates = database.execute<DuplicateEvent>(
    `SELECT id, localDate || doseTimeId AS doseKey, resolution, scheduledAt FROM old_dose_events
     WHERE medicineId = ? AND (localDate, doseTimeId) IN (
       SELECT localDate, doseTimeId FROM old_dose_events WHERE medicineId = ?
       GROUP BY localDate, doseTimeId HAVING count(*) > 1)`,
    [medicineId, medicineId],
  );
  const surplusEvents = Object.values(groupBy(duplicates, 'doseKey')).flatMap(events =>
    sortBy(events, [event => getRank(event, nowMs), event => -event.scheduledAt]).slice(1),
  );
  const condition = 'id IN (SELECT value FROM json_each(?))';
  const parameters = [JSON.stringify(surplusEvents.map(event => event.id))];
  database.execute(
    `DELETE FROM old_dose_events WHERE ${condition} AND resolution IS NOT 'taken'`,
    parameters,
  );
  // A second taken event is a real record, so it gets a `doseTimeId` of its own.
  database.execute(`UPDATE old_dose_events SET doseTimeId = id WHERE ${condition}`, parameters);
}

/** Deleting each batch keeps the final DROP TABLE, which overwrites every page, from blocking. */
function moveBatch(database: Database): void {
  const batchSql = `SELECT rowid FROM old_dose_events ORDER BY rowid LIMIT ${BATCH_ROW_COUNT}`;
  database.execute(
    `INSERT INTO dose_events (${COPIED_COLUMNS}, versionId)
     SELECT ${COPIED_COLUMNS}, (
       SELECT id FROM regimen_versions
       WHERE medicineId = event.medicineId AND effectiveDate <= event.localDate)
     FROM old_dose_events AS event
     WHERE rowid IN (${batchSql}) AND (resolution IS NOT NULL OR localDate <= (
       SELECT date(max(fillFromDate, effectiveDate), '+${MAX_FUTURE_DAY_COUNT} days')
       FROM medicines JOIN regimen_versions ON medicineId = medicines.id
       WHERE medicines.id = event.medicineId))`,
  );
  database.execute(`DELETE FROM old_dose_events WHERE rowid IN (${batchSql})`);
}

/** Gives each dose one event, identified by its `doseTimeId`. Runs after `migrateRegimens`. */
export function* migrateDoseEvents(database: Database, time: CurrentTime): Generator<number, void> {
  for (const statement of CREATE_TABLES) {
    database.execute(statement);
    yield 0;
  }
  for (const { id } of database.execute<{ id: string }>('SELECT id FROM medicines')) {
    removeDuplicates(database, id, time.nowMs);
    yield 0;
  }
  const { rowCount } = selectRow<{ rowCount: number }>(
    database,
    'SELECT count(*) AS rowCount FROM old_dose_events',
  );
  for (let movedCount = 0; movedCount < rowCount; movedCount += BATCH_ROW_COUNT) {
    moveBatch(database);
    yield movedCount / rowCount;
  }
  database.execute('DROP TABLE old_dose_events');
  REBUILD_DELETED_KEYS.forEach(statement => database.execute(statement));
  yield 1;
}
