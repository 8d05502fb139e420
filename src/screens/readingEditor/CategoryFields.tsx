import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listTypedFields } from '../../features/readings/form/readingFormValues';
import { ChoiceChips } from '../../shared/ui/choices/ChoiceChips';
import { Field } from '../../shared/ui/fields/Field';
import { useSugarContextOptions } from '../../widgets/readings/useSugarContextOptions';
import { BloodPressureFields } from './BloodPressureFields';
import { SleepFields } from './SleepFields';
import type { ReadingForm } from './useReadingForm';
import { ValueField } from './ValueField';

interface CategoryFieldsProps {
  form: ReadingForm;
  autoFocus: boolean;
}

export function CategoryFields({ form, autoFocus }: CategoryFieldsProps): ReactNode {
  const { t } = useTranslation('readings');
  const sugarContextOptions = useSugarContextOptions();
  const { category } = form.values;

  if (category === 'bp') {
    return <BloodPressureFields form={form} autoFocus={autoFocus} />;
  }
  if (category === 'sleep') {
    return <SleepFields form={form} />;
  }
  return (
    <>
      {listTypedFields(category).map(field => (
        <ValueField
          key={field}
          form={form}
          field={field}
          autoFocus={autoFocus}
          error={form.errors[field]}
        />
      ))}
      {category === 'sugar' && (
        <Field label={t('sugarContextLabel')}>
          <ChoiceChips
            columnCount={2}
            label={t('sugarContextLabel')}
            options={sugarContextOptions}
            value={form.values.sugarContext}
            onChange={sugarContext => form.changeValues({ sugarContext })}
          />
        </Field>
      )}
    </>
  );
}
