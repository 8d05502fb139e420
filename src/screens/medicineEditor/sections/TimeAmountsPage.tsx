import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setHasTimeAmounts } from '../../../features/medicines/editor/editorChanges';
import { useFormatter } from '../../../shared/i18n/FormatterContext';
import { Card } from '../../../shared/ui/cards/Card';
import { SwitchRow } from '../../../shared/ui/rows/SwitchRow';
import { useEditorForm } from '../form/EditorFormContext';
import { SECTION_ICONS } from '../form/editorSections';
import { ComingDoses } from '../preview/ComingDoses';
import { AmountGrid } from './AmountGrid';
import { SectionPage } from './SectionPage';

export function TimeAmountsPage(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, changeValues } = useEditorForm();
  const { formatTime } = useFormatter();
  const fields = values.doseTimes.map(({ localTime }, index) => ({
    field: `doseTimes.${index}.doseAmount`,
    label: formatTime(localTime),
  }));

  return (
    <SectionPage section="timeAmounts">
      <Card variant="list">
        <SwitchRow
          icon={SECTION_ICONS.timeAmounts}
          title={t('timeAmounts.switch')}
          description={t('timeAmounts.description')}
          value={values.hasTimeAmounts}
          onChange={isOn => changeValues(setHasTimeAmounts(values, isOn))}
        />
      </Card>
      {values.hasTimeAmounts && (
        <Card>
          <AmountGrid fields={fields} />
        </Card>
      )}
      <ComingDoses initialDayCount={3} />
    </SectionPage>
  );
}
