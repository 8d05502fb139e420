import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DOSE_UNITS } from '../../../features/medicines/dose';
import { MEDICINE_FORMS } from '../../../features/medicines/medicine';
import { isSameName } from '../../../features/medicines/medicineNames';
import { Card } from '../../../shared/ui/cards/Card';
import { ChoiceChips } from '../../../shared/ui/choices/ChoiceChips';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { SelectField } from '../../../shared/ui/fields/SelectField';
import { MEDICINE_FORM_ICONS } from '../../../widgets/medicines/medicineFormIcons';
import { useEditorForm } from '../form/EditorFormContext';
import { FieldGrid } from '../form/FieldGrid';
import { DoseField } from './DoseField';
import { NameRow } from './NameRow';

export function DetailsCard(): ReactNode {
  const { t } = useTranslation(['medicineEditor', 'medicines']);
  const { values, changeValues, otherMedicineNames } = useEditorForm();
  const duplicateName = otherMedicineNames.find(name => isSameName(name, values.name));

  return (
    <Card>
      <NameRow />
      {duplicateName !== undefined && (
        <Notice tone="warning" icon={Info} message={t('duplicateName', { name: duplicateName })} />
      )}
      <ChoiceChips
        label={t('form')}
        options={MEDICINE_FORMS.map(form => ({
          value: form,
          label: t(`medicines:form.${form}`),
          icon: MEDICINE_FORM_ICONS[form],
        }))}
        value={values.form}
        onChange={form => changeValues({ form })}
      />
      <FieldGrid>
        <DoseField />
        <SelectField
          label={t('unit')}
          options={DOSE_UNITS.map(unit => ({ value: unit, label: t(`unitName.${unit}`) }))}
          value={values.doseUnit}
          onChange={doseUnit => changeValues({ doseUnit })}
        />
      </FieldGrid>
    </Card>
  );
}
