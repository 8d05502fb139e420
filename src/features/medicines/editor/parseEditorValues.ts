import type { ValidationErrorItem } from 'joi';
import get from 'lodash/get';

import type { Localization } from '../../../shared/i18n/localization';
import {
  type DecimalResult,
  describeDecimalError,
  parseDecimal,
} from '../../../shared/numbers/parseDecimal';
import type { LocalDate } from '../../../shared/time/localDate';
import { describeViolation } from '../describeViolation';
import type { MedicineDraft } from '../medicine';
import { medicineDraftSchema } from '../medicineSchema';
import { createDraft } from './createDraft';
import { getStartDate } from './editorChanges';
import type { EditorValues, NumberInput, SavedMedicine } from './editorValues';

/** Messages by path in `EditorValues`, such as `steps.0.doseAmount`. */
export type EditorErrors = Record<string, string>;

interface ParsedEditorValues {
  /** Valid only if `errors` is empty. */
  draft: MedicineDraft;
  errors: EditorErrors;
  /** Whether the doses of `draft` can be listed, whatever the state of its other fields. */
  isRegimenValid: boolean;
}

const CONTAINER_KEYS: unknown[] = ['schedule', 'days', 'amounts', 'supply'];
const INTEGER_FIELD_PATTERN =
  /^(intervalDays|dayOfMonth|onDayCount|offDayCount|steps\.\d+\.dayCount|maxDosesPer24Hours|refillLeadDays)$/;
const RENAMED_FIELDS: Record<string, keyof EditorValues> = {
  amountPerSupplyUnit: 'unitsPerDose',
  minGapMinutes: 'minGapHours',
};

function getViolatedField({ path, type }: ValidationErrorItem): string {
  // A duplicate is reported on an item, but shown on its list.
  const fieldPath = type === 'array.unique' ? path.slice(0, -1) : path;
  const field = fieldPath.filter(key => !CONTAINER_KEYS.includes(key)).join('.');
  return RENAMED_FIELDS[field] ?? field;
}

/** Converts the typed text and validates the result. `saved` is `null` for a new medicine. */
export function parseEditorValues(
  values: EditorValues,
  saved: SavedMedicine | null,
  today: LocalDate,
  localization: Localization,
): ParsedEditorValues {
  const errors: EditorErrors = {};

  function parseField(field: string): DecimalResult {
    const input = get(values, field) as NumberInput;
    return typeof input === 'number'
      ? { status: 'valid', value: input }
      : parseDecimal(input, localization.formatter.decimalSeparator);
  }

  function readNumber(field: string): number {
    const result = parseField(field);
    if (result.status === 'valid') {
      return result.value;
    }
    errors[field] =
      result.status === 'malformed' && INTEGER_FIELD_PATTERN.test(field)
        ? localization.t('medicineEditor:error.notInteger')
        : describeDecimalError(result, localization);
    return NaN;
  }

  function readOptionalNumber(field: string): number | null {
    return parseField(field).status === 'empty' ? null : readNumber(field);
  }

  const draft = createDraft(values, saved, { readNumber, readOptionalNumber });
  const violations = medicineDraftSchema.validate(draft).error?.details ?? [];
  for (const violation of violations) {
    const field = getViolatedField(violation);
    const isUnparsed = Number.isNaN(violation.context?.value);
    if (!isUnparsed) {
      errors[field] ??= describeViolation(violation, localization);
    }
  }
  const { endDate } = draft.schedule;
  if (endDate !== null && endDate < getStartDate(values, saved, today)) {
    errors.endDate = localization.t('medicineEditor:error.endBeforeStart');
  }
  const isRegimenValid = !errors.endDate && !violations.some(({ path }) => path[0] === 'schedule');
  return { draft, errors, isRegimenValid };
}
