import type { ReactNode, RefObject } from 'react';
import { type TextInput } from 'react-native';

import { FIELD_DEFINITIONS, isOptionalField } from '../../features/readings/categories';
import { isCompleteNumber } from '../../features/readings/form/parseFieldText';
import type { TypedField } from '../../features/readings/form/readingFormValues';
import { splitTypedText } from '../../features/readings/form/splitTypedText';
import { useReadingLocalization } from '../../features/readings/useReadingLocalization';
import { TextField, type TextFieldProps } from '../../shared/ui/fields/TextField';
import type { ReadingForm } from './useReadingForm';

interface ValueFieldProps extends Pick<
  TextFieldProps,
  'ref' | 'autoFocus' | 'error' | 'isInvalid' | 'style'
> {
  form: ReadingForm;
  field: TypedField;
  /** Receives the focus on Next, and as soon as the number is complete. */
  nextInputRef?: RefObject<TextInput | null>;
}

export function ValueField({
  form,
  field,
  nextInputRef,
  ...textFieldProps
}: ValueFieldProps): ReactNode {
  const { t, units } = useReadingLocalization();
  const { isInteger, getUnit } = FIELD_DEFINITIONS[field];
  const name = t(`readings:field.${field}`);
  const unit = t(`readings:unit.${getUnit(units)}`);
  const appearance: Pick<TextFieldProps, 'label' | 'suffix' | 'variant'> = isOptionalField(
    form.values.category,
    field,
  )
    ? { label: t('readings:editor.optionalField', { field: name }), suffix: unit }
    : { label: t('readings:editor.fieldWithUnit', { field: name, unit }), variant: 'large' };

  function handleChangeText(text: string): void {
    form.changeValues(splitTypedText(field, text));
    if (isCompleteNumber(field, text)) {
      nextInputRef?.current?.focus();
    }
  }

  return (
    <TextField
      {...appearance}
      {...textFieldProps}
      value={form.values[field]}
      inputMode={isInteger ? 'numeric' : 'decimal'}
      enterKeyHint={nextInputRef ? 'next' : 'done'}
      submitBehavior={nextInputRef ? 'submit' : 'blurAndSubmit'}
      onChangeText={handleChangeText}
      onSubmitEditing={() => nextInputRef?.current?.focus()}
      onBlur={() => form.markTouched(field)}
    />
  );
}
