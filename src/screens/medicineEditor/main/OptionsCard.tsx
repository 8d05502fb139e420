import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { allowsTimeAmounts } from '../../../features/medicines/editor/editorValues';
import { formatDose } from '../../../features/medicines/formatDose';
import { useLocalization } from '../../../shared/i18n/localization';
import { Card } from '../../../shared/ui/cards/Card';
import { SwitchRow } from '../../../shared/ui/rows/SwitchRow';
import { useEditorForm } from '../form/EditorFormContext';
import { SectionRow } from './SectionRow';

export function OptionsCard(): ReactNode {
  const { t } = useTranslation(['medicineEditor', 'medicines']);
  const { values, draft, changeValues } = useEditorForm();
  const localization = useLocalization();
  const offersTimeAmounts =
    allowsTimeAmounts(values) && (values.doseTimes.length > 1 || values.hasTimeAmounts);

  function describeSupply(): string {
    if (!draft?.amountPerSupplyUnit) {
      return t(values.isSupplyTracked ? 'supply.tracked' : 'supply.notTracked');
    }
    return t('medicines:supplyUsage', {
      dose: formatDose(
        { doseAmount: draft.amountPerSupplyUnit, doseUnit: draft.doseUnit },
        localization,
      ),
      amount: localization.formatter.formatNumber(1),
    });
  }

  return (
    <Card variant="list">
      {offersTimeAmounts && (
        <SectionRow
          section="timeAmounts"
          value={t(values.hasTimeAmounts ? 'doseVaries' : 'timeAmounts.same')}
        />
      )}
      <SectionRow section="supply" value={describeSupply()} />
      <SwitchRow
        icon={Bell}
        title={t('active')}
        description={t(values.isActive ? 'activeDescription' : 'pausedDescription')}
        value={values.isActive}
        onChange={isActive => changeValues({ isActive })}
      />
    </Card>
  );
}
