import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  changeFormOrStrength,
  listUnitOptions,
  pickUnit,
} from '../../../features/medicines/editor/unitChanges';
import { formatUnitName } from '../../../features/medicines/formatDose';
import { isSameName } from '../../../features/medicines/medicineNames';
import { useLocalization } from '../../../shared/i18n/localization';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { Card } from '../../../shared/ui/cards/Card';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { SelectField } from '../../../shared/ui/fields/SelectField';
import { useIsTextLarge } from '../../../shared/ui/layout/useIsTextLarge';
import { FormGrid } from '../../../widgets/medicines/appearance/FormGrid';
import { useEditorForm } from '../form/editorForm';
import { DoseField } from './DoseField';
import { NameRow } from './NameRow';
import { UnitQuestion } from './UnitQuestion';

export function DetailsCard(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { saved, values, errors, changeValues, otherMedicineNames } = useEditorForm();
  const localization = useLocalization();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const duplicateName = otherMedicineNames.find(name => isSameName(name, values.name));
  // Only `isNewName` warns of a duplicate, since two strengths of one medicine share their name.
  const isNewName = saved === null || !isSameName(saved.name, values.name);

  return (
    <Card>
      <NameRow />
      {isNewName && duplicateName !== undefined && (
        <Notice tone="warning" icon={Info} message={t('duplicateName', { name: duplicateName })} />
      )}
      <FormGrid
        value={values.form}
        onChange={form => changeValues(changeFormOrStrength(values, { form }))}
      />
      <View style={isTextLarge ? styles.stackedFields : styles.inlineFields}>
        <View style={!isTextLarge && styles.dose}>
          <DoseField />
        </View>
        <SelectField
          label={t('unit')}
          options={listUnitOptions(values).map(unit => ({
            value: unit,
            label: formatUnitName(unit, localization),
          }))}
          value={values.doseUnit}
          error={errors.doseUnit}
          style={!isTextLarge && styles.unit}
          onChange={doseUnit => changeValues(pickUnit(values, doseUnit))}
        />
      </View>
      <UnitQuestion />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  stackedFields: { gap: spacing.md },
  inlineFields: { flexDirection: 'row', gap: spacing.sm },
  dose: { flex: 1 },
  // Above `minWidth`, a long unit name takes room from `dose` instead of breaking.
  unit: { minWidth: '49%', maxWidth: '62%' },
}));
