import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../shared/i18n/FormatterContext';
import { Chip } from '../../../shared/ui/choices/Chip';
import { ChipGrid } from '../../../shared/ui/choices/ChipGrid';
import { Field } from '../../../shared/ui/fields/Field';
import { useEditorForm } from '../form/EditorFormContext';
import { ErrorAnchor } from '../form/ErrorAnchor';

export function WeekdaysField(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, errors, changeValues } = useEditorForm();
  const { orderedWeekdays, formatWeekday } = useFormatter();

  return (
    <ErrorAnchor error={errors.weekdays}>
      <Field label={t('repeat.weekdaysLabel')} error={errors.weekdays}>
        <ChipGrid role="group" label={t('repeat.weekdaysLabel')} columnCount={7}>
          {orderedWeekdays.map(weekday => (
            <Chip
              key={weekday}
              role="checkbox"
              isInGrid
              label={formatWeekday(weekday, 'short')}
              accessibilityLabel={formatWeekday(weekday, 'long')}
              isSelected={values.weekdays.includes(weekday)}
              onPress={() => changeValues({ weekdays: sortBy(xor(values.weekdays, [weekday])) })}
            />
          ))}
        </ChipGrid>
      </Field>
    </ErrorAnchor>
  );
}
