import type { ReadingField } from '../../readings/kinds/readingKind';
import type { ReadingUnit } from '../../readings/kinds/readingUnits';
import { validateFieldValue } from '../../readings/readingSchema';
import type { LabelMeaning } from '../cells/parseLabel';
import { isBlankCell, isCheckMark, parseQuantity } from '../cells/parseQuantity';
import { listSourceUnits } from '../cells/sourceUnits';
import type { UnitName } from '../cells/vocabulary';
import type { ColumnGroup } from '../columns/groupColumns';
import { getCell, type Row } from '../file/table';
import type { RowProblem } from '../plan/importPlan';
import type { RowContext } from './RowContext';

/** The stored value, or `null` for a cell without one. */
export type ValueResult = number | null | RowProblem;

function findUnit(field: ReadingField, unitName: UnitName | null): ReadingUnit | undefined {
  return field.unit.id === 'custom'
    ? field.unit
    : listSourceUnits(field).find(({ name }) => name === unitName);
}

/** `defaultUnit` applies unless `text` names a unit. The editor's limits apply in that unit. */
export function parseValue(
  text: string,
  field: ReadingField,
  defaultUnit: ReadingUnit | undefined,
  { isOwnExport }: RowContext,
): ValueResult {
  if (isBlankCell(text)) {
    return null;
  }
  const quantity = parseQuantity(text);
  if (quantity === null) {
    return { reason: 'notNumber', field: field.name, text };
  }
  // Devices write 0 for what they did not measure.
  if (quantity.value === 0 && field.min > 0) {
    return null;
  }
  const unit = quantity.unit === null ? defaultUnit : findUnit(field, quantity.unit);
  if (unit === undefined) {
    return { reason: 'unknownUnit', field: field.name, text };
  }

  const { value, valueAsThousands } = quantity;
  const fieldInUnit = unit === field.unit ? field : { ...field, unit };
  if (
    valueAsThousands &&
    !isOwnExport &&
    validateFieldValue(fieldInUnit, valueAsThousands).status === 'valid'
  ) {
    return { reason: 'ambiguousNumber', field: field.name, text };
  }
  const result = validateFieldValue(fieldInUnit, value);
  switch (result.status) {
    case 'valid':
      return result.storedValue;
    case 'notInteger':
      return { reason: 'notInteger', field: field.name, text };
    case 'outOfRange':
      return value < result.min
        ? { reason: 'belowLimit', field: field.name, text, limit: result.min }
        : { reason: 'aboveLimit', field: field.name, text, limit: result.max };
  }
}

/** Reads the group's main column, in the unit of the row or else of the column. */
export function readMainValue(row: Row, group: ColumnGroup, context: RowContext): ValueResult {
  const [field] = group.kind.fields;
  const text = getCell(row, group.main);
  if (text === '') {
    return null;
  }
  const unitCell = getCell(row, group.unit);
  const rowUnit = unitCell === '' ? undefined : findUnit(field, context.parseLabel(unitCell).unit);
  return parseValue(text, field, rowUnit ?? context.columnUnits[group.main.id], context);
}

/** The meaning of each context cell: that of its words, or of the header above a check mark. */
export function readContextLabels(
  row: Row,
  { contexts }: ColumnGroup,
  { parseLabel }: RowContext,
): LabelMeaning[] {
  return contexts.map(column => {
    const cell = getCell(row, column);
    return isCheckMark(cell) ? column.meaning : parseLabel(cell);
  });
}
