import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WeekdayChips } from '../../../shared/ui/choices/WeekdayChips';
import { Field } from '../../../shared/ui/fields/Field';
import { useEditorForm } from '../form/editorForm';

export function WeekdaysField(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, errors, changeValues } = useEditorForm();

  return (
    <Field label={t('repeat.weekdaysLabel')} error={errors.weekdays}>
      <WeekdayChips
        label={t('repeat.weekdaysLabel')}
        value={values.weekdays}
        onChange={weekdays => changeValues({ weekdays })}
      />
    </Field>
  );
}
