import { useIsFocused } from '@react-navigation/native';
import compact from 'lodash/compact';
import Beaker from 'lucide-react-native/icons/beaker';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Pill from 'lucide-react-native/icons/pill';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { describeChangedDose, formatMedicineNames } from '../../features/doses/describeDose';
import { getTakenDose } from '../../features/doses/doseEvent';
import { useDoseDetails } from '../../features/doses/recording/doseDetails';
import { formatDose } from '../../features/medicines/formatDose';
import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { addDays } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import type { PressHandler } from '../../shared/ui/buttons/Touchable';
import { DividedList } from '../../shared/ui/cards/DividedList';
import { Notice } from '../../shared/ui/feedback/Notice';
import { ListRow } from '../../shared/ui/rows/ListRow';
import { BottomSheet } from '../../shared/ui/sheets/BottomSheet';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';
import { Text } from '../../shared/ui/text/Text';
import { DoseStatusChip } from './DoseStatusChip';
import { DoseStatusControl } from './DoseStatusControl';
import { DoseSummary } from './DoseSummary';
import { SnoozeRow, TakenTimeRow } from './DoseTimeRows';
import { useDeleteDose } from './useDeleteDose';

export interface DoseSheetProps {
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
  const localization = useLocalization();
  const { t, formatter } = localization;
  const navigation = useRootNavigation();
  // The sheet is hidden while `DoseRecordEditorScreen` has the focus.
  const isScreenFocused = useIsFocused();
  const today = useToday();
  const dose = useDoseDetails(doseEventId);
  const deleteDose = useDeleteDose();
  const [doseIdToDelete, setDoseIdToDelete] = useState<string | null>(null);

  if (dose === null) {
    return null;
  }

  const { id, changedDose, isChangeable, isMedicineDeleted, medicineId, skipReason, status } = dose;
  const name = formatMedicineNames([dose]);
  const isScheduled = dose.kind === 'scheduled';
  const lastChangeableDay = formatter.formatInlineRelativeDate(addDays(dose.localDate, 1), today);

  function openScreen(routeName: 'MedicineEditor' | 'LogDose'): void {
    onClose();
    navigation.navigate(routeName, { medicineId });
  }

  function createEditHandler(focusedField: 'amount' | 'note'): PressHandler | undefined {
    return isChangeable
      ? () => navigation.navigate('DoseRecordEditor', { doseEventId: id, focusedField })
      : undefined;
  }

  function handleDelete(): Promise<void> {
    onClose();
    return deleteDose(id);
  }

  return (
    <>
      <BottomSheet
        isOpen={isScreenFocused}
        onClose={onClose}
        title={name}
        isTitleHidden
        footer={<Button label={t('common:done')} onPress={onClose} />}
      >
        <DoseSummary dose={dose} />
        {changedDose && (
          <Notice
            tone="warning"
            icon={Info}
            message={describeChangedDose(changedDose, localization)}
          />
        )}
        {isScheduled && isChangeable && <DoseStatusControl dose={dose} />}
        <DividedList>
          {!isChangeable && (
            <ListRow
              icon={Lock}
              title={t('doses:sheet.status')}
              description={skipReason === null ? undefined : t(`doses:skipReason.${skipReason}`)}
              trailing={<DoseStatusChip status={status} />}
            />
          )}
          {dose.canBeSnoozed && <SnoozeRow dose={dose} />}
          {status === 'taken' && <TakenTimeRow dose={dose} />}
          {status === 'taken' && (
            <ListRow
              icon={Beaker}
              title={t('doses:details.amount')}
              value={formatDose(getTakenDose(dose), localization)}
              onPress={createEditHandler('amount')}
            />
          )}
          {dose.resolution !== null && (isChangeable || dose.note !== '') && (
            <ListRow
              icon={PencilLine}
              title={t('doses:details.note')}
              value={dose.note}
              onPress={createEditHandler('note')}
            />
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
      </BottomSheet>
      <ConfirmSheet
        isOpen={doseIdToDelete === id}
        onClose={() => setDoseIdToDelete(null)}
        title={t('doses:deleteConfirmation.title')}
        message={compact([
          t(
            `doses:deleteConfirmation.${dose.deletionEffects.isOnlyUndone ? 'upcoming' : 'message'}`,
            { name },
          ),
          dose.deletionEffects.returnsToSupply && t('doses:deleteConfirmation.supply'),
        ]).join(' ')}
        actions={[{ label: t('common:delete'), variant: 'danger', onPress: handleDelete }]}
      />
    </>
  );
}
