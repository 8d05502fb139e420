import max from 'lodash/max';
import min from 'lodash/min';

import { forEachInBatches, type ProgressListener } from '../../../shared/async/progress';
import { countDaysBetween } from '../../../shared/time/localDate';
import { DATE_ORDERS, type DateOrder, type DatesByOrder } from '../cells/parseDate';
import { normalizeText } from '../cells/parseLabel';
import { parseTimestamp } from '../cells/parseTimestamp';
import type { AssignedColumn } from '../columns/groupColumns';
import { getCell, type Row } from '../file/table';
import type { DateOrderQuestion } from './importPlan';

interface DatedTable {
  columns: AssignedColumn[];
  rows: Row[];
}

const NUMERIC_DATE_PATTERN = /\d+ ?[./ -] ?\d+ ?[./ -] ?\d+(?![\d:])/;
const HEADER_FORMAT_PATTERNS: Record<DateOrder, RegExp> = {
  dayFirst: /(dd|tt|jj|дд)\W(mm|мм)\W(yy|jj|aa|гг)/,
  monthFirst: /mm\Wdd\W(yy|aa)/,
  yearFirst: /yy\Wmm\Wdd/,
};

function isDateColumn({ role }: AssignedColumn): boolean {
  return role === 'date' || role === 'sleepStart' || role === 'sleepEnd';
}

/** Returns the dates that depend on the order, by their text without the time. */
async function collectDates(
  tables: DatedTable[],
  onProgress: ProgressListener,
): Promise<Map<string, DatesByOrder>> {
  const cells = tables.flatMap(({ columns, rows }) =>
    columns.filter(isDateColumn).flatMap(column => rows.map(row => getCell(row, column))),
  );
  const parsedTexts = new Set<string>();
  const datesByText = new Map<string, DatesByOrder>();
  await forEachInBatches(cells, onProgress, cell => {
    const [text = cell] = NUMERIC_DATE_PATTERN.exec(cell) ?? [];
    const dates = parsedTexts.has(text) ? undefined : parseTimestamp(cell)?.dates;
    if (dates) {
      parsedTexts.add(text);
      if (dates.dayFirst !== dates.monthFirst || dates.dayFirst !== dates.yearFirst) {
        datesByText.set(text, dates);
      }
    }
  });
  return datesByText;
}

function countSpannedDays(allDates: DatesByOrder[], order: DateOrder): number {
  const dates = allDates.flatMap(({ [order]: date }) => date ?? []);
  return countDaysBetween(min(dates) ?? '', max(dates) ?? '');
}

/** The orders under which every date exists or, in a file that contradicts itself, any date does. */
function listPossibleOrders(allDates: DatesByOrder[]): DateOrder[] {
  const consistentOrders = DATE_ORDERS.filter(order => allDates.every(dates => dates[order]));
  const usedOrders = DATE_ORDERS.filter(order => allDates.some(dates => dates[order]));
  // Almost any 14/12/26 can also be in 2014. That rare order needs dates that lie closer together.
  const isLikely = (order: DateOrder): boolean =>
    order !== 'yearFirst' ||
    !usedOrders.includes('dayFirst') ||
    countSpannedDays(allDates, order) < countSpannedDays(allDates, 'dayFirst');
  return (consistentOrders.some(isLikely) ? consistentOrders : usedOrders).filter(isLikely);
}

/** Returns the order that `tables` imply, a question, or `null` if no date depends on it. */
export async function resolveDateOrder(
  tables: DatedTable[],
  onProgress: ProgressListener,
): Promise<DateOrder | DateOrderQuestion | null> {
  const datesByText = await collectDates(tables, onProgress);
  if (datesByText.size === 0) {
    return null;
  }
  const orders = listPossibleOrders([...datesByText.values()]);
  const headers = tables.flatMap(({ columns }) =>
    columns.filter(isDateColumn).map(({ header }) => header),
  );
  const statedOrder = orders.find(order =>
    HEADER_FORMAT_PATTERNS[order].test(normalizeText(headers.join())),
  );

  const countMeanings = (dates: DatesByOrder): number =>
    new Set(orders.map(order => dates[order])).size;
  const examples = [...datesByText].filter(([, dates]) => countMeanings(dates) > 1);
  const example = examples.find(([, dates]) => orders.every(order => dates[order])) ?? examples[0];
  if (statedOrder || example === undefined) {
    return statedOrder ?? orders[0] ?? null;
  }
  const [exampleText, exampleDates] = example;
  return { exampleText, exampleDates, orders };
}
