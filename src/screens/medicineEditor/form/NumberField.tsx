import get from 'lodash/get';
import type { ReactNode } from 'react';

import { isStoredNumber, type NumberInput } from '../../../features/medicines/editor/editorValues';
import { formatExactAmount } from '../../../features/medicines/formatDose';
import { useLocalization } from '../../../shared/i18n/localization';
import { TextField, type TextFieldProps } from '../../../shared/ui/fields/TextField';
import { DoseAmountField, type DoseAmountFieldProps } from '../../../widgets/doses/DoseAmountField';
import { useEditorForm } from './editorForm';
import { useFieldFocus } from './EditorPage';

interface AmountFieldProps extends Pick<
  TextFieldProps,
  'label' | 'accessibilityLabel' | 'autoFocus' | 'hint' | 'placeholder' | 'suffix' | 'style'
> {
  /** A path in the form's values, such as `steps.0.duration`. */
  field: string;
  /** The field that the keyboard's Next key moves to. Without it, the key is Done. */
  nextField?: string;
}

/** Binds a text field to `field` in the editor's form. */
function useFieldProps({
  field,
  nextField,
  ...textFieldProps
}: AmountFieldProps): Omit<DoseAmountFieldProps, 'doseUnit'> {
  const { values, errors, changeText } = useEditorForm();
  const { registerInput, focusInput } = useFieldFocus();
  const localization = useLocalization();
  const value = get(values, field) as NumberInput;

  return {
    ...textFieldProps,
    ref: input => registerInput(field, input),
    value: isStoredNumber(value) ? formatExactAmount(value, localization) : value,
    onChangeText: text => changeText(field, text),
    error: errors[field],
    enterKeyHint: nextField ? 'next' : 'done',
    submitBehavior: nextField ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: nextField ? () => focusInput(nextField) : undefined,
  };
}

interface NumberFieldProps extends AmountFieldProps {
  isInteger?: boolean;
}

export function NumberField({ isInteger = false, ...props }: NumberFieldProps): ReactNode {
  const fieldProps = useFieldProps(props);

  return <TextField {...fieldProps} inputMode={isInteger ? 'numeric' : 'decimal'} />;
}

/** An amount in the medicine's unit, whose name is the default `suffix`. */
export function AmountField(props: AmountFieldProps): ReactNode {
  const { values } = useEditorForm();
  const fieldProps = useFieldProps(props);

  return <DoseAmountField {...fieldProps} doseUnit={values.doseUnit} />;
}
