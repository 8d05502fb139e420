import groupBy from 'lodash/groupBy';

import type { SkippedEntry } from './importPlan';

const GROUP_NAMES = ['duplicate', 'deleted', 'otherPerson', 'unreadable', 'noReading'] as const;

/** Consecutive rows that are left out for the reason of `firstEntry`. */
export interface RowRange {
  firstEntry: SkippedEntry;
  lastRowNumber: number;
}

export interface SkippedGroup {
  name: (typeof GROUP_NAMES)[number];
  /** The number of rows in `ranges`. */
  count: number;
  ranges: RowRange[];
}

const GROUP_NAMES_BY_REASON: Partial<Record<SkippedEntry['reason'], SkippedGroup['name']>> = {
  duplicate: 'duplicate',
  deleted: 'deleted',
  otherPerson: 'otherPerson',
  noReading: 'noReading',
  controlTest: 'noReading',
};

export function countRows(entries: SkippedEntry[]): number {
  return new Set(entries.map(entry => entry.rowNumber)).size;
}

function listRanges(entries: SkippedEntry[]): RowRange[] {
  const ranges: RowRange[] = [];
  for (const entry of entries) {
    const range = ranges[ranges.length - 1];
    const hasDetails = 'text' in entry || 'field' in entry;
    if (
      !hasDetails &&
      range?.firstEntry.reason === entry.reason &&
      entry.rowNumber <= range.lastRowNumber + 1
    ) {
      range.lastRowNumber = entry.rowNumber;
    } else {
      ranges.push({ firstEntry: entry, lastRowNumber: entry.rowNumber });
    }
  }
  return ranges;
}

/** `entries` must be in the order of their rows. Returns no empty group. */
export function groupSkippedEntries(entries: SkippedEntry[]): SkippedGroup[] {
  const entriesByName = groupBy(
    entries,
    ({ reason }) => GROUP_NAMES_BY_REASON[reason] ?? 'unreadable',
  );
  return GROUP_NAMES.flatMap(name => {
    const groupEntries = entriesByName[name];
    return groupEntries
      ? { name, count: countRows(groupEntries), ranges: listRanges(groupEntries) }
      : [];
  });
}
