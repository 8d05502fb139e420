import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';

import type { Localization } from '../../../shared/i18n/localization';
import { formatThresholdsName } from '../describeThresholds';
import { type FieldResult, parseFieldText } from '../form/parseFieldText';
import { formatFieldNumber, formatUpperBound } from '../formatReading';
import type { ReadingContext } from '../reading';
import { findThresholds } from '../readingFlag';
import { listDefaultThresholds, type TargetRange } from './createReadingKind';
import { listFields, type ReadingField, type ReadingKind, type Thresholds } from './readingKind';

export const BOUND_NAMES = ['minValue', 'maxValue'] as const;

type BoundName = (typeof BOUND_NAMES)[number];

/** The form of one normal range. Both bounds are inclusive, and an empty text leaves one open. */
export interface RangeInput {
  field: ReadingField;
  context: ReadingContext | null;
  texts: Record<BoundName, string>;
}

interface RangeResult {
  /** `null` for an error, or where the default applies. */
  range: TargetRange | null;
  error?: string;
}

function getNormalRange(thresholds: Thresholds | undefined): Record<BoundName, number | null> {
  const { lowBelow, highAbove, highFrom } = thresholds ?? {};
  // Each `highFrom` is a whole number in a stored unit that is shown without decimals.
  const maxValue = highFrom === undefined ? highAbove : highFrom - 1;
  return { minValue: lowBelow ?? null, maxValue: maxValue ?? null };
}

function formatBounds(
  thresholds: Thresholds[],
  { field, context }: Omit<RangeInput, 'texts'>,
  localization: Localization,
): RangeInput['texts'] {
  return mapValues(getNormalRange(findThresholds({ thresholds }, field, context)), value =>
    value === null ? '' : formatFieldNumber(field, value, localization),
  );
}

/** One input for each field and context of `kind`, showing `thresholds`. */
export function createRangeInputs(
  kind: ReadingKind,
  thresholds: Thresholds[],
  localization: Localization,
): RangeInput[] {
  const contexts = kind.contexts.length > 0 ? kind.contexts : [null];
  return listFields(kind)
    .flatMap(field => contexts.map(context => ({ field, context })))
    .map(input => ({ ...input, texts: formatBounds(thresholds, input, localization) }));
}

/** A bound whose text is unchanged keeps its stored value. */
export function parseRangeInput(
  kind: ReadingKind,
  input: RangeInput,
  localization: Localization,
): RangeResult {
  const { field, context } = input;
  const texts = mapValues(input.texts, text => text.trim());
  if (isEqual(texts, formatBounds(listDefaultThresholds(kind.type), input, localization))) {
    return { range: null };
  }
  const storedTexts = formatBounds(kind.thresholds, input, localization);
  const storedRange = getNormalRange(findThresholds(kind, field, context));

  function parseBound(name: BoundName): FieldResult {
    const text = texts[name];
    if (text === storedTexts[name]) {
      return { value: storedRange[name] };
    }
    return text === '' ? { value: null } : parseFieldText(field, text, localization);
  }

  const min = parseBound('minValue');
  const max = parseBound('maxValue');
  const isInverted = min.value !== null && max.value !== null && min.value > max.value;
  const error = isInverted ? localization.t('readings:target.inverted') : (min.error ?? max.error);
  return error === undefined
    ? { range: { valueColumn: field.column, context, minValue: min.value, maxValue: max.value } }
    : { range: null, error };
}

function describeBounds({ texts }: RangeInput, { t }: Localization): string | null {
  const { minValue: min, maxValue: max } = texts;
  if (min === '') {
    return max === '' ? null : t('readings:target.atMost', { max });
  }
  return max === '' ? t('readings:target.atLeast', { min }) : `${min}–${max}`;
}

/** "90–139 / 60–89 mmHg" or "Fasting: 70–125 mg/dL"; `null` if the kind has no bounds. */
export function describeTargetRange(kind: ReadingKind, localization: Localization): string | null {
  const inputs = createRangeInputs(kind, kind.thresholds, localization).filter(
    input => describeBounds(input, localization) !== null,
  );
  const [firstInput] = inputs;
  if (firstInput === undefined) {
    return null;
  }
  const { field, context } = firstInput;
  const requiredInputs = inputs.filter(input => kind.fields.includes(input.field));
  const coversReading = context === null && requiredInputs.length === kind.fields.length;
  const bounds = (coversReading ? requiredInputs : [firstInput]).map(input =>
    describeBounds(input, localization),
  );
  const range = formatUpperBound(bounds.join(' / '), field.unit, localization);
  return coversReading
    ? range
    : localization.t('readings:target.named', {
        name: formatThresholdsName(field, context, localization),
        range,
      });
}
