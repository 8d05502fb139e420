import type { TypedField } from './readingFormValues';

const PRESSURE_PAIR_PATTERN = /^\s*(\d+)\s*\/\s*(\d+)\s*$/;

/** Returns the field texts that `text` stands for. "120/80", pasted or typed, fills both pressures. */
export function splitTypedText(
  field: TypedField,
  text: string,
): Partial<Record<TypedField, string>> {
  const [, systolic, diastolic] = PRESSURE_PAIR_PATTERN.exec(text) ?? [];
  if (field === 'systolic' && systolic && diastolic) {
    return { systolic, diastolic };
  }
  // The focus moves on after a complete number, so a separator typed next arrives in these fields.
  const canStartWithSeparator = field === 'diastolic' || field === 'pulse';
  return { [field]: canStartWithSeparator ? text.replace(/^[\s/]+/, '') : text };
}
