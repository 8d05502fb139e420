import Info from 'lucide-react-native/icons/info';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isCountedUnit } from '../../../features/medicines/dose';
import { hasDoseTimes, needsSupplyCount } from '../../../features/medicines/editor/editorValues';
import { formatUnitName } from '../../../features/medicines/formatDose';
import {
  describeSupplyUsage,
  formatSupplyUnitName,
  getOwnSupplyUnit,
  getSupplyUnit,
  needsAmountPerSupplyUnit,
} from '../../../features/medicines/supply/supplyUnits';
import { useLocalization } from '../../../shared/i18n/localization';
import { Card } from '../../../shared/ui/cards/Card';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { SwitchRow } from '../../../shared/ui/rows/SwitchRow';
import { useEditorForm } from '../form/editorForm';
import { SECTION_ICONS } from '../form/editorSections';
import { NumberField } from '../form/NumberField';
import { SectionPage } from './SectionPage';
import { SupplyCountRow } from './SupplyCountRow';

export function SupplyPage(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { saved, values, draft, changeValues } = useEditorForm();
  const localization = useLocalization();
  const { doseUnit, isSupplyTracked } = values;
  const hasOwnUnit = needsAmountPerSupplyUnit(values);
  const needsCount = needsSupplyCount(values, saved);
  const leadDaysField = hasDoseTimes(values) ? 'refillLeadDays' : undefined;

  return (
    <SectionPage section="supply">
      <Card variant="list">
        <SwitchRow
          icon={SECTION_ICONS.supply}
          title={t('supply.switch')}
          description={t('supply.description')}
          value={isSupplyTracked}
          onChange={isOn => changeValues({ isSupplyTracked: isOn })}
        />
        {isSupplyTracked && isCountedUnit(doseUnit) && (
          <SwitchRow
            icon={Package}
            title={t('supply.packages')}
            description={t('supply.packagesDescription')}
            value={values.isCountedInPackages}
            onChange={isCountedInPackages => changeValues({ isCountedInPackages })}
          />
        )}
        {isSupplyTracked && saved && !needsCount && <SupplyCountRow medicineId={saved.id} />}
      </Card>
      {isSupplyTracked && saved?.supply && needsCount && (
        <Notice tone="warning" icon={Info} message={t('supply.countedItemChanged')} />
      )}
      {isSupplyTracked && (
        <Card>
          {needsCount && (
            <NumberField
              field="remainingUnits"
              nextField={hasOwnUnit ? 'amountPerSupplyUnit' : leadDaysField}
              label={t('supply.remainingUnits')}
              suffix={formatSupplyUnitName(getSupplyUnit(values), localization)}
            />
          )}
          {hasOwnUnit && (
            <NumberField
              field="amountPerSupplyUnit"
              nextField={leadDaysField}
              label={t(`supply.amountPerItem.${getOwnSupplyUnit(values)}`)}
              hint={(draft && describeSupplyUsage(draft, localization)) ?? undefined}
              suffix={formatUnitName(doseUnit, localization)}
            />
          )}
          {leadDaysField && (
            <NumberField
              field={leadDaysField}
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
