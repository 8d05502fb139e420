import type { AsNeededUsage } from '../../features/doses/recording/asNeededUsage';
import type { NotDueMedicine } from '../../features/doses/today/notDueMedicines';
import type { TodayDose } from '../../features/doses/today/todayDoses';
import type { TodayOverview } from '../../features/doses/today/todayOverview';
import type { ReadingOccurrence } from '../../features/readings/reminders/readingOccurrences';
import type { TodayGroup } from './todayGroups';
import type { GroupState } from './useGroupStates';

export type SectionName = 'asNeeded' | 'logged' | 'notDue';

type Row = { key: string } & (
  | { type: 'dose'; dose: TodayDose; isDueTimeImplied: boolean }
  | { type: 'reading'; occurrence: ReadingOccurrence }
  | { type: 'asNeeded'; usage: AsNeededUsage }
  | { type: 'notDue'; notDueMedicine: NotDueMedicine }
);

export type TodayRowItem = Row & { isFirst: boolean; isLast: boolean };

/** The `key` of a dose is the id of its event. */
export type TodayItem =
  | { type: 'group'; key: string; group: TodayGroup; state: GroupState }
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

function createGroupItems(group: TodayGroup, state: GroupState): TodayItem[] {
  const header: TodayItem = { type: 'group', key: group.key, group, state };
  if (state === 'collapsed') {
    return [header];
  }
  const doseRows = createDoseRows(group.doses, group.localTime !== null);
  const readingRows = group.readings.map((occurrence): Row => ({
    type: 'reading',
    key: occurrence.id,
    occurrence,
  }));
  return [header, ...createRowItems([...doseRows, ...readingRows])];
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
    ...groups.flatMap(group => createGroupItems(group, getGroupState(group.key))),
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
