import type { ReactNode } from 'react';

import { formatNameWithUnit } from '../../features/readings/formatReading';
import { formatLabel } from '../../features/readings/kinds/label';
import type { ReadingField } from '../../features/readings/kinds/readingKind';
import { isTypedAsInteger } from '../../features/readings/readingSchema';
import { useLocalization } from '../../shared/i18n/localization';
import { TextField, type TextFieldProps } from '../../shared/ui/fields/TextField';
import type { ReadingForm } from './useReadingForm';

interface ValueFieldProps extends Pick<
  TextFieldProps,
  'ref' | 'autoFocus' | 'hint' | 'error' | 'isInvalid' | 'style' | 'onChangeText'
> {
  form: ReadingForm;
  field: ReadingField;
  /** Replaces the keyboard's Done by Next. */
  onNext?: () => void;
}

export function ValueField({ form, field, onNext, ...textFieldProps }: ValueFieldProps): ReactNode {
  const localization = useLocalization();
  const { column, name, unit } = field;
  const appearance: Pick<TextFieldProps, 'label' | 'suffix' | 'variant'> =
    form.kind.optionalFields.includes(field)
      ? {
          label: localization.t('readings:editor.optionalField', {
            field: formatLabel(name, localization),
          }),
          suffix: formatLabel(unit.label, localization),
        }
      : { label: formatNameWithUnit(name, unit, localization), variant: 'large' };

  return (
    <TextField
      {...appearance}
      value={form.values[column]}
      inputMode={isTypedAsInteger(field) ? 'numeric' : 'decimal'}
      enterKeyHint={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onChangeText={text => form.changeValues({ [column]: text })}
      onSubmitEditing={onNext}
      onBlur={() => form.markTouched(column)}
      {...textFieldProps}
    />
  );
}
