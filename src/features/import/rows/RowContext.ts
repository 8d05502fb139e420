import type { CurrentTime } from '../../../shared/time/currentTime';
import type { ReadingKind } from '../../readings/kinds/readingKind';
import type { DateOrder } from '../cells/parseDate';
import type { LabelMeaning } from '../cells/parseLabel';
import type { Timestamp } from '../cells/parseTimestamp';
import type { Assumption, ImportPlan } from '../plan/importPlan';
import type { PersonFilter } from '../plan/resolvePerson';

/** What reading the rows of one table needs beside the rows, and the state that it keeps. */
export interface RowContext
  extends Pick<ImportPlan, 'columnUnits'>, Pick<PersonFilter, 'isOtherPerson'> {
  time: CurrentTime;
  dateOrder: DateOrder;
  pulseKind: ReadingKind;
  isOwnExport: boolean;
  /** Reading a row adds to it. */
  assumptions: Set<Assumption>;
  /** The latest filled cell of each date column, by column id. */
  previousDateCells: Map<string, string>;
  // `parseLabel` and the parsers below are memoized, since the rows of a table repeat their cells.
  parseLabel: (cell: string) => LabelMeaning;
  parseDateCell: (cell: string) => Timestamp | null;
  parseTimeCell: (cell: string) => Timestamp | null;
}
