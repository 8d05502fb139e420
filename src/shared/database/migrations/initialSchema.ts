// Columns are named like the properties of their entity types, so that a row needs no mapping.
// `…At` and `…Until` hold epoch milliseconds; dates are `YYYY-MM-DD` and times of day `HH:mm`.
export const INITIAL_SCHEMA: readonly string[] = [
  `CREATE TABLE profile (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    photoFileName TEXT,
    createdAt INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    language TEXT,
    theme TEXT NOT NULL DEFAULT 'system',
    glucoseUnit TEXT NOT NULL DEFAULT 'mg_dl',
    weightUnit TEXT NOT NULL DEFAULT 'kg',
    lastReadingCategory TEXT NOT NULL DEFAULT 'bp',
    hidesMedicineNames INTEGER NOT NULL DEFAULT 0,
    followUpCount INTEGER NOT NULL DEFAULT 0,
    followUpIntervalMinutes INTEGER NOT NULL DEFAULT 10,
    hasOfferedFollowUps INTEGER NOT NULL DEFAULT 0,
    lastBackupAt INTEGER
  ) STRICT`,
  'INSERT INTO settings DEFAULT VALUES',

  `CREATE TABLE lock_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lockMode TEXT NOT NULL DEFAULT 'off' CHECK (lockMode IN ('off', 'password', 'biometric')),
    failedAttempts INTEGER NOT NULL DEFAULT 0,
    lockedUntil INTEGER,
    eraseStartedAt INTEGER
  ) STRICT`,
  'INSERT INTO lock_state DEFAULT VALUES',

  `CREATE TABLE medicines (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    form TEXT NOT NULL,
    shape TEXT NOT NULL,
    color TEXT NOT NULL,
    doseAmount REAL NOT NULL CHECK (doseAmount > 0),
    doseUnit TEXT NOT NULL,
    notes TEXT NOT NULL,
    isActive INTEGER NOT NULL,
    schedule TEXT NOT NULL,
    generatedThrough TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    deletedAt INTEGER
  ) STRICT`,

  `CREATE TABLE supplies (
    id TEXT PRIMARY KEY REFERENCES medicines (id) ON DELETE CASCADE,
    remainingUnits REAL NOT NULL CHECK (remainingUnits >= 0),
    fullUnits REAL NOT NULL,
    unitsPerDose REAL NOT NULL CHECK (unitsPerDose > 0),
    refillLeadDays INTEGER NOT NULL,
    refillAlertAt INTEGER
  ) STRICT`,

  `CREATE TABLE medicine_changes (
    id TEXT PRIMARY KEY,
    medicineId TEXT NOT NULL REFERENCES medicines (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('started', 'changed', 'paused', 'resumed', 'stopped')),
    localDate TEXT NOT NULL,
    minDoseAmount REAL NOT NULL,
    maxDoseAmount REAL NOT NULL,
    doseUnit TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX medicine_changes_by_date ON medicine_changes (localDate)',
  'CREATE INDEX medicine_changes_by_medicine ON medicine_changes (medicineId, localDate)',

  `CREATE TABLE dose_events (
    id TEXT PRIMARY KEY,
    medicineId TEXT NOT NULL REFERENCES medicines (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('scheduled', 'asNeeded', 'extra')),
    doseTimeId TEXT,
    localDate TEXT NOT NULL,
    localTime TEXT NOT NULL,
    scheduledAt INTEGER NOT NULL,
    medicineName TEXT NOT NULL,
    doseAmount REAL NOT NULL CHECK (doseAmount > 0),
    doseUnit TEXT NOT NULL,
    resolution TEXT CHECK (resolution IN ('taken', 'skipped')),
    actedAt INTEGER,
    actedTimeZone TEXT,
    snoozedUntil INTEGER,
    supplyUnitsUsed REAL NOT NULL,
    CHECK ((resolution IS NULL) = (actedAt IS NULL)),
    CHECK ((kind = 'scheduled') = (doseTimeId IS NOT NULL))
  ) STRICT`,
  `CREATE UNIQUE INDEX dose_events_identity ON dose_events (localDate, localTime, medicineId)
    WHERE kind = 'scheduled'`,
  // One index for each combination of the history filters.
  'CREATE INDEX dose_events_by_date ON dose_events (localDate)',
  'CREATE INDEX dose_events_by_medicine ON dose_events (medicineId, localDate)',
  'CREATE INDEX dose_events_by_resolution ON dose_events (resolution, localDate)',
  `CREATE INDEX dose_events_by_medicine_and_resolution
    ON dose_events (medicineId, resolution, localDate, doseTimeId)`,

  // Moving a dose that is already due to a later time leaves two events for one dose. Once either
  // is taken, the other is absent from this view, which lists, notifications and adherence read.
  `CREATE VIEW visible_dose_events AS
    SELECT * FROM dose_events AS event
    WHERE event.resolution IS 'taken' OR NOT EXISTS (
      SELECT 1 FROM dose_events AS other
      WHERE other.medicineId = event.medicineId AND other.resolution = 'taken'
        AND other.localDate = event.localDate AND other.doseTimeId = event.doseTimeId
    )`,

  `CREATE TABLE deleted_dose_keys (
    medicineId TEXT NOT NULL REFERENCES medicines (id) ON DELETE CASCADE,
    localDate TEXT NOT NULL,
    localTime TEXT NOT NULL,
    doseTimeId TEXT NOT NULL,
    PRIMARY KEY (medicineId, localDate, localTime)
  ) STRICT`,

  `CREATE TABLE dose_refresh_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    localDate TEXT,
    timeZone TEXT,
    offsetChangedAt INTEGER
  ) STRICT`,
  'INSERT INTO dose_refresh_state DEFAULT VALUES',

  `CREATE TABLE readings (
    id TEXT PRIMARY KEY,
    category TEXT NOT NULL CHECK (category IN ('bp', 'sugar', 'oxygen', 'weight', 'sleep')),
    measuredAt INTEGER NOT NULL,
    timeZone TEXT NOT NULL,
    localDate TEXT NOT NULL,
    localTime TEXT NOT NULL,
    systolic INTEGER,
    diastolic INTEGER,
    pulse INTEGER,
    sugarMgDl REAL,
    sugarContext TEXT,
    spo2 INTEGER,
    weightKg REAL,
    sleepMinutes INTEGER,
    note TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX readings_by_date ON readings (localDate, measuredAt, id)',
  'CREATE INDEX readings_by_category ON readings (category, localDate, measuredAt, id)',
];
