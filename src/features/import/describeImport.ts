import truncate from 'lodash/truncate';

import type { Localization } from '../../shared/i18n/localization';
import { formatLabel } from '../readings/kinds/label';
import { getKind, type ReadingKind } from '../readings/kinds/readingKind';
import { MAX_NOTE_LENGTH } from '../readings/reading';
import { listSourceUnits } from './cells/sourceUnits';
import { type ColumnRole, findRoleKindId, isKindRole } from './columns/columnRole';
import type { AssignedColumn } from './columns/groupColumns';
import {
  type Assumption,
  DEFAULT_TIMES,
  type DefaultTimeName,
  type ImportPlan,
  type RowProblem,
} from './plan/importPlan';

const MAX_QUOTED_LENGTH = 40;

/** A cell can hold any amount of text, on several lines. */
export function shortenCell(cell: string): string {
  return truncate(cell.replace(/\s+/g, ' '), { length: MAX_QUOTED_LENGTH, omission: '…' });
}

export function describeProblem(problem: RowProblem, localization: Localization): string {
  const { t, formatter } = localization;
  return t(`import:rowProblem.${problem.reason}`, {
    field: 'field' in problem ? formatLabel(problem.field, localization) : '',
    text: 'text' in problem ? shortenCell(problem.text) : '',
    limit: 'limit' in problem ? formatter.formatNumber(problem.limit) : '',
  });
}

function isDefaultTimeName(assumption: Assumption): assumption is DefaultTimeName {
  return assumption in DEFAULT_TIMES;
}

export function describeAssumption(assumption: Assumption, { t, formatter }: Localization): string {
  return isDefaultTimeName(assumption)
    ? t(`import:assumption.${assumption}`, {
        time: formatter.formatTime(DEFAULT_TIMES[assumption]),
      })
    : t(`import:assumption.${assumption}`, { length: MAX_NOTE_LENGTH });
}

export function describeRole(
  role: ColumnRole,
  kinds: ReadingKind[],
  localization: Localization,
): string {
  if (!isKindRole(role)) {
    return localization.t(`import:role.${role}`);
  }
  const { name, fields } = getKind(kinds, findRoleKindId(role) ?? '');
  return formatLabel(fields.length === 1 ? fields[0].name : name, localization);
}

/** "Date, day first" or "Weight, lb". */
export function describeColumn(
  { id, role, kind }: AssignedColumn,
  { dateOrder, columnUnits }: ImportPlan,
  localization: Localization,
): string {
  const { t } = localization;
  const roleName = describeRole(role, kind ? [kind] : [], localization);
  const unit = columnUnits[id];
  if (role === 'date' && dateOrder) {
    return t(`import:dateRole.${dateOrder}`);
  }
  return kind && unit && listSourceUnits(kind.fields[0]).length > 1
    ? t('import:roleWithUnit', { role: roleName, unit: formatLabel(unit.label, localization) })
    : roleName;
}
