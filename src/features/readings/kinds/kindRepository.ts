import { insertRows } from '../../../shared/database/rows';
import { useDatabaseValue } from '../../../shared/database/useDatabaseQuery';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import { getSettings, updateSettings } from '../../settings/settingsRepository';
import { getRegionalUnits } from '../../settings/units';
import { createReadingKind, type ReadingKindRow, type TargetRange } from './createReadingKind';
import type { ReadingKind, UserKindType } from './readingKind';

/** A kind that the user names. `unit` is empty for a symptom, and may be for a custom kind. */
export interface UserKind extends Pick<ReadingKindRow, 'id' | 'name' | 'unit'> {
  type: UserKindType;
}

/** Every kind, enabled or not: the built-in ones, then the user's in the order of creation. */
export function listReadingKinds(database: Database): ReadingKind[] {
  const units = getSettings(database);
  const targetRanges = database.execute<TargetRange & { kindId: string }>(
    'SELECT * FROM target_ranges',
  );
  return database
    .execute<ReadingKindRow>('SELECT * FROM reading_kinds ORDER BY position')
    .map(row =>
      createReadingKind(
        row,
        units,
        targetRanges.filter(({ kindId }) => kindId === row.id),
      ),
    );
}

export function useReadingKinds(): ReadingKind[] {
  return useDatabaseValue(['readings', 'kinds'], listReadingKinds);
}

/** Inserts the kind as enabled, or updates its name and unit. */
export function upsertUserKind(database: Database, { id, type, name, unit }: UserKind): void {
  database.execute(
    `INSERT INTO reading_kinds (id, type, name, unit, isEnabled, wasEverEnabled, position)
     VALUES (?, ?, ?, ?, 1, 1, (SELECT max(position) + 1 FROM reading_kinds))
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, unit = excluded.unit`,
    [id, type, name, unit],
  );
}

/** Temperature and HbA1c take their unit from `region` when they are first enabled. */
export function enableKind(database: Database, kindId: string, region: string): void {
  const isFirstUse =
    database.execute('SELECT 1 FROM reading_kinds WHERE id = ? AND NOT wasEverEnabled', [kindId])
      .length > 0;
  const { temperatureUnit, hba1cUnit } = getRegionalUnits(region);
  if (isFirstUse && kindId === 'temperature') {
    updateSettings(database, { temperatureUnit });
  }
  if (isFirstUse && kindId === 'hba1c') {
    updateSettings(database, { hba1cUnit });
  }
  database.execute('UPDATE reading_kinds SET isEnabled = 1, wasEverEnabled = 1 WHERE id = ?', [
    kindId,
  ]);
}

export function disableKind(database: Database, kindId: string): void {
  database.execute('UPDATE reading_kinds SET isEnabled = 0 WHERE id = ?', [kindId]);
}

/** An empty list returns the kind to its default thresholds. */
export function replaceTargetRanges(
  database: Database,
  kindId: string,
  ranges: TargetRange[],
): void {
  database.execute('DELETE FROM target_ranges WHERE kindId = ?', [kindId]);
  insertRows(
    database,
    'target_ranges',
    ranges.map(range => ({ kindId, ...range })),
  );
}

/** Also deletes the kind's target ranges and reminders. Leaves a built-in kind alone. */
export function deleteKindRow(database: Database, kindId: string): void {
  database.execute('DELETE FROM reading_kinds WHERE id = ? AND id != type', [kindId]);
}
