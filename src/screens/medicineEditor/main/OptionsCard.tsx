import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasDoseTimes } from '../../../features/medicines/editor/editorValues';
import { Card } from '../../../shared/ui/cards/Card';
import { SwitchRow } from '../../../shared/ui/rows/SwitchRow';
import { ReminderStyleRow } from '../../../widgets/reminders/ReminderStyleRow';
import { useEditorForm } from '../form/editorForm';
import { SectionRow } from './SectionRow';

export function OptionsCard(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { saved, values, changeValues } = useEditorForm();
  const hasTimeAmounts = values.amountKind === 'byTime';
  const offersTimeAmounts =
    values.amountKind === 'fixed' && hasDoseTimes(values) && values.doseTimes.length > 1;

  return (
    <Card variant="list">
      {(hasTimeAmounts || offersTimeAmounts) && (
        <SectionRow section="byTime" value={t(hasTimeAmounts ? 'doseVaries' : 'byTime.same')} />
      )}
      <SectionRow
        section="supply"
        value={t(values.isSupplyTracked ? 'supply.tracked' : 'supply.notTracked')}
      />
      {hasDoseTimes(values) && (
        <ReminderStyleRow
          value={values.reminderStyle}
          onChange={reminderStyle => changeValues({ reminderStyle })}
        />
      )}
      {(saved === null || saved.editScope === 'medicine') && (
        <SwitchRow
          icon={CirclePlay}
          title={t('active')}
          description={t(values.isActive ? 'activeDescription' : 'pausedDescription')}
          value={values.isActive}
          onChange={isActive => changeValues({ isActive })}
        />
      )}
    </Card>
  );
}
