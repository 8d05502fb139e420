import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import uniqWith from 'lodash/uniqWith';

import { listFields, type ReadingField, type ReadingKind } from '../../readings/kinds/readingKind';
import { MAX_NOTE_LENGTH, type ReadingContext } from '../../readings/reading';
import { isBlankCell, parseQuantity, splitPressure } from '../cells/parseQuantity';
import type { ColumnGroup } from '../columns/groupColumns';
import { getCell, removeFormulaEscape, type Row } from '../file/table';
import { type FileReading, isProblem, type RowProblem } from '../plan/importPlan';
import { readSleep } from './readSleep';
import { readTime, type RowTime, storePreviousDate } from './readTime';
import { parseValue, readContextLabels, readMainValue, type ValueResult } from './readValue';
import type { RowContext } from './RowContext';

/** The values of one reading, in the order of `VALUE_COLUMNS`. */
interface Measurement {
  kind: ReadingKind;
  values: (number | null)[];
  /** Set for sleep, whose columns give its time. */
  time?: RowTime;
}

type MeasurementResult = Measurement | RowProblem | null;

interface RowResult {
  readings: FileReading[];
  problems: RowProblem[];
}

const MMHG_PER_CMHG = 10;

/** Returns the systolic, diastolic and pulse texts. */
function getPressureTexts(row: Row, { main, diastolic, pulse }: ColumnGroup): string[] {
  const pulseCell = getCell(row, pulse);
  if (main.role !== 'kind:bp') {
    return [main.role === 'systolic' ? getCell(row, main) : '', getCell(row, diastolic), pulseCell];
  }
  const [systolicText = '', diastolicText = '', ...otherTexts] = splitPressure(getCell(row, main));
  return [systolicText, diastolicText, pulseCell || otherTexts.join('/')];
}

/** Returns the text in mmHg, or `undefined` unless `text` is a possible value in cmHg. */
function convertFromCmHg(text: string, { min, max }: ReadingField): string | undefined {
  const quantity = parseQuantity(text);
  const value = Math.round((quantity?.value ?? 0) * MMHG_PER_CMHG);
  return quantity?.unit === null && value >= min && value <= max ? String(value) : undefined;
}

/** In France, Spain and Brazil, people write 130/80 as 13/8, with no unit. */
function normalizePressureTexts(
  texts: string[],
  { kind, main }: ColumnGroup,
  context: RowContext,
): string[] {
  const [systolicText, diastolicText] = kind.fields.map((field, index) =>
    convertFromCmHg(texts[index] ?? '', field),
  );
  if (main.meaning.unit !== null || systolicText === undefined || diastolicText === undefined) {
    return texts;
  }
  context.assumptions.add('cmHg');
  return [systolicText, diastolicText, ...texts.slice(2)];
}

/** A pressure is kept without an invalid pulse, but the pulse of an invalid pressure is left out. */
function readPressure(row: Row, group: ColumnGroup, context: RowContext): MeasurementResult[] {
  const { kind, main } = group;
  const texts = normalizePressureTexts(getPressureTexts(row, group), group, context);
  const fields = listFields(kind);
  const parseField = (field: ReadingField, index: number): ValueResult =>
    parseValue(texts[index] ?? '', field, field.unit, context);
  const [systolic = null, diastolic = null, pulse = null] = fields.map(parseField);

  if (systolic === null && diastolic === null) {
    return [typeof pulse === 'number' ? { kind: context.pulseKind, values: [pulse] } : pulse];
  }
  if (main.role === 'kind:bp' && texts[1] === '') {
    return [{ reason: 'invalidPressure', text: getCell(row, main) }];
  }
  if (isProblem(systolic) || isProblem(diastolic)) {
    return [systolic, diastolic].filter(isProblem);
  }
  if (systolic === null || diastolic === null) {
    return [
      {
        reason: 'missingValue',
        field: { key: systolic === null ? 'field.systolic' : 'field.diastolic' },
      },
    ];
  }
  if (systolic <= diastolic) {
    return [{ reason: 'invertedPressure', text: `${systolic}/${diastolic}` }];
  }
  return isProblem(pulse)
    ? [{ kind, values: [systolic, diastolic] }, pulse]
    : [{ kind, values: [systolic, diastolic, pulse] }];
}

