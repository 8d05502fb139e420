import type { Localization } from '../../../shared/i18n/localization';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { toInstant } from '../../../shared/time/timeZone';
import { formatFieldNumber } from '../formatReading';
import { listFields, type ReadingField, type ReadingKind } from '../kinds/readingKind';
import {
  createReadingTime,
  EMPTY_READING_VALUES,
  type Reading,
  type ReadingDraft,
  type ReadingTime,
  type ValueColumn,
} from '../reading';
import { hasInvertedPressures, isDatedIntoFuture } from '../readingSchema';
import { countSleepMinutes, findSleepStart } from '../sleep';
import { type FieldResult, parseFieldText } from './parseFieldText';
import type { ReadingFormValues } from './readingFormValues';

export type ReadingFormErrors = Partial<Record<ValueColumn | 'dateTime' | 'pressures', string>>;

interface FormContext {
  kind: ReadingKind;
  /** The reading being edited, or `null` for a new one. */
  original: Reading | null;
  time: CurrentTime;
  localization: Localization;
}

export interface ReadingFormResult {
  /** Valid only if `errors` is empty. */
  draft: ReadingDraft;
  errors: ReadingFormErrors;
}

function resolveReadingTime(
  { dateTime }: ReadingFormValues,
  { original, time }: FormContext,
): ReadingTime {
  const { timeZone } = original ?? time;
  if (dateTime === null) {
    return createReadingTime(time.nowMs, timeZone);
  }
  const isUnchanged =
    dateTime.localDate === original?.localDate && dateTime.localTime === original.localTime;
  return createReadingTime(
    isUnchanged ? original.measuredAt : toInstant(dateTime, timeZone),
    timeZone,
  );
}

function resolveSleepMinutes(
  { min, max }: ReadingField,
  values: ReadingFormValues,
  context: FormContext,
): FieldResult {
  const { original, localization } = context;
  const end = resolveReadingTime(values, context);
  const isUnchanged =
    end.measuredAt === original?.measuredAt &&
    values.sleepStartTime === findSleepStart(original)?.localTime;
  if (isUnchanged) {
    return { value: original.value1 };
  }
  const value = countSleepMinutes(values.sleepStartTime, end);
  return value >= min && value <= max
    ? { value }
    : { value: null, error: localization.t('readings:error.sleepDuration') };
}

function resolveTypedField(
  field: ReadingField,
  values: ReadingFormValues,
  { kind, original, localization }: FormContext,
): FieldResult {
  const text = values[field.column].trim();
  const storedValue = original?.[field.column] ?? null;
  // The text shows a rounded value, so parsing it again would alter the stored one.
  if (storedValue !== null && text === formatFieldNumber(field, storedValue, localization)) {
    return { value: storedValue };
  }
  if (text === '' && kind.optionalFields.includes(field)) {
    return { value: null };
  }
  return parseFieldText(field, text, localization);
}

/** A value that the user did not edit keeps the exact value of `original`. */
export function parseReadingForm(
  values: ReadingFormValues,
  context: FormContext,
): ReadingFormResult {
  const { kind, original, time, localization } = context;
  const errors: ReadingFormErrors = {};
  const draft: ReadingDraft = {
    id: original?.id ?? null,
    kindId: kind.id,
    ...resolveReadingTime(values, context),
    ...EMPTY_READING_VALUES,
    context: values.context,
    note: values.note.trim(),
    importId: original?.importId ?? null,
  };
  const resolveField = kind.type === 'sleep' ? resolveSleepMinutes : resolveTypedField;
  for (const field of listFields(kind)) {
    const { value, error } = resolveField(field, values, context);
    draft[field.column] = value;
    if (error !== undefined) {
      errors[field.column] = error;
    }
  }
  if (hasInvertedPressures(draft)) {
    errors.pressures = localization.t('readings:error.invertedPressures');
  }
  if (isDatedIntoFuture(draft, original, time.nowMs)) {
    errors.dateTime = localization.t('errors:refusal.futureTime');
  }
  return { draft, errors };
}
