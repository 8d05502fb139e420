import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import { FieldError } from '../../shared/ui/fields/FieldError';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import type { ReadingForm } from './useReadingForm';
import { ValueField } from './ValueField';

const PRESSURE_FIELDS = ['systolic', 'diastolic'] as const;

interface BloodPressureFieldsProps {
  form: ReadingForm;
  autoFocus: boolean;
}

export function BloodPressureFields({ form, autoFocus }: BloodPressureFieldsProps): ReactNode {
  const { t } = useTranslation('readings');
  const diastolicRef = useRef<TextInput>(null);
  const pulseRef = useRef<TextInput>(null);
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const columnStyle = !isTextLarge && styles.column;
  const { errors } = form;

  return (
    <>
      <View style={[styles.pressures, !isTextLarge && styles.row]}>
        <ValueField
          form={form}
          field="systolic"
          style={columnStyle}
          autoFocus={autoFocus}
          nextInputRef={diastolicRef}
          isInvalid={Boolean(errors.systolic ?? errors.pressures)}
        />
        <ValueField
          form={form}
          field="diastolic"
          style={columnStyle}
          ref={diastolicRef}
          nextInputRef={pulseRef}
          isInvalid={Boolean(errors.diastolic)}
        />
      </View>
      {PRESSURE_FIELDS.map(field => (
        <FieldError
          key={field}
          message={
            errors[field] &&
            t('error.inField', { field: t(`field.${field}`), message: errors[field] })
          }
        />
      ))}
      <FieldError message={errors.pressures} />
      <ValueField form={form} field="pulse" ref={pulseRef} error={errors.pulse} />
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  pressures: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1 },
}));
