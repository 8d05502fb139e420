import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { type DoseEvent, type DoseSnapshot, SNAPSHOT_FIELDS } from '../doseEvent';

// A taken or skipped event keeps its snapshot. Each change is applied to its `undoState` instead,
// so that an undone dose is what it would be had it been unresolved at every change since.

interface UndoState {
  /** `null` if a change has removed the dose. */
  snapshot: DoseSnapshot | null;
}

/** What the event asks for while it is unresolved, or `null` if it would then not exist. */
export function getUnresolvedSnapshot(event: DoseEvent): DoseSnapshot | null {
  return event.undoState === null
    ? pick(event, SNAPSHOT_FIELDS)
    : (JSON.parse(event.undoState) as UndoState).snapshot;
}

export function serializeUndoState(event: DoseEvent, snapshot: DoseSnapshot | null): string | null {
  const isUnchanged = isEqual(snapshot, pick(event, SNAPSHOT_FIELDS));
  return isUnchanged ? null : JSON.stringify({ snapshot } satisfies UndoState);
}
