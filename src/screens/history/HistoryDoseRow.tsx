import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMedicineNames } from '../../features/doses/describeDose';
import type { HistoryDoseItem } from '../../features/doses/history/historyItems';
import { useFormatter } from '../../shared/i18n/localization';
import { GroupRow } from '../../shared/ui/cards/GroupRow';
import { SwipeToDeleteRow } from '../../shared/ui/rows/SwipeToDeleteRow';
import { DoseRow } from '../../widgets/doses/DoseRow';
import { useDeleteDose } from '../../widgets/doses/useDeleteDose';

interface HistoryDoseRowProps {
  item: HistoryDoseItem;
  onPress: (doseEventId: string) => void;
}

export const HistoryDoseRow = memo(function HistoryDoseRow({
  item: { dose, isFirst, isLast },
  onPress,
}: HistoryDoseRowProps): ReactNode {
  const { t } = useTranslation('history');
  const { formatTime } = useFormatter();
  const deleteDose = useDeleteDose();

  return (
    <GroupRow isFirst={isFirst} isLast={isLast} hasDivider>
      <SwipeToDeleteRow
        itemKey={dose.id}
        deleteLabel={t('deleteLabel', {
          name: formatMedicineNames([dose]),
          time: formatTime(dose.localTime),
        })}
        onDelete={() => deleteDose(dose.id)}
      >
        <DoseRow dose={dose} onPress={() => onPress(dose.id)} />
      </SwipeToDeleteRow>
    </GroupRow>
  );
});
