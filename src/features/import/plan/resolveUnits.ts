import uniq from 'lodash/uniq';

import { forEachInBatches, type ProgressListener } from '../../../shared/async/progress';
import type { ReadingKind } from '../../readings/kinds/readingKind';
import { isBlankCell, parseQuantity } from '../cells/parseQuantity';
import { listPlausibleUnits, listSourceUnits, type SourceUnit } from '../cells/sourceUnits';
import type { ColumnGroup, ValueSource } from '../columns/groupColumns';
import { findStatedUnit } from '../columns/matchValueColumn';
import { getCell } from '../file/table';
import type { ImportChoices, ImportPlan, UnitQuestion } from './importPlan';

function hasQuantities({ main }: ColumnGroup): boolean {
  return main.role !== 'sleepStart' && main.role !== 'sleepEnd';
}

/** The unit that the header names, or the only one that the kind has. */
function findHeaderUnit({ kind, main }: ColumnGroup): SourceUnit | undefined {
  const unitName = findStatedUnit(main);
  const units = listSourceUnits(kind.fields[0]);
  return units.length === 1 ? units[0] : units.find(({ name }) => name === unitName);
}

/** Returns `null` if every value names its unit. A result with one unit needs no answer. */
async function findPossibleUnits(
  kind: ReadingKind,
  sources: ValueSource[],
  onProgress: ProgressListener,
): Promise<UnitQuestion | null> {
  const values: number[] = [];
  let exampleText = '';
  for (const { group, rows } of sources) {
    await forEachInBatches(rows, onProgress, row => {
      const cell = getCell(row, group.main);
      const quantity = cell && isBlankCell(getCell(row, group.unit)) ? parseQuantity(cell) : null;
      if (quantity?.unit === null && quantity.value > 0) {
        values.push(quantity.value);
        exampleText ||= cell;
      }
    });
  }
  const plausibleUnits = listPlausibleUnits(kind.fields[0], values);
  const units = plausibleUnits.length > 0 ? plausibleUnits : listSourceUnits(kind.fields[0]);
  return values.length === 0 ? null : { kind, exampleText, units };
}

/**
 * Finds the unit of the values that name none themselves: from their header, or else from all such
 * values of their kind, or else from the user's answer.
 */
export async function resolveUnits(
  allSources: ValueSource[],
  { unitNames }: ImportChoices,
  onProgress: ProgressListener,
): Promise<Pick<ImportPlan, 'columnUnits' | 'unitQuestions'>> {
  const columnUnits: Record<string, SourceUnit> = {};
  const unitQuestions: UnitQuestion[] = [];
  const kinds = uniq(allSources.map(({ group }) => group.kind));

  for (const kind of kinds) {
    const sources = allSources.filter(({ group }) => group.kind === kind && hasQuantities(group));
    const sourcesWithoutUnit = sources.filter(({ group }) => !findHeaderUnit(group));
    const question = await findPossibleUnits(kind, sourcesWithoutUnit, onProgress);
    let kindUnit = question?.units[0];
    if (question && question.units.length > 1) {
      unitQuestions.push(question);
      kindUnit = question.units.find(({ name }) => name === unitNames[kind.id]);
    }
    for (const { group } of sources) {
      const unit = findHeaderUnit(group) ?? kindUnit;
      if (unit) {
        columnUnits[group.main.id] = unit;
      }
    }
  }
  return { columnUnits, unitQuestions };
}
