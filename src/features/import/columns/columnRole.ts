import type { ReadingKind } from '../../readings/kinds/readingKind';
import type { Column } from '../file/table';

/** The roles of columns that describe a row's readings, but hold no value. */
export type DetailRole =
  'date' | 'time' | 'dayPart' | 'timeZone' | 'context' | 'unit' | 'note' | 'person';

/** The whole value of a kind: `120/80` for `kind:bp`, and a duration for `kind:sleep`. */
type KindRole = `kind:${string}`;

/** `newKind` imports the column as a kind of the user's own, which the import creates. */
export type ColumnRole =
  | DetailRole
  | KindRole
  | 'systolic'
  | 'diastolic'
  | 'sleepStart'
  | 'sleepEnd'
  | 'newKind'
  | 'ignored';

export function isKindRole(role: ColumnRole): role is KindRole {
  return role.startsWith('kind:');
}

/** Returns `null` for a role without a value, and for `newKind`. */
export function findRoleKindId(role: ColumnRole): string | null {
  if (role === 'systolic' || role === 'diastolic') {
    return 'bp';
  }
  if (role === 'sleepStart' || role === 'sleepEnd') {
    return 'sleep';
  }
  return isKindRole(role) ? role.slice('kind:'.length) : null;
}

/** The most common ones come first. A new kind takes its name from the column's header. */
export function listAssignableRoles({ header }: Column, kinds: ReadingKind[]): ColumnRole[] {
  const kindIds = kinds.map(({ id }) => id).filter(id => id !== 'pulse');
  return [
    ...(['ignored', 'date', 'time', 'note', 'systolic', 'diastolic', 'kind:pulse'] as const),
    ...kindIds.map(id => `kind:${id}` as const),
    ...(header === '' ? [] : (['newKind'] as const)),
    ...(['sleepStart', 'sleepEnd', 'context', 'dayPart', 'unit', 'timeZone', 'person'] as const),
  ];
}
