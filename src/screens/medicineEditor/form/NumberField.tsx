import get from 'lodash/get';
import type { ReactNode } from 'react';

import type { NumberInput } from '../../../features/medicines/editor/editorValues';
import { useFormatter } from '../../../shared/i18n/FormatterContext';
import { TextField, type TextFieldProps } from '../../../shared/ui/fields/TextField';
import { useEditorForm } from './EditorFormContext';
import { ErrorAnchor } from './ErrorAnchor';
import { useFieldRegistry } from './fieldRegistry';

export interface NumberFieldProps extends Pick<
  TextFieldProps,
  'label' | 'accessibilityLabel' | 'hint' | 'placeholder' | 'suffix' | 'style'
> {
  /** A path in the form's values, such as `steps.0.dayCount`. */
  field: string;
  /** The field that the keyboard's Next key moves to. Without it, the key is Done. */
  nextField?: string;
  isInteger?: boolean;
}

export function NumberField({
  field,
  nextField,
  isInteger = false,
  style,
  ...textFieldProps
}: NumberFieldProps): ReactNode {
  const { values, errors, changeText } = useEditorForm();
  const { registerInput, focusInput } = useFieldRegistry();
  const { formatNumber } = useFormatter();
  const value = get(values, field) as NumberInput;

  return (
    <ErrorAnchor error={errors[field]} style={style}>
      <TextField
        {...textFieldProps}
        ref={input => registerInput(field, input)}
        value={typeof value === 'number' ? formatNumber(value) : value}
        onChangeText={text => changeText(field, text)}
        error={errors[field]}
        inputMode={isInteger ? 'numeric' : 'decimal'}
        enterKeyHint={nextField ? 'next' : 'done'}
        submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={nextField ? () => focusInput(nextField) : undefined}
      />
    </ErrorAnchor>
  );
}
