import groupBy from 'lodash/groupBy';
import toLower from 'lodash/toLower';
import uniqBy from 'lodash/uniqBy';

import { hasDifferentPeople } from '../cells/findPersonName';
import { type ColumnGroup, hasKnownKind, type ValueSource } from '../columns/groupColumns';
import { getCell, type Row } from '../file/table';
import type { PersonChoice } from './importPlan';

export interface PersonFilter {
  /** Empty for one person's file. A name can be blank, since people often omit their own. */
  personNames: string[];
  isOtherPerson: (row: Row, group: ColumnGroup) => boolean;
}

/** Returns `undefined` where the file has no such name, as opposed to a blank one. */
type NameFinder = (row: Row, group: ColumnGroup) => string | undefined;

/** A single digit or letter follows its header, as in "Memory 2". */
function findCellName(row: Row, { nameParts }: ColumnGroup): string | undefined {
  const cells = nameParts.map(column => {
    const cell = getCell(row, column);
    return cell.length === 1 ? `${column.header} ${cell}` : cell;
  });
  return cells.length === 0 ? undefined : cells.join(' ').trim();
}

function findSectionName(row: Row): string | undefined {
  return row.personName;
}

/** "BP" beside "BP (Ana)" has a blank name. */
function findColumnName(_row: Row, { main }: ColumnGroup): string {
  return main.personName ?? '';
}

/** Ignores rows without a date or time, such as totals. */
function listNames({ group, rows }: ValueSource, findName: NameFinder): string[] {
  const names = new Set<string>();
  for (const row of rows) {
    const name = findName(row, group);
    const isNewName = name !== undefined && !names.has(name);
    if (isNewName && /\d/.test(getCell(row, group.date) + getCell(row, group.time))) {
      names.add(name);
    }
  }
  return [...names];
}

function mergeNames(nameLists: { names: string[] }[]): string[] {
  return uniqBy(
    nameLists.flatMap(({ names }) => names),
    toLower,
  );
}

/** Within one kind, any two names tell people apart. Between kinds, one must be a known person. */
function listCompetingNames(
  sources: ValueSource[],
  findName: NameFinder,
  profileName: string,
): string[] {
  const groups = sources.map(source => ({ ...source.group, names: listNames(source, findName) }));
  const allNames = mergeNames(groups.filter(({ main }) => hasKnownKind(main)));
  const nameLists = [
    ...Object.values(groupBy(groups, ({ kind }) => kind.id)).map(mergeNames),
    hasDifferentPeople(allNames, profileName) ? allNames : [],
  ];
  return uniqBy(nameLists.filter(names => names.length > 1).flat(), toLower);
}

/** Finds the people of a file by the names in its cells, above its tables and in its headers. */
export function resolvePerson(
  sources: ValueSource[],
  profileName: string,
  choice?: PersonChoice,
): PersonFilter {
  const results = [findCellName, findSectionName, findColumnName].map((findName: NameFinder) => ({
    findName,
    names: listCompetingNames(sources, findName, profileName),
  }));
  const isChosen = (name: string): boolean => toLower(choice) === toLower(`name:${name}`);
  const chosenResult = results.find(({ names }) => names.some(isChosen));
  const otherNames = new Set(chosenResult?.names.filter(name => !isChosen(name)).map(toLower));

  function isOtherPerson(row: Row, group: ColumnGroup): boolean {
    const name = chosenResult?.findName(row, group);
    return name !== undefined && otherNames.has(toLower(name));
  }

  return { personNames: mergeNames(results), isOtherPerson };
}

export function isPersonResolved(personNames: string[], choice?: PersonChoice): boolean {
  return (
    personNames.length === 0 ||
    choice === 'all' ||
    personNames.some(name => choice === `name:${name}`)
  );
}
