import compact from 'lodash/compact';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';

import type { AsNeededUsage } from '../../features/doses/recording/asNeededUsage';
import { formatDose } from '../../features/medicines/formatDose';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { getLargestDose } from '../../features/medicines/schedule/doseRange';
import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { useToday } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { MedicineShape } from '../../widgets/medicines/MedicineShape';
import type { DoseActions } from './useDoseActions';

interface AsNeededRowProps {
  usage: AsNeededUsage;
  onLog: DoseActions['logAsNeededDose'];
}

/** The button logs the usual dose now. The row opens the form, for another time or amount. */
export const AsNeededRow = memo(function AsNeededRow({
  usage: { medicine, doseCount, maxDoseCount, lastTaken },
  onLog,
}: AsNeededRowProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const navigation = useRootNavigation();
  const today = useToday();
  const doseText = formatDose(getLargestDose(getVersionOnDate(medicine, today)), localization);
  const noteLines = compact([
    maxDoseCount === null
      ? t('today:asNeeded.count', { count: doseCount })
      : t('today:asNeeded.countOfMaximum', { doseCount, maxDoseCount }),
    lastTaken &&
      t('today:asNeeded.lastTaken', {
        day: formatter.formatInlineRelativeDate(lastTaken.localDate, today),
        time: formatter.formatTime(lastTaken.localTime),
      }),
    medicine.notes,
  ]);

  return (
    <ItemRow
      leading={<MedicineShape appearance={medicine} />}
      title={medicine.name}
      subtitle={doseText}
      note={noteLines.join('\n')}
      onPress={() => navigation.navigate('LogDose', { medicineId: medicine.id })}
      footer={
        <Button
          variant="tinted"
          isCompact
          icon={Plus}
          label={t('today:asNeeded.log')}
          accessibilityLabel={t('today:asNeeded.logLabel', { name: medicine.name, dose: doseText })}
          onPress={() => onLog(medicine)}
        />
      }
    />
  );
});
