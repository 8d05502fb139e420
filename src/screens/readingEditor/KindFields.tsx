import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadingContext } from '../../features/readings/reading';
import { ChoiceChips } from '../../shared/ui/choices/ChoiceChips';
import { Field } from '../../shared/ui/fields/Field';
import { useContextOptions } from '../../widgets/readings/choiceOptions';
import { BloodPressureFields } from './BloodPressureFields';
import { SleepFields } from './SleepFields';
import type { ReadingForm } from './useReadingForm';
import { ValueField } from './ValueField';

interface KindFieldsProps {
  form: ReadingForm;
  autoFocus: boolean;
}

export function KindFields({ form, autoFocus }: KindFieldsProps): ReactNode {
  const { t } = useTranslation('readings');
  const contextOptions = useContextOptions();
  const { kind } = form;

  if (kind.type === 'bp') {
    return <BloodPressureFields form={form} autoFocus={autoFocus} />;
  }
  if (kind.type === 'sleep') {
    return <SleepFields form={form} />;
  }
  return (
    <>
      {kind.fields.map(field => (
        <ValueField
          key={field.column}
          form={form}
          field={field}
          autoFocus={autoFocus}
          hint={kind.type === 'symptom' ? t('editor.symptomHint') : undefined}
          error={form.errors[field.column]}
        />
      ))}
      {kind.contexts.length > 0 && (
        <Field label={t('contextLabel')}>
          <ChoiceChips<ReadingContext | null>
            columnCount={2}
            label={t('contextLabel')}
            options={contextOptions}
            value={form.values.context}
            onChange={context => form.changeValues({ context })}
          />
        </Field>
      )}
    </>
  );
}
