import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { applyPostdatedEdits } from '../../commands/medicines/applyPostdatedEdits';
import { useCommand } from '../../commands/useCommand';
import { usePostdatedMedicines } from '../../features/doses/scheduling/usePostdatedMedicines';
import { Notice } from '../../shared/ui/feedback/Notice';

export function PostdatedEditNotice(): ReactNode {
  const { t } = useTranslation('today');
  const medicines = usePostdatedMedicines();
  const applyEdits = useCommand(applyPostdatedEdits);

  if (medicines.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={CalendarClock}
      title={t('postdatedEdit.title')}
      message={t('postdatedEdit.message', { names: medicines.map(({ name }) => name).join(', ') })}
      actions={[{ label: t('postdatedEdit.apply'), onPress: () => applyEdits() }]}
    />
  );
}
