import noop from 'lodash/noop';

import { importReadings, pickImportFile } from '../../src/commands/import/importReadings';
import { describeProblem } from '../../src/features/import/describeImport';
import type { FileProblem, ImportFile } from '../../src/features/import/file/readImportFile';
import {
  type ImportChoices,
  type ImportPlan,
  NO_CHOICES,
} from '../../src/features/import/plan/importPlan';
import { planImport } from '../../src/features/import/plan/planImport';
import type { Reading } from '../../src/features/readings/reading';
import { getLocalization } from '../../src/shared/i18n/localization';
import type { FileContents } from '../../src/shared/platform/FileDialogs';
import { encodeUtf8 } from '../../src/shared/text/bytes';
import { TestApp } from './TestApp';

export function buildFile(lines: string[], fileName = 'export.csv'): FileContents {
  return { fileName, bytes: encodeUtf8(lines.join('\n')) };
}

/** `source` is a file, or the lines of one. */
export function pickFile(
  app: TestApp,
  source: FileContents | string[],
): Promise<ImportFile | FileProblem | null> {
  app.services.fileDialogs.setNextFile(Array.isArray(source) ? buildFile(source) : source);
  return pickImportFile(app.context, noop);
}

export async function planFile(
  app: TestApp,
  source: FileContents | string[],
  choices: Partial<ImportChoices> = {},
): Promise<ImportPlan> {
  const file = await pickFile(app, source);
  if (file === null || 'reason' in file) {
    throw new Error(`source was refused with reason ${file?.reason}`);
  }
  return planImport(app.database, app.time, file, { ...NO_CHOICES, ...choices }, noop);
}

export async function importFile(
  ...planArguments: Parameters<typeof planFile>
): Promise<ImportPlan> {
  const plan = await planFile(...planArguments);
  await importReadings(planArguments[0].context, plan, noop);
  return plan;
}

/** "2026-12-14 08:05 bp 120/80/66", with stored values to one decimal, then the context and note. */
export function summarizeReading(reading: Omit<Reading, 'id' | 'importId'>): string {
  const { localDate, localTime, kindId, value1, value2, value3, context, note } = reading;
  const values = [value1, value2, value3].flatMap(value =>
    value === null ? [] : Number(value.toFixed(1)),
  );
  return [localDate, localTime, kindId, values.join('/'), context, note].filter(Boolean).join(' ');
}

/** "8: Systolic 1380 is above 260" for each entry. */
export function describeSkippedEntries(app: TestApp, { skippedEntries }: ImportPlan): string[] {
  const localization = getLocalization(app.services.locale, 'en');
  return skippedEntries.map(entry => `${entry.rowNumber}: ${describeProblem(entry, localization)}`);
}

/** The readings that a new install would import from `source`, in the order of the file. */
export async function readFileSummaries(
  source: FileContents | string[],
  choices?: Partial<ImportChoices>,
): Promise<string[]> {
  return (await planFile(await TestApp.start(), source, choices)).readings.map(summarizeReading);
}

export function listStoredSummaries({ database }: TestApp): string[] {
  return database
    .execute<Reading>('SELECT * FROM readings ORDER BY measuredAt, id')
    .map(summarizeReading);
}