function readMeasurements(row: Row, group: ColumnGroup, context: RowContext): MeasurementResult[] {
  const { kind } = group;
  if (kind.id === 'bp') {
    return readPressure(row, group, context);
  }
  if (kind.id === 'sleep') {
    const sleep = readSleep(row, group, context);
    return [
      sleep === null || isProblem(sleep)
        ? sleep
        : { kind, values: [sleep.minuteCount], time: sleep.end },
    ];
  }
  if (readContextLabels(row, group, context).some(label => label.isControlTest)) {
    return [{ reason: 'controlTest' }];
  }
  const value = readMainValue(row, group, context);
  return [typeof value === 'number' ? { kind, values: [value] } : value];
}

function readSugarContext(row: Row, group: ColumnGroup, context: RowContext): ReadingContext {
  const { meaning, groupMeaning } = group.main;
  const labels = [...readContextLabels(row, group, context), meaning, groupMeaning];
  return labels.find(label => label.context !== null)?.context ?? 'random';
}

function readNote(
  row: Row,
  { notes }: ColumnGroup,
  { assumptions, isOwnExport }: RowContext,
): string {
  const cells = notes.map(column => getCell(row, column));
  const filledCells = cells.filter(cell => (isOwnExport ? cell !== '' : !isBlankCell(cell)));
  const note = filledCells.map(cell => removeFormulaEscape(cell).normalize()).join('; ');
  if (note.length <= MAX_NOTE_LENGTH) {
    return note;
  }
  assumptions.add('shortenedNote');
  // `slice` can leave the first half of a surrogate pair.
  return `${note.slice(0, MAX_NOTE_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

function createReading(
  row: Row,
  group: ColumnGroup,
  measurement: Measurement,
  context: RowContext,
): FileReading | RowProblem {
  const { kind, values, time = readTime(row, group, group.time, context) } = measurement;
  if (isProblem(time)) {
    return time;
  }
  if (time.measuredAt > context.time.nowMs) {
    return { reason: 'future' };
  }
  // A literal takes less memory than a spread of `time`, which matters for 100,000 readings.
  return {
    measuredAt: time.measuredAt,
    timeZone: time.timeZone,
    localDate: time.localDate,
    localTime: time.localTime,
    defaultTimeName: time.defaultTimeName,
    rowNumber: row.number,
    kindId: kind.id,
    value1: values[0] ?? null,
    value2: values[1] ?? null,
    value3: values[2] ?? null,
    context: kind.contexts.length > 0 ? readSugarContext(row, group, context) : null,
    note: readNote(row, group, context),
  };
}

function readGroup(
  row: Row,
  group: ColumnGroup,
  context: RowContext,
): (FileReading | RowProblem)[] {
  const results = compact(readMeasurements(row, group, context));
  if (results.length > 0 && context.isOtherPerson(row, group)) {
    return [{ reason: 'otherPerson' }];
  }
  return results.map(result =>
    isProblem(result) ? result : createReading(row, group, result, context),
  );
}

/** Returns at least one reading or problem. Rows must be read in their order. */
export function readRow(row: Row, groups: ColumnGroup[], context: RowContext): RowResult {
  groups.forEach(group => storePreviousDate(row, group, context));
  if (row.hasExtraCells) {
    return { readings: [], problems: [{ reason: 'extraCells' }] };
  }
  const results = groups.flatMap(group => readGroup(row, group, context));
  const [problems, readings] = partition(results, isProblem);
  return {
    readings,
    problems: results.length === 0 ? [{ reason: 'noReading' }] : uniqWith(problems, isEqual),
  };
}
