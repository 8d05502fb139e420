import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput } from 'react-native';

import { FieldError } from '../../shared/ui/fields/FieldError';
import { WrappingRow } from '../../shared/ui/layout/WrappingRow';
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
  const { errors } = form;

  return (
    <>
      <WrappingRow>
        <ValueField
          form={form}
          field="systolic"
          autoFocus={autoFocus}
          nextInputRef={diastolicRef}
          isInvalid={Boolean(errors.systolic ?? errors.pressures)}
        />
        <ValueField
          form={form}
          field="diastolic"
          ref={diastolicRef}
          nextInputRef={pulseRef}
          isInvalid={Boolean(errors.diastolic)}
        />
      </WrappingRow>
      {/* A message inside a half-width field would make the two fields stack. */}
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
