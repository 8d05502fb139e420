import type { LocalTime } from '../../../shared/time/localTime';
import type { UserKind } from '../../readings/kinds/kindRepository';
import type { Label } from '../../readings/kinds/label';
import type { ReadingKind } from '../../readings/kinds/readingKind';
import type { Reading } from '../../readings/reading';
import type { DateOrder, DatesByOrder } from '../cells/parseDate';
import type { SourceUnit } from '../cells/sourceUnits';
import type { ColumnRole } from '../columns/columnRole';
import type { AssignedColumn } from '../columns/groupColumns';

/** The user's own one of `ImportPlan.personNames`, or `all` if they are not different people. */
export type PersonChoice = `name:${string}` | 'all';

/** What the user has chosen in the review. */
export interface ImportChoices {
  /** By column id. */
  roles: Record<string, ColumnRole>;
  dateOrder?: DateOrder;
  person?: PersonChoice;
  /** The `name` of a `SourceUnit`, by kind id. */
  unitNames: Record<string, string>;
}

export const NO_CHOICES: ImportChoices = { roles: {}, unitNames: {} };

export interface DateOrderQuestion {
  /** A cell whose date depends on the answer. */
  exampleText: string;
  exampleDates: DatesByOrder;
  orders: DateOrder[];
}

export interface UnitQuestion {
  kind: ReadingKind;
  exampleText: string;
  units: SourceUnit[];
}

/** The time that a reading gets if its row has none, by what the row says instead. */
export const DEFAULT_TIMES = {
  noTime: '12:00',
  morning: '08:00',
  noon: '12:00',
  afternoon: '15:00',
  evening: '20:00',
  night: '22:00',
  sleepEnd: '07:00',
} satisfies Record<string, LocalTime>;

export type DefaultTimeName = keyof typeof DEFAULT_TIMES;

/** Something that the import adds to the file or takes from it, and that the review states. */
export type Assumption =
  DefaultTimeName | 'dateFromAbove' | 'wakingDate' | 'unknownZone' | 'shortenedNote' | 'cmHg';

export type RowProblem =
  | { reason: 'duplicate' | 'deleted' | 'otherPerson' | 'noReading' | 'controlTest' }
  | { reason: 'noDate' | 'extraCells' | 'future' | 'sleepOverlap' }
  | {
      reason:
        'invalidDate' | 'invalidTime' | 'invalidSleep' | 'invalidPressure' | 'invertedPressure';
      text: string;
    }
  | { reason: 'missingValue'; field: Label }
  | {
      reason: 'notNumber' | 'notInteger' | 'ambiguousNumber' | 'unknownUnit';
      field: Label;
      text: string;
    }
  | { reason: 'belowLimit' | 'aboveLimit'; field: Label; text: string; limit: number };

/** A row can have several, and can still give other readings. */
export type SkippedEntry = RowProblem & { rowNumber: number };

export interface FileReading extends Omit<Reading, 'id' | 'importId'> {
  rowNumber: number;
  /** Set if the row gave no time of day. */
  defaultTimeName?: DefaultTimeName;
}

export interface KindSummary {
  kind: ReadingKind;
  count: number;
  firstReading: FileReading;
  lastReading: FileReading;
}

export interface PlannedTable {
  title: string;
  columns: AssignedColumn[];
}

export interface ImportPlan {
  /** Becomes the import's id, so that one plan is stored at most once. */
  id: string;
  fileName: string;
  tables: PlannedTable[];
  /** `null` if no date depends on it, or while its question has no answer. */
  dateOrder: DateOrder | null;
  /** A question stays after it is answered, so that the answer can be changed. */
  dateOrderQuestion: DateOrderQuestion | null;
  unitQuestions: UnitQuestion[];
  /** The names to choose from. Empty if the file appears to be one person's. */
  personNames: string[];
  /** The unit of the values that name none themselves, by column id. */
  columnUnits: Record<string, SourceUnit>;
  /** Why no row was read. The lists below are then empty. */
  blocker: 'noValueColumn' | 'noDateColumn' | 'unansweredQuestion' | null;
  readings: FileReading[];
  kindSummaries: KindSummary[];
  newKinds: UserKind[];
  /** In the order of their rows. */
  skippedEntries: SkippedEntry[];
  assumptions: Assumption[];
}

export function isProblem(result: unknown): result is RowProblem {
  return typeof result === 'object' && result !== null && 'reason' in result;
}
