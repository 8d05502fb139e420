import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { v4 as createUuid } from 'uuid';

import {
  forEachInBatches,
  type ProgressListener,
  scaleProgress,
} from '../../../shared/async/progress';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { findProfile } from '../../profile/profileRepository';
import { getKind, type ReadingKind } from '../../readings/kinds/readingKind';
import { parseLabel } from '../cells/parseLabel';
import { parseTimeCell, parseTimestamp } from '../cells/parseTimestamp';
import { assignColumns, type AssignedTable } from '../columns/assignColumns';
import type { ValueSource } from '../columns/groupColumns';
import type { ImportFile } from '../file/readImportFile';
import { readRow } from '../rows/readRow';
import type { RowContext } from '../rows/RowContext';
import { findConflicts } from './findConflicts';
import type {
  Assumption,
  FileReading,
  ImportChoices,
  ImportPlan,
  KindSummary,
  SkippedEntry,
} from './importPlan';
import { resolveDateOrder } from './resolveDateOrder';
import { isPersonResolved, resolvePerson } from './resolvePerson';
import { resolveUnits } from './resolveUnits';

type Questions = Pick<
  ImportPlan,
  'dateOrder' | 'dateOrderQuestion' | 'unitQuestions' | 'columnUnits'
>;
type FileContext = Pick<
  RowContext,
  'time' | 'dateOrder' | 'pulseKind' | 'columnUnits' | 'assumptions' | 'isOtherPerson'
>;

/** 48 random bits. Each imported reading stores the id six times, indexes included. */
const IMPORT_ID_LENGTH = 12;
/** More than the minutes of a day, so that a column of times is parsed once. */
const MAX_CACHED_CELL_COUNT = 2000;

/** Bounded, because a column can have another timestamp in each of 100,000 rows. */
function memoizeRecent<Result>(parseCell: (cell: string) => Result): (cell: string) => Result {
  const results = new Map<string, Result>();
  return cell => {
    if (results.size > MAX_CACHED_CELL_COUNT) {
      results.clear();
    }
    if (!results.has(cell)) {
      results.set(cell, parseCell(cell));
    }
    return results.get(cell) as Result;
  };
}

function listValueSources(tables: AssignedTable[]): ValueSource[] {
  return tables.flatMap(({ groups, rows }) => groups.map(group => ({ group, rows })));
}

async function resolveQuestions(
  tables: AssignedTable[],
  choices: ImportChoices,
  onProgress: ProgressListener,
): Promise<Questions> {
  const order = await resolveDateOrder(tables, scaleProgress(onProgress, 0, 0.5));
  const units = await resolveUnits(listValueSources(tables), choices, () => onProgress(0.5));
  if (order === null || typeof order === 'string') {
    return { ...units, dateOrder: order, dateOrderQuestion: null };
  }
  const answer = order.orders.find(candidate => candidate === choices.dateOrder);
  return { ...units, dateOrder: answer ?? null, dateOrderQuestion: order };
}

function findBlocker(
  tables: AssignedTable[],
  { dateOrder, dateOrderQuestion, unitQuestions }: Questions,
  personNames: string[],
  { unitNames, person }: ImportChoices,
): ImportPlan['blocker'] {
  const groups = tables.flatMap(table => table.groups);
  if (groups.length === 0) {
    return 'noValueColumn';
  }
  if (!groups.some(group => group.date)) {
    return 'noDateColumn';
  }
  const isAnswered =
    isPersonResolved(personNames, person) &&
    (dateOrderQuestion === null || dateOrder !== null) &&
    unitQuestions.every(({ kind, units }) => units.some(({ name }) => name === unitNames[kind.id]));
  return isAnswered ? null : 'unansweredQuestion';
}

/** A table without a value column, such as one of steps, has no row to leave out. */
async function readTables(
  tables: AssignedTable[],
  fileContext: FileContext,
  onProgress: ProgressListener,
): Promise<Pick<ImportPlan, 'readings' | 'skippedEntries'>> {
  const readings: FileReading[] = [];
  const skippedEntries: SkippedEntry[] = [];
  const importedTables = tables.filter(({ groups }) => groups.length > 0);
  const tableCount = importedTables.length;
  for (const [index, { rows, groups, isOwnExport }] of importedTables.entries()) {
    const context: RowContext = {
      ...fileContext,
      isOwnExport,
      previousDateCells: new Map(),
      parseLabel: memoizeRecent(parseLabel),
      parseDateCell: memoizeRecent(parseTimestamp),
      parseTimeCell: memoizeRecent(parseTimeCell),
    };
    const onTableProgress = scaleProgress(onProgress, index / tableCount, (index + 1) / tableCount);
    await forEachInBatches(rows, onTableProgress, row => {
      const result = readRow(row, groups, context);
      readings.push(...result.readings);
      skippedEntries.push(
        ...result.problems.map(problem => ({ ...problem, rowNumber: row.number })),
      );
    });
  }
  return { readings, skippedEntries };
}

function summarizeKinds(readings: FileReading[], kinds: ReadingKind[]): KindSummary[] {
  const readingsByKind = groupBy(readings, reading => reading.kindId);
  return kinds.flatMap(kind => {
    const kindReadings = readingsByKind[kind.id] ?? [];
    const firstReading = minBy(kindReadings, reading => reading.measuredAt);
    const lastReading = maxBy(kindReadings, reading => reading.measuredAt);
    return firstReading && lastReading
      ? { kind, count: kindReadings.length, firstReading, lastReading }
      : [];
  });
}

/** Computes what importing `file` would store. Writes nothing. */
export async function planImport(
  database: Database,
  time: CurrentTime,
  file: ImportFile,
  choices: ImportChoices,
  onProgress: ProgressListener,
): Promise<ImportPlan> {
  const profileName = findProfile(database)?.name ?? '';
  const { tables, kinds, newKinds } = assignColumns(database, file, choices, profileName);
  const questions = await resolveQuestions(tables, choices, scaleProgress(onProgress, 0, 0.2));
  const { personNames, isOtherPerson } = resolvePerson(
    listValueSources(tables),
    profileName,
    choices.person,
  );
  const blocker = findBlocker(tables, questions, personNames, choices);

  const assumptions = new Set<Assumption>();
  const fileContext: FileContext = {
    time,
    assumptions,
    isOtherPerson,
    dateOrder: questions.dateOrder ?? 'dayFirst',
    columnUnits: questions.columnUnits,
    pulseKind: getKind(kinds, 'pulse'),
  };
  const { readings: fileReadings, skippedEntries } = await readTables(
    blocker === null ? tables : [],
    fileContext,
    scaleProgress(onProgress, 0.2, 0.8),
  );
  const conflicts = await findConflicts(
    database,
    fileReadings,
    kinds,
    scaleProgress(onProgress, 0.8, 1),
  );
  conflicts.forEach((reason, { rowNumber }) => skippedEntries.push({ reason, rowNumber }));
  const readings = fileReadings.filter(reading => !conflicts.has(reading));
  const defaultTimeNames = new Set(readings.flatMap(reading => reading.defaultTimeName ?? []));

  return {
    ...questions,
    id: createUuid().slice(-IMPORT_ID_LENGTH),
    fileName: file.fileName,
    tables,
    personNames,
    blocker,
    readings,
    kindSummaries: summarizeKinds(readings, kinds),
    newKinds,
    skippedEntries: skippedEntries.sort((first, second) => first.rowNumber - second.rowNumber),
    assumptions: readings.length === 0 ? [] : [...defaultTimeNames, ...assumptions],
  };
}
