import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { hasCompletedNumber, splitPressureText } from '../../features/readings/form/pressureInput';
import { formatLabel } from '../../features/readings/kinds/label';
import { listFields, type ReadingField } from '../../features/readings/kinds/readingKind';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { FieldError } from '../../shared/ui/fields/FieldError';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import type { ReadingForm } from './useReadingForm';
import { ValueField } from './ValueField';

interface BloodPressureFieldsProps {
  form: ReadingForm;
  autoFocus: boolean;
}

export function BloodPressureFields({ form, autoFocus }: BloodPressureFieldsProps): ReactNode {
  const localization = useLocalization();
  const inputRefs = {
    value1: useRef<TextInput>(null),
    value2: useRef<TextInput>(null),
    value3: useRef<TextInput>(null),
  };
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const { kind, values, errors } = form;
  const fields = listFields(kind);

  function renderField(field: ReadingField): ReactNode {
    const { column } = field;
    const isSystolic = column === 'value1';
    const isPressure = kind.fields.includes(field);
    const nextColumn = fields[fields.indexOf(field) + 1]?.column;
    const focusNextField = nextColumn && ((): void => inputRefs[nextColumn].current?.focus());

    function handleChangeText(text: string): void {
      form.changeValues(splitPressureText(column, text));
      const isNextFieldEmpty = nextColumn !== undefined && values[nextColumn] === '';
      if (isNextFieldEmpty && hasCompletedNumber(field, values[column], text)) {
        focusNextField?.();
      }
    }

    return (
      <ValueField
        key={column}
        ref={inputRefs[column]}
        form={form}
        field={field}
        style={isPressure && !isTextLarge && styles.column}
        autoFocus={autoFocus && isSystolic}
        isInvalid={column in errors || (isSystolic && 'pressures' in errors)}
        // With `isPressure`, the error is rendered at full width below both fields.
        error={isPressure ? undefined : errors[column]}
        onChangeText={handleChangeText}
        onNext={focusNextField}
      />
    );
  }

  return (
    <>
      <View style={[styles.pressures, !isTextLarge && styles.row]}>
        {kind.fields.map(renderField)}
      </View>
      {kind.fields.map(({ column, name }) => (
        <FieldError
          key={column}
          message={
            errors[column] &&
            localization.t('readings:error.inField', {
              field: formatLabel(name, localization),
              message: errors[column],
            })
          }
        />
      ))}
      <FieldError message={errors.pressures} />
      {kind.optionalFields.map(renderField)}
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  pressures: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1 },
}));
