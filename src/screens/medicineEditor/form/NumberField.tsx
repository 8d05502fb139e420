import get from 'lodash/get';
import type { ReactNode } from 'react';

import { isStoredNumber, type NumberInput } from '../../../features/medicines/editor/editorValues';
import { formatExactAmount, formatUnitName } from '../../../features/medicines/formatDose';
import { useLocalization } from '../../../shared/i18n/localization';
import { TextField, type TextFieldProps } from '../../../shared/ui/fields/TextField';
import { useEditorForm } from './editorForm';
import { useFieldFocus } from './EditorPage';

interface NumberFieldProps extends Pick<
  TextFieldProps,
  'label' | 'accessibilityLabel' | 'autoFocus' | 'hint' | 'placeholder' | 'suffix' | 'style'
> {
  /** A path in the form's values, such as `steps.0.duration`. */
  field: string;
  /** The field that the keyboard's Next key moves to. Without it, the key is Done. */
  nextField?: string;
  isInteger?: boolean;
}

export function NumberField({
  field,
  nextField,
  isInteger = false,
  ...textFieldProps
}: NumberFieldProps): ReactNode {
  const { values, errors, changeText } = useEditorForm();
  const { registerInput, focusInput } = useFieldFocus();
  const localization = useLocalization();
  const value = get(values, field) as NumberInput;

  return (
    <TextField
      {...textFieldProps}
      ref={input => registerInput(field, input)}
      value={isStoredNumber(value) ? formatExactAmount(value, localization) : value}
      onChangeText={text => changeText(field, text)}
      error={errors[field]}
      inputMode={isInteger ? 'numeric' : 'decimal'}
      enterKeyHint={nextField ? 'next' : 'done'}
      submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextField ? () => focusInput(nextField) : undefined}
    />
  );
}

/** A `NumberField` that shows the medicine's unit. */
export function AmountField(props: Omit<NumberFieldProps, 'suffix' | 'isInteger'>): ReactNode {
  const { values } = useEditorForm();
  const localization = useLocalization();
  return <NumberField {...props} suffix={formatUnitName(values.doseUnit, localization)} />;
}
