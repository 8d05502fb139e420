import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectAmountKind } from '../../../features/medicines/editor/editorChanges';
import { useFormatter } from '../../../shared/i18n/localization';
import { Card } from '../../../shared/ui/cards/Card';
import { SwitchRow } from '../../../shared/ui/rows/SwitchRow';
import { useEditorForm } from '../form/editorForm';
import { SECTION_ICONS } from '../form/editorSections';
import { UpcomingDoses } from '../preview/UpcomingDoses';
import { AmountGrid } from './AmountGrid';
import { SectionPage } from './SectionPage';

export function TimeAmountsPage(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, changeValues } = useEditorForm();
  const { formatTime } = useFormatter();
  const hasTimeAmounts = values.amountKind === 'byTime';
  const fields = values.doseTimes.map(({ localTime }, index) => ({
    field: `doseTimes.${index}.doseAmount`,
    label: formatTime(localTime),
  }));

  return (
    <SectionPage section="byTime">
      <Card variant="list">
        <SwitchRow
          icon={SECTION_ICONS.byTime}
          title={t('byTime.switch')}
          description={t('byTime.description')}
          value={hasTimeAmounts}
          onChange={isOn => changeValues(selectAmountKind(values, isOn ? 'byTime' : 'fixed'))}
        />
      </Card>
      {hasTimeAmounts && (
        <Card>
          <AmountGrid fields={fields} />
        </Card>
      )}
      <UpcomingDoses initialDayCount={3} />
    </SectionPage>
  );
}
