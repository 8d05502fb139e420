import type { ReadingContext, ValueColumn } from '../reading';
import type { Label } from './label';
import type { ReadingUnit } from './readingUnits';

/** Enabled on a new install. */
export const DEFAULT_KIND_IDS = ['bp', 'sugar', 'oxygen', 'weight', 'sleep'] as const;
const OPTIONAL_KIND_IDS = ['temperature', 'pulse', 'inr', 'hba1c', 'peakFlow'] as const;
export const BUILT_IN_KIND_IDS = [...DEFAULT_KIND_IDS, ...OPTIONAL_KIND_IDS] as const;

/** The types of the kinds that the user names. Their ids are UUIDs. */
export const USER_KIND_TYPES = ['symptom', 'custom'] as const;

type BuiltInKindId = (typeof BUILT_IN_KIND_IDS)[number];
export type UserKindType = (typeof USER_KIND_TYPES)[number];
export type ReadingKindType = BuiltInKindId | UserKindType;

export interface ReadingField {
  column: ValueColumn;
  name: Label;
  /** Inclusive, in the stored unit. */
  min: number;
  /** Inclusive, in the stored unit. */
  max: number;
  /** Whether the stored value is a whole number. */
  isInteger: boolean;
  /** The unit in which the user sees and types the value. */
  unit: ReadingUnit;
  /** Every unit that the field can be shown in, `unit` included. */
  supportedUnits: ReadingUnit[];
}

/** In the stored unit. `highFrom` is inclusive; the other two bounds are exclusive. */
export interface Thresholds {
  column: ValueColumn;
  /** The thresholds apply to readings with this context. */
  context: ReadingContext | null;
  lowBelow?: number;
  highAbove?: number;
  highFrom?: number;
}

/**
 * All that the editor, lists, charts, report, CSV and import know about a kind of reading, with
 * the user's units and target ranges applied. It is plain data, so it can be part of a query key.
 */
export interface ReadingKind {
  /** Equals `type` for a built-in kind. */
  id: string;
  type: ReadingKindType;
  name: Label;
  /** A disabled kind keeps its readings, but is not offered and has no reminders. */
  isEnabled: boolean;
  /** The required fields, which share one unit and decide the flag. Each is a line in the chart. */
  fields: [ReadingField, ...ReadingField[]];
  optionalFields: ReadingField[];
  /** If there are any, each reading has one of them. */
  contexts: readonly ReadingContext[];
  /** At most one for each field and context. A kind without any has no flag. */
  thresholds: Thresholds[];
  /** True if the user's own target range replaces any of the default thresholds. */
  hasTargetRange: boolean;
  /** True if the flag, chart and statistics use each day's sum of `value1`, as for sleep. */
  isDailyTotal: boolean;
}

export function isDefaultKindType(
  type: ReadingKindType,
): type is (typeof DEFAULT_KIND_IDS)[number] {
  return DEFAULT_KIND_IDS.some(id => id === type);
}

export function isUserKindType(type: ReadingKindType): type is UserKindType {
  return USER_KIND_TYPES.some(userType => userType === type);
}

/** The required fields, then the optional ones. */
export function listFields({ fields, optionalFields }: ReadingKind): ReadingField[] {
  return [...fields, ...optionalFields];
}

export function getKind(kinds: readonly ReadingKind[], kindId: string): ReadingKind {
  const kind = kinds.find(({ id }) => id === kindId);
  if (kind === undefined) {
    throw new RangeError(`kindId must be the id of a reading kind, received ${kindId}`);
  }
  return kind;
}

/** The kind with `preferredId` if it exists and is enabled, or else the first enabled one. */
export function selectEnabledKind(
  kinds: readonly ReadingKind[],
  preferredId?: string,
): ReadingKind {
  const enabledKinds = kinds.filter(kind => kind.isEnabled);
  return (
    enabledKinds.find(({ id }) => id === preferredId) ?? enabledKinds[0] ?? getKind(kinds, 'bp')
  );
}
