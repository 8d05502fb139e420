import type { ReactNode } from 'react';

import { formatDayAndTime } from '../../features/doses/describeDose';
import type { NotDueMedicine } from '../../features/doses/today/notDueMedicines';
import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { useToday } from '../../shared/time/useClock';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { MedicineName } from '../../widgets/medicines/MedicineName';
import { MedicineShape } from '../../widgets/medicines/MedicineShape';

export function NotDueRow({ medicine, strength, reason }: NotDueMedicine): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const navigation = useRootNavigation();
  const today = useToday();

  function describeReason(): string {
    switch (reason.kind) {
      case 'paused':
        return t('today:notDue.paused');
      case 'resumes':
      case 'starts':
        return t(`today:notDue.${reason.kind}`, {
          day: formatter.formatInlineRelativeDate(reason.localDate, today),
        });
      case 'nextDose':
        return t('today:nextDose.onDay', formatDayAndTime(reason, today, localization));
    }
  }

  return (
    <ItemRow
      leading={<MedicineShape appearance={medicine} />}
      title={<MedicineName name={medicine.name} strength={strength} />}
      subtitle={describeReason()}
      onPress={() => navigation.navigate('MedicineEditor', { medicineId: medicine.id })}
    />
  );
}
