import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setIsSupplyTracked } from '../../../features/medicines/editor/editorChanges';
import { hasDoseTimes } from '../../../features/medicines/editor/editorValues';
import { formatDose } from '../../../features/medicines/formatDose';
import { getLargestDose } from '../../../features/medicines/schedule/doseRange';
import { useLocalization } from '../../../shared/i18n/localization';
import { Card } from '../../../shared/ui/cards/Card';
import { SwitchRow } from '../../../shared/ui/rows/SwitchRow';
import { useEditorForm } from '../form/EditorFormContext';
import { SECTION_ICONS } from '../form/editorSections';
import { NumberField } from '../form/NumberField';
import { SectionPage } from './SectionPage';
import { SupplyCountRow } from './SupplyCountRow';

export function SupplyPage(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { saved, values, draft, changeValues } = useEditorForm();
  const localization = useLocalization();
  const hasRunOutDate = hasDoseTimes(values);
  const unitsPerDoseLabel = draft
    ? t('supply.unitsPerAmount', { dose: formatDose(getLargestDose(draft), localization) })
    : t('supply.unitsPerDose');

  return (
    <SectionPage section="supply">
      <Card variant="list">
        <SwitchRow
          icon={SECTION_ICONS.supply}
          title={t('supply.switch')}
          description={t('supply.description')}
          value={values.isSupplyTracked}
          onChange={isOn => changeValues(setIsSupplyTracked(values, isOn))}
        />
        {values.isSupplyTracked && saved?.supply && <SupplyCountRow medicineId={saved.id} />}
      </Card>
      {values.isSupplyTracked && (
        <Card>
          {!saved?.supply && (
            <NumberField
              field="remainingUnits"
              nextField="unitsPerDose"
              label={t('supply.remainingUnits')}
              hint={t('supply.remainingUnitsHint')}
            />
          )}
          <NumberField
            field="unitsPerDose"
            nextField={hasRunOutDate ? 'refillLeadDays' : undefined}
            label={unitsPerDoseLabel}
            hint={t('supply.unitsPerDoseHint')}
          />
          {hasRunOutDate && (
            <NumberField
              field="refillLeadDays"
              label={t('supply.refillLeadDays')}
              hint={t('supply.refillLeadDaysHint')}
              suffix={t('days')}
              isInteger
            />
          )}
        </Card>
      )}
    </SectionPage>
  );
}
