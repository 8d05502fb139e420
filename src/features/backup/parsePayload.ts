import Joi from 'joi';
import attempt from 'lodash/attempt';
import isEqual from 'lodash/isEqual';

import {
  BATCH_ROW_COUNT,
  type ProgressListener,
  reportProgress,
} from '../../shared/async/progress';
import type { SqlRow, SqlValue } from '../../shared/platform/DatabaseDriver';
import type { PlatformServices } from '../../shared/platform/PlatformServices';
import type { TextChunk } from '../export/snapshot';
import { getBackupTables } from './formats/backupFormats';
import type { BackupTable } from './formats/BackupTable';
import { InvalidPayloadError, parseRow } from './formats/parseRow';
import { isInstant, toJoiSchema } from './formats/valueChecks';
import type { BackupManifest } from './writePayload';

const LINE_FEED = 0x0a;

interface BackupSummary {
  profileName: string;
  /** Without deleted medicines. */
  medicineCount: number;
  /** Taken or skipped. */
  resolvedDoseCount: number;
  readingCount: number;
}

/** Each row holds its values in the order of `table.columns`. */
export interface RowBatch {
  table: BackupTable;
  rows: SqlValue[][];
}

/** The validated contents of a backup file. */
export interface Backup extends BackupManifest {
  formatVersion: number;
  summary: BackupSummary;
  batches: RowBatch[];
}

const manifestSchema = Joi.object<BackupManifest>({
  createdAt: toJoiSchema(isInstant),
  photoJpegBase64: Joi.string().base64().allow(null),
});

const batchSchema = Joi.object<{ table: string; columns: unknown[]; rows: SqlValue[][] }>({
  table: Joi.string(),
  columns: Joi.array(),
  rows: Joi.array().min(1).max(BATCH_ROW_COUNT),
});

function* iterateLines(
  payload: ArrayBuffer,
  decodeUtf8: PlatformServices['decodeUtf8'],
): Generator<TextChunk, undefined> {
  const bytes = new Uint8Array(payload);
  let startOffset = 0;
  while (startOffset < bytes.length) {
    const endOffset = bytes.indexOf(LINE_FEED, startOffset) + 1;
    if (endOffset === 0) {
      throw new InvalidPayloadError('line ending');
    }
    const text = decodeUtf8(payload.slice(startOffset, endOffset));
    yield { text, progress: endOffset / bytes.length };
    startOffset = endOffset;
  }
}

/** Replaces the errors of `JSON.parse` and Joi, which quote the input. */
function parseLine<Value>(text: string, schema: Joi.ObjectSchema<Value>): Value {
  const json = attempt((): unknown => JSON.parse(text));
  const result = schema.validate(json, { presence: 'required', convert: false });
  if (result.error) {
    throw new InvalidPayloadError('line');
  }
  return result.value;
}

/** The rows of the result are not validated yet. */
function parseBatchLine(text: string, tables: readonly BackupTable[]): RowBatch {
  const line = parseLine(text, batchSchema);
  const table = tables.find(({ name }) => name === line.table);
  if (!table || !isEqual(line.columns, Object.keys(table.columns))) {
    throw new InvalidPayloadError('table or column name');
  }
  return { table, rows: line.rows };
}

function addToSummary(summary: BackupSummary, tableName: string, row: SqlRow): void {
  if (tableName === 'profile') {
    summary.profileName = String(row.name);
  } else if (tableName === 'medicines' && row.deletedAt === null) {
    summary.medicineCount += 1;
  } else if (tableName === 'dose_events' && row.resolution !== null) {
    summary.resolvedDoseCount += 1;
  } else if (tableName === 'readings') {
    summary.readingCount += 1;
  }
}

function assertSingleRows(batches: RowBatch[], tables: readonly BackupTable[]): void {
  for (const table of tables.filter(({ hasSingleRow }) => hasSingleRow)) {
    if (batches.flatMap(batch => (batch.table === table ? batch.rows : [])).length !== 1) {
      throw new InvalidPayloadError(`row count in ${table.name}`);
    }
  }
}

/** Validates every row, without touching the database. Throws `InvalidPayloadError`. */
export async function parsePayload(
  { decodeUtf8 }: PlatformServices,
  payload: ArrayBuffer,
  formatVersion: number,
  onProgress: ProgressListener,
): Promise<Backup> {
  const lines = iterateLines(payload, decodeUtf8);
  const manifest = parseLine(lines.next().value?.text ?? '', manifestSchema);
  const tables = getBackupTables(formatVersion);
  const summary = { profileName: '', medicineCount: 0, resolvedDoseCount: 0, readingCount: 0 };
  const batches: RowBatch[] = [];

  for (const { text, progress } of lines) {
    const { table, rows } = parseBatchLine(text, tables);
    rows.forEach(values => addToSummary(summary, table.name, parseRow(table, values)));
    batches.push({ table, rows });
    await reportProgress(onProgress, progress);
  }
  assertSingleRows(batches, tables);
  return { ...manifest, formatVersion, summary, batches };
}
