import type { CurrentTime } from '../../../shared/time/currentTime';
import { toInstant } from '../../../shared/time/timeZone';
import { FIELD_DEFINITIONS, isOptionalField, listCategoryFields } from '../categories';
import { formatFieldNumber, type ReadingLocalization } from '../formatReading';
import {
  createReadingTime,
  EMPTY_READING_VALUES,
  type Reading,
  type ReadingDraft,
  type ReadingField,
  type ReadingTime,
} from '../reading';
import { hasInvertedPressures, isDatedIntoFuture } from '../readingSchema';
import { countSleepMinutes, findSleepStart } from '../sleep';
import { type FieldResult, parseFieldText } from './parseFieldText';
import type { ReadingFormValues, TypedField } from './readingFormValues';

export type ReadingFormErrors = Partial<Record<ReadingField | 'dateTime' | 'pressures', string>>;

interface FormContext {
  /** The reading being edited, or `null` for a new one. */
  original: Reading | null;
  time: CurrentTime;
  localization: ReadingLocalization;
}

interface FormResult {
  /** Valid only if `errors` is empty. */
  draft: ReadingDraft;
  errors: ReadingFormErrors;
}

function resolveReadingTime(
  values: ReadingFormValues,
  { original, time }: FormContext,
): ReadingTime {
  const dateTime = values.category === 'sleep' ? values.sleepEnd : values.dateTime;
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

function resolveSleepMinutes(values: ReadingFormValues, context: FormContext): FieldResult {
  const { original, localization } = context;
  const end = resolveReadingTime(values, context);
  const isUnchanged =
    end.measuredAt === original?.measuredAt &&
    values.sleepStartTime === findSleepStart(original)?.localTime;
  if (isUnchanged) {
    return { value: original.sleepMinutes };
  }
  const { min, max } = FIELD_DEFINITIONS.sleepMinutes;
  const value = countSleepMinutes(values.sleepStartTime, end);
  return value >= min && value <= max
    ? { value }
    : { value: null, error: localization.t('readings:error.sleepDuration') };
}

function resolveTypedField(
  field: TypedField,
  values: ReadingFormValues,
  { original, localization }: FormContext,
): FieldResult {
  const text = values[field].trim();
  const storedValue = original?.[field] ?? null;
  // The text shows a rounded value, so parsing it again would alter the stored one.
  if (storedValue !== null && text === formatFieldNumber(field, storedValue, localization)) {
    return { value: storedValue };
  }
  if (text === '' && isOptionalField(values.category, field)) {
    return { value: null };
  }
  return parseFieldText(field, text, localization);
}

/** A value that the user did not edit keeps the exact value of `original`. */
export function parseReadingForm(values: ReadingFormValues, context: FormContext): FormResult {
  const { original, time, localization } = context;
  const { category } = values;
  const errors: ReadingFormErrors = {};
  const draft: ReadingDraft = {
    id: original?.id ?? null,
    category,
    ...resolveReadingTime(values, context),
    ...EMPTY_READING_VALUES,
    sugarContext: category === 'sugar' ? values.sugarContext : null,
    note: values.note.trim(),
  };
  for (const field of listCategoryFields(category)) {
    const { value, error } =
      field === 'sleepMinutes'
        ? resolveSleepMinutes(values, context)
        : resolveTypedField(field, values, context);
    draft[field] = value;
    if (error !== undefined) {
      errors[field] = error;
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
