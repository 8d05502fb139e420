import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import type { DoseListItem } from '../../features/doses/doseListItems';
import { formatDose } from '../../features/medicines/formatDose';
import { useLocalization } from '../../shared/i18n/localization';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { MedicineShape } from '../medicines/MedicineShape';
import { DoseStatusChip } from './DoseStatusChip';

interface DoseRowProps {
  dose: DoseListItem;
  /** Usually opens the `DoseSheet`. */
  onPress: (doseEventId: string) => void;
  /** Adds the cycle day and the notes, which describe the medicine as it is now. */
  showsInstructions?: boolean;
  footer?: ReactNode;
}

export function DoseRow({
  dose,
  onPress,
  showsInstructions = false,
  footer,
}: DoseRowProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { cyclePosition, kind, medicineName, status } = dose;
  const details = [formatDose(dose, localization), formatter.formatTime(dose.localTime)];
  const noteLines = compact([
    kind !== 'scheduled' && t(`doses:kind.${kind}`),
    showsInstructions && cyclePosition?.phase === 'on' && t('doses:cycleDay', { ...cyclePosition }),
    showsInstructions && dose.notes,
  ]);

  return (
    <ItemRow
      leading={<MedicineShape appearance={dose} />}
      title={medicineName}
      subtitle={details.join(' · ')}
      note={noteLines.join('\n')}
      trailing={<DoseStatusChip status={status} />}
      footer={footer}
      accessibilityLabel={[
        medicineName,
        ...details,
        t(`doses:status.${status}`),
        ...noteLines,
      ].join(', ')}
      onPress={() => onPress(dose.id)}
    />
  );
}
