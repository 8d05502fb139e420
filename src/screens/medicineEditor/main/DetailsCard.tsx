import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DOSE_UNITS } from '../../../features/medicines/dose';
import { isSameName } from '../../../features/medicines/medicineNames';
import { Card } from '../../../shared/ui/cards/Card';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { SelectField } from '../../../shared/ui/fields/SelectField';
import { FormGrid } from '../../../widgets/medicines/appearance/FormGrid';
import { useEditorForm } from '../form/EditorFormContext';
import { FieldGrid } from '../form/FieldGrid';
import { DoseField } from './DoseField';
import { NameRow } from './NameRow';

export function DetailsCard(): ReactNode {
  const { t } = useTranslation(['medicineEditor', 'units']);
  const { values, changeValues, otherMedicineNames } = useEditorForm();
  const duplicateName = otherMedicineNames.find(name => isSameName(name, values.name));

  return (
    <Card>
      <NameRow />
      {duplicateName !== undefined && (
        <Notice tone="warning" icon={Info} message={t('duplicateName', { name: duplicateName })} />
      )}
      <FormGrid value={values.form} onChange={form => changeValues({ form })} />
      <FieldGrid>
        <DoseField />
        <SelectField
          label={t('unit')}
          options={DOSE_UNITS.map(unit => ({ value: unit, label: t(`units:unitName.${unit}`) }))}
          value={values.doseUnit}
          onChange={doseUnit => changeValues({ doseUnit })}
        />
      </FieldGrid>
    </Card>
  );
}
