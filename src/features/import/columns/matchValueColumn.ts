import { BUILT_IN_KIND_IDS, getKind, type ReadingKind } from '../../readings/kinds/readingKind';
import { type LabelMeaning, normalizeText } from '../cells/parseLabel';
import { parseQuantity, splitPressure } from '../cells/parseQuantity';
import { listPlausibleUnits, listSourceUnits } from '../cells/sourceUnits';
import type { UnitName } from '../cells/vocabulary';
import type { Column } from '../file/table';
import { type ColumnRole, findRoleKindId } from './columnRole';

export interface RoleMatch {
  role: ColumnRole;
  /** If true, a column whose header names the same `role` explicitly takes precedence. */
  isWeak?: boolean;
}

const ROLES_BY_UNIT: Partial<Record<UnitName, ColumnRole>> = {
  bpm: 'kind:pulse',
  mg_dl: 'kind:sugar',
  mmol_l: 'kind:sugar',
  kg: 'kind:weight',
  lb: 'kind:weight',
  celsius: 'kind:temperature',
  fahrenheit: 'kind:temperature',
  mmol_mol: 'kind:hba1c',
  l_min: 'kind:peakFlow',
};
/** These also mean other things, as "día" does, so the column's values must confirm them. */
const AMBIGUOUS_HEADER_PATTERN =
  /^(dias?|high|low|top|bottom|alta|baja|baixa|maxima|minima|pr|rr|sat|t)$/;

/** Returns `null` unless the label names exactly one kind, or one part of a blood pressure. */
export function findNamedRole({ subjects }: LabelMeaning): ColumnRole | null {
  const pressureParts = (['systolic', 'diastolic'] as const).filter(part =>
    subjects.includes(part),
  );
  const [kindId, otherKindId] = BUILT_IN_KIND_IDS.filter(
    id => subjects.includes(id) || (id === 'bp' && pressureParts.length > 0),
  );
  if (kindId === undefined || otherKindId !== undefined) {
    return null;
  }
  const [pressurePart, otherPart] = pressureParts;
  return pressurePart && !otherPart ? pressurePart : `kind:${kindId}`;
}

export function findStatedUnit({ meaning, groupMeaning, samples }: Column): UnitName | null {
  const cellUnits = new Set(samples.map(cell => parseQuantity(cell)?.unit));
  cellUnits.delete(undefined);
  const [cellUnit = null] = cellUnits.size === 1 ? cellUnits : [];
  // `groupMeaning.unit` does not apply if `meaning` names a kind of its own.
  return meaning.unit ?? cellUnit ?? (findNamedRole(meaning) ? null : groupMeaning.unit);
}

function hasPlausibleValues(column: Column, role: ColumnRole, kind: ReadingKind): boolean {
  const field = kind.fields[role === 'diastolic' ? 1 : 0] ?? kind.fields[0];
  const values = column.samples.flatMap(cell => {
    const [firstPart = '', secondPart] = splitPressure(cell);
    const hasRightShape = (secondPart !== undefined) === (role === 'kind:bp');
    return hasRightShape ? (parseQuantity(firstPart)?.value ?? []) : [];
  });
  return values.length * 2 >= column.samples.length && listPlausibleUnits(field, values).length > 0;
}

/** What a header without a kind, such as "Value" or "Before lunch", can stand for. */
function listImpliedMatches(column: Column, titles: LabelMeaning[]): RoleMatch[] {
  const { meaning, groupMeaning } = column;
  const unit = findStatedUnit(column);
  const isQualified =
    meaning.dayPart !== null || [...meaning.subjects, ...groupMeaning.subjects].includes('value');
  const listMatches = (roles: (ColumnRole | null | undefined)[], isWeak: boolean): RoleMatch[] =>
    roles.flatMap(role => (role ? { role, isWeak } : []));
  return [
    ...listMatches([findNamedRole(groupMeaning), unit && ROLES_BY_UNIT[unit]], !isQualified),
    ...listMatches(
      isQualified || meaning.context ? titles.map(findNamedRole) : [],
      !meaning.context,
    ),
    ...listMatches([meaning.context && 'kind:sugar'], false),
  ];
}

/** `titles` are the meanings of the table's title, the file's name and the other headers. */
export function matchValueColumn(
  column: Column,
  titles: LabelMeaning[],
  kinds: ReadingKind[],
): RoleMatch | undefined {
  const { header, meaning } = column;
  const namedRole = findNamedRole(meaning);
  const statedUnit = findStatedUnit(column);
  const isCertain = meaning.isFullyKnown && !AMBIGUOUS_HEADER_PATTERN.test(normalizeText(header));

  const candidates: RoleMatch[] = namedRole
    ? [{ role: namedRole, isWeak: !meaning.isFullyKnown }]
    : [
        ...(meaning.isFullyKnown ? listImpliedMatches(column, titles) : []),
        { role: 'kind:bp', isWeak: meaning.dayPart === null },
      ];
  return candidates.find(({ role }) => {
    const kind = getKind(kinds, findRoleKindId(role) ?? '');
    const isUnitPossible =
      statedUnit === null ||
      listSourceUnits(kind.fields[0]).some(({ name }) => name === statedUnit);
    return isUnitPossible && ((namedRole && isCertain) || hasPlausibleValues(column, role, kind));
  });
}
