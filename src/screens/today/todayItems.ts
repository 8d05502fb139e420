import type { AsNeededUsage } from '../../features/doses/recording/asNeededUsage';
import type { NotDueMedicine } from '../../features/doses/today/notDueMedicines';
import type { TodayDose } from '../../features/doses/today/todayDoses';
import type { TodayOverview } from '../../features/doses/today/todayOverview';
import type { ReadingOccurrence } from '../../features/readings/reminders/readingOccurrences';
import type { TodayGroup } from './todayGroups';
import type { GroupState } from './useGroupStates';

/** With more collapsible groups, two share a line, so that the current group stays in view. */
const MAX_UNPAIRED_GROUP_COUNT = 2;

type SectionName = 'asNeeded' | 'logged' | 'notDue';

/** Where a row is among the adjacent rows that form one card or one highlight. */
export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

type Row = { key: string } & (
  | { type: 'dose'; dose: TodayDose; isDueTimeImplied: boolean; highlight?: RowPosition }
  | { type: 'reading'; occurrence: ReadingOccurrence }
  | { type: 'asNeeded'; usage: AsNeededUsage }
  | { type: 'notDue'; notDueMedicine: NotDueMedicine }
);

export type TodayRowItem = Row & RowPosition;

/** The `key` of a dose is the id of its event. */
export type TodayItem =
  | { type: 'groupHeader'; key: string; group: TodayGroup; isCollapsible: boolean }
  | { type: 'collapsedGroups'; key: string; groups: TodayGroup[] }
  | { type: 'section'; key: SectionName }
  | TodayRowItem;

function createRowItems(rows: Row[]): TodayRowItem[] {
  return rows.map((row, index) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}

function createDoseRows(doses: TodayDose[], isDueTimeImplied: boolean): Row[] {
  return doses.map(dose => ({ type: 'dose', key: dose.id, dose, isDueTimeImplied }));
}

function createOpenGroupItems(group: TodayGroup, isCollapsible: boolean): TodayItem[] {
  const header: TodayItem = { type: 'groupHeader', key: group.key, group, isCollapsible };
  const doseRows = createDoseRows(group.doses, group.localTime !== null);
  const readingRows = group.readings.map((occurrence): Row => ({
    type: 'reading',
    key: occurrence.id,
    occurrence,
  }));
  return [header, ...createRowItems([...doseRows, ...readingRows])];
}

function createGroupItems(
  groups: TodayGroup[],
  getGroupState: (groupKey: string) => GroupState,
): TodayItem[] {
  const collapsibleGroups = groups.filter(group => getGroupState(group.key) !== 'fixed');
  const groupsPerLine = collapsibleGroups.length > MAX_UNPAIRED_GROUP_COUNT ? 2 : 1;
  const items: TodayItem[] = [];

  for (const group of groups) {
    const state = getGroupState(group.key);
    const lastItem = items.at(-1);
    if (state !== 'collapsed') {
      items.push(...createOpenGroupItems(group, state === 'expanded'));
    } else if (lastItem?.type === 'collapsedGroups' && lastItem.groups.length < groupsPerLine) {
      lastItem.groups.push(group);
    } else {
      items.push({ type: 'collapsedGroups', key: `collapsed ${group.key}`, groups: [group] });
    }
  }
  return items;
}

function createSectionItems(name: SectionName, rows: Row[]): TodayItem[] {
  return rows.length === 0 ? [] : [{ type: 'section', key: name }, ...createRowItems(rows)];
}

/** Flattens Today into the items of a virtualized list. */
export function createTodayItems(
  { asNeededUsage, loggedDoses, notDueMedicines }: TodayOverview,
  groups: TodayGroup[],
  getGroupState: (groupKey: string) => GroupState,
): TodayItem[] {
  return [
    ...createGroupItems(groups, getGroupState),
    ...createSectionItems(
      'asNeeded',
      asNeededUsage.map(usage => ({ type: 'asNeeded', key: usage.medicine.id, usage })),
    ),
    ...createSectionItems('logged', createDoseRows(loggedDoses, false)),
    ...createSectionItems(
      'notDue',
      notDueMedicines.map(notDueMedicine => ({
        type: 'notDue',
        key: notDueMedicine.medicine.id,
        notDueMedicine,
      })),
    ),
  ];
}

export function highlightDoses(items: TodayItem[], doseEventIds: string[]): TodayItem[] {
  const isHighlighted = items.map(item => doseEventIds.includes(item.key));
  return items.map((item, index) => {
    const highlight = { isFirst: !isHighlighted[index - 1], isLast: !isHighlighted[index + 1] };
    return isHighlighted[index] ? { ...item, highlight } : item;
  });
}
