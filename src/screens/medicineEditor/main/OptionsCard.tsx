import CirclePlay from 'lucide-react-native/icons/circle-play';
import { Card } from '../../../shared/ui/cards/Card';
import type { ReactNode } from 'react';
import { ReminderStyleRow } from '../../../widgets/reminders/ReminderStyleRow';
import { SectionRow } from './SectionRow';
import { SwitchRow } from '../../../shared/ui/rows/SwitchRow';
import { hasDoseTimes } from '../../../features/medicines/editor/editorValues';
import { useEditorForm } from '../form/editorForm';
import { useTranslation } from 'react-i18next';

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
      {hasDoseTimes(values) && (<ReminderStyleRow value={values.reminderStyle} onChange={reminderStyle => changeValues({ reminderStyle })} />)}
      {!saved?.isVersionPlanned && (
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
