import groupBy from 'lodash/groupBy';

import type { LocalDate } from '../../../shared/time/localDate';
import type { DoseListItem } from '../doseListItems';
import { type DoseProgress, getDoseProgress } from '../doseProgress';

export interface HistoryDayItem extends DoseProgress {
  type: 'day';
  localDate: LocalDate;
  doseCount: number;
}

export interface HistoryDoseItem {
  type: 'dose';
  dose: DoseListItem;
  isFirst: boolean;
  isLast: boolean;
}

export type HistoryItem = HistoryDayItem | HistoryDoseItem;

/** Keeps the order of `doses`, and puts a header item before each day. */
export function createHistoryItems(doses: DoseListItem[]): HistoryItem[] {
  const dosesByDate = groupBy(doses, dose => dose.localDate);
  return Object.entries(dosesByDate).flatMap(([localDate, dayDoses]): HistoryItem[] => [
    { type: 'day', localDate, doseCount: dayDoses.length, ...getDoseProgress(dayDoses) },
    ...dayDoses.map((dose, index): HistoryDoseItem => ({
      type: 'dose',
      dose,
      isFirst: index === 0,
      isLast: index === dayDoses.length - 1,
    })),
  ]);
}
