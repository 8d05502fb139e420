import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Lock from 'lucide-react-native/icons/lock';
import Pill from 'lucide-react-native/icons/pill';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { useDose } from '../../features/doses/useDose';
import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { addDays } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import { DividedList } from '../../shared/ui/cards/DividedList';
import { ListRow } from '../../shared/ui/rows/ListRow';
import { BottomSheet } from '../../shared/ui/sheets/BottomSheet';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';
import { Text } from '../../shared/ui/text/Text';
import { ChangedDoseNotice } from './ChangedDoseNotice';
import { DoseSheetHeader } from './DoseSheetHeader';
import { DoseStatusChip } from './DoseStatusChip';
import { DoseStatusControl } from './DoseStatusControl';
import { TakenTimeRows } from './TakenTimeRows';
import { useDeleteDose } from './useDeleteDose';

interface DoseSheetProps {
  /** `null` closes the sheet. It reads the dose itself, so it stays open when a filter drops it. */
  doseEventId: string | null;
  onClose: () => void;
  /** A logged dose can always be deleted. */
  canDeleteScheduledDose?: boolean;
}

export function DoseSheet({
  doseEventId,
  onClose,
  canDeleteScheduledDose = false,
}: DoseSheetProps): ReactNode {
  const { t, formatter } = useLocalization();
  const navigation = useRootNavigation();
  const today = useToday();
  const dose = useDose(doseEventId);
  const deleteDose = useDeleteDose();
  const [doseIdToDelete, setDoseIdToDelete] = useState<string | null>(null);

  if (dose === null) {
    return null;
  }
  const { id, actedAt, isChangeable, isMedicineDeleted, medicineId, status } = dose;
  const isScheduled = dose.kind === 'scheduled';
  const lastChangeableDay = formatter.formatInlineRelativeDate(addDays(dose.localDate, 1), today);

  function openScreen(routeName: 'MedicineEditor' | 'LogDose'): void {
    onClose();
    navigation.navigate(routeName, { medicineId });
  }

  function handleDelete(): Promise<void> {
    onClose();
    return deleteDose(id);
  }

  return (
    <>
      <BottomSheet isOpen onClose={onClose} title={dose.medicineName} isTitleHidden>
        <DoseSheetHeader dose={dose} />
        {dose.changedDose && <ChangedDoseNotice changedDose={dose.changedDose} />}
        {isScheduled && isChangeable && <DoseStatusControl dose={dose} />}
        <DividedList>
          {!isChangeable && (
            <ListRow
              icon={Lock}
              title={t('doses:sheet.status')}
              trailing={<DoseStatusChip status={status} />}
            />
          )}
          {status === 'taken' && actedAt !== null && (
            <TakenTimeRows dose={dose} actedAt={actedAt} />
          )}
          {!isChangeable && status !== 'taken' && !isMedicineDeleted && (
            <ListRow
              icon={CirclePlus}
              title={t('doses:sheet.logLateDose')}
              onPress={() => openScreen('LogDose')}
            />
          )}
          {!isMedicineDeleted && (
            <ListRow
              icon={Pill}
              title={t('doses:sheet.openMedicine')}
              onPress={() => openScreen('MedicineEditor')}
            />
          )}
          {(canDeleteScheduledDose || !isScheduled) && (
            <ListRow
              icon={Trash}
              title={t('doses:sheet.delete')}
              isDanger
              onPress={() => setDoseIdToDelete(id)}
            />
          )}
        </DividedList>
        {isScheduled && (
          <Text variant="detail" color="textSecondary" isCentered>
            {isChangeable
              ? t('doses:sheet.changeWindow', { day: lastChangeableDay })
              : t('errors:refusal.doseNoLongerChangeable')}
          </Text>
        )}
        <Button label={t('common:done')} onPress={onClose} />
      </BottomSheet>
      <ConfirmSheet
        isOpen={doseIdToDelete === id}
        onClose={() => setDoseIdToDelete(null)}
        title={t('doses:deleteConfirmation.title')}
        message={t('doses:deleteConfirmation.message', { name: dose.medicineName })}
        actions={[{ label: t('common:delete'), variant: 'danger', onPress: handleDelete }]}
      />
    </>
  );
}
