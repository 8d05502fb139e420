import groupBy from 'lodash/groupBy';
import toLower from 'lodash/toLower';
import uniqBy from 'lodash/uniqBy';

import { type ColumnGroup, findDayPart, type ValueSource } from '../columns/groupColumns';
import { getCell, type Row } from '../file/table';
import type { PersonChoice } from './importPlan';

export interface PersonFilter {
  /** Empty for one person's file. A name can be blank, since people often omit their own. */
  personNames: string[];
  isOtherPerson: (row: Row, group: ColumnGroup) => boolean;
}

function findRowName(row: Row, { nameParts }: ColumnGroup): string | undefined {
  const cells = nameParts.map(column => getCell(row, column));
  return cells.length === 0 ? row.personName : cells.join(' ').trim();
}

/** "BP" beside "BP (Ana)" has a blank name, whereas "Fasting" beside "Random" has none. */
function findColumnName({ main }: ColumnGroup): string | undefined {
  const isQualified = findDayPart(main) !== null || main.meaning.context !== null;
  return main.personName ?? (isQualified ? undefined : '');
}

/** Ignores rows without a date or time, such as totals. */
function listRowNames({ group, rows }: ValueSource): string[] {
  const names = new Set<string>();
  for (const row of rows) {
    const name = findRowName(row, group);
    const isNewName = name !== undefined && !names.has(name);
    if (isNewName && /\d/.test(getCell(row, group.date) + getCell(row, group.time))) {
      names.add(name);
    }
  }
  return [...names];
}

/** Names tell people apart only where one kind has several. */
function listCompetingNames(
  sources: ValueSource[],
  listNames: (source: ValueSource) => string | string[],
): string[] {
  const nameLists = Object.values(groupBy(sources, ({ group }) => group.kind.id)).map(kindSources =>
    uniqBy(kindSources.flatMap(listNames), toLower),
  );
  return uniqBy(nameLists.filter(names => names.length > 1).flat(), toLower);
}

/** Finds the people of a file: by the names of its rows, or else by those of its columns. */
export function resolvePerson(sources: ValueSource[], choice?: PersonChoice): PersonFilter {
  const rowNames = listCompetingNames(sources, listRowNames);
  const hasRowNames = rowNames.length > 0;
  const personNames = hasRowNames
    ? rowNames
    : listCompetingNames(sources, ({ group }) => findColumnName(group) ?? []);
  const otherNames = new Set(
    personNames.filter(name => choice !== 'all' && choice !== `name:${name}`).map(toLower),
  );

  function isOtherPerson(row: Row, group: ColumnGroup): boolean {
    const name = hasRowNames ? findRowName(row, group) : findColumnName(group);
    return name !== undefined && otherNames.has(toLower(name));
  }

  return { personNames, isOtherPerson };
}

export function isPersonResolved(personNames: string[], choice?: PersonChoice): boolean {
  return (
    personNames.length === 0 ||
    choice === 'all' ||
    personNames.some(name => choice === `name:${name}`)
  );
}
