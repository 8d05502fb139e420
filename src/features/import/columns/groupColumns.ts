import findLast from 'lodash/findLast';

import type { ReadingKind } from '../../readings/kinds/readingKind';
import type { DayPart } from '../cells/vocabulary';
import { type Column, hasDates, type Row } from '../file/table';
import { type ColumnRole, type DetailRole, findRoleKindId } from './columnRole';
import { findNamedRole } from './matchValueColumn';

export interface AssignedColumn extends Column {
  role: ColumnRole;
  /** The kind whose value the column holds, or `null` if it holds none. */
  kind: ReadingKind | null;
}

type RelatedRole =
  Exclude<DetailRole, 'note' | 'context' | 'person'> | 'diastolic' | 'sleepStart' | 'sleepEnd';

/** The columns that give one reading in each row. A table with mornings and evenings has two. */
export interface ColumnGroup extends Partial<Record<RelatedRole, AssignedColumn>> {
  kind: ReadingKind;
  /** The value, the systolic pressure, or for sleep its duration or else its start. */
  main: AssignedColumn;
  /** Of a blood pressure. In a row without a pressure, it is a reading of its own. */
  pulse?: AssignedColumn;
  notes: AssignedColumn[];
  contexts: AssignedColumn[];
  /** Such as a first name and a surname. */
  nameParts: AssignedColumn[];
}

/** A group with the rows of its table. */
export interface ValueSource {
  group: ColumnGroup;
  rows: Row[];
}

export function findDayPart({ meaning, groupMeaning }: Column): DayPart | null {
  return meaning.dayPart ?? groupMeaning.dayPart;
}

/** False if the header's unknown words can name its kind, as in an unsupported language. */
export function hasKnownKind({ meaning, role }: AssignedColumn): boolean {
  return meaning.isFullyKnown || findNamedRole(meaning) === role;
}

/** False for "Evening pulse" beside "Morning BP", and for "Weight unit" beside "Glucose". */
function isCompatible(candidate: AssignedColumn, main: AssignedColumn): boolean {
  const [dayPart, mainDayPart] = [candidate, main].map(findDayPart);
  const isOtherDayPart =
    candidate.role !== 'date' && dayPart && mainDayPart && dayPart !== mainDayPart;
  const namedRole = candidate.kind === null ? findNamedRole(candidate.meaning) : null;
  return !isOtherDayPart && (namedRole === null || findRoleKindId(namedRole) === main.kind?.id);
}

/** With as many candidates as there are columns like `main`, the n-th belongs to the n-th. */
function listRelated(
  columns: AssignedColumn[],
  main: AssignedColumn,
  role: ColumnRole,
): AssignedColumn[] {
  const siblings = columns.filter(column => column.role === main.role);
  const candidates = columns.filter(column => column.role === role);
  const counterpart = candidates.length === siblings.length && candidates[siblings.indexOf(main)];
  // "Ana pulse" is not that of "Luis BP", even if no sibling is Ana's.
  const namedPulses =
    role === 'kind:pulse' && main.personName ? candidates.filter(hasKnownKind) : [];
  const otherNames = [...siblings, ...namedPulses].flatMap(({ personName }) =>
    personName && personName !== main.personName ? personName : [],
  );
  const compatibleCandidates = candidates.filter(
    candidate => isCompatible(candidate, main) && !otherNames.includes(candidate.personName ?? ''),
  );
  if (counterpart && compatibleCandidates.includes(counterpart)) {
    return [counterpart];
  }
  // Neither "Morning time" nor "Evening time" is known to be the time of a plain "Weight".
  return compatibleCandidates.filter(
    candidate => role !== 'time' || findDayPart(main) || !findDayPart(candidate),
  );
}

function isMainColumn({ role }: AssignedColumn, columns: AssignedColumn[]): boolean {
  const hasRole = (otherRole: ColumnRole): boolean =>
    columns.some(column => column.role === otherRole);
  switch (role) {
    case 'diastolic':
      return !hasRole('systolic');
    case 'sleepStart':
      return !hasRole('kind:sleep');
    case 'sleepEnd':
      return !hasRole('kind:sleep') && !hasRole('sleepStart');
    default:
      return true;
  }
}

export function groupColumns(columns: AssignedColumn[]): ColumnGroup[] {
  const attachedPulses = new Set<AssignedColumn | undefined>();

  function createGroup(main: AssignedColumn, kind: ReadingKind): ColumnGroup {
    /** The nearest column before `main`, or else the first one after it. */
    function findRelated(role: ColumnRole): AssignedColumn | undefined {
      const related = listRelated(columns, main, role);
      return findLast(related, column => column.index <= main.index) ?? related[0];
    }
    const pulses = kind.id === 'bp' ? listRelated(columns, main, 'kind:pulse') : [];
    const pulse = pulses.find(column => !attachedPulses.has(column));
    attachedPulses.add(pulse);
    return {
      kind,
      main,
      pulse,
      notes: listRelated(columns, main, 'note'),
      contexts: listRelated(columns, main, 'context'),
      nameParts: columns.filter(({ role }) => role === 'person'),
      date:
        findRelated('date') ??
        [findRelated('sleepEnd'), findRelated('sleepStart')].find(
          column => column && hasDates(column),
        ),
      time: findRelated('time'),
      dayPart: findRelated('dayPart'),
      timeZone: findRelated('timeZone'),
      unit: findRelated('unit'),
      diastolic: findRelated('diastolic'),
      sleepStart: findRelated('sleepStart'),
      sleepEnd: findRelated('sleepEnd'),
    };
  }

  return columns
    .flatMap(column =>
      column.kind && isMainColumn(column, columns) ? createGroup(column, column.kind) : [],
    )
    .filter(({ main }) => !attachedPulses.has(main));
}
