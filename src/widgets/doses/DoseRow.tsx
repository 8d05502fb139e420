import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describeTakenTime,
  formatMedicineNames,
  listRecordLines,
} from '../../features/doses/describeDose';
import { getTakenDose } from '../../features/doses/doseEvent';
import type { DoseListItem } from '../../features/doses/doseListItems';
import type { DoseMarker } from '../../features/doses/doseMarker';
import { formatDose } from '../../features/medicines/formatDose';
import { useLocalization } from '../../shared/i18n/localization';
import { preventLineBreaks } from '../../shared/text/invisibleCharacters';
import { useToday } from '../../shared/time/useClock';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { Text } from '../../shared/ui/text/Text';
import { MedicineName } from '../medicines/MedicineName';
import { MedicineShape } from '../medicines/MedicineShape';
import { DoseStatusChip } from './DoseStatusChip';

interface DoseSubtitleProps {
  details: string;
  marker: DoseMarker | null;
}

/** For use inside a `Text`. */
export function DoseSubtitle({ details, marker }: DoseSubtitleProps): ReactNode {
  const { t } = useTranslation('doses');

  if (marker === null) {
    return details;
  }
  return (
    <>
      {`${details} · `}
      <Text variant="labelStrong" color="warning">
        {t(`marker.${marker}`)}
      </Text>
    </>
  );
}

interface DoseRowProps {
  dose: DoseListItem;
  /** Set it under a header that gives the due time. The time taken then replaces the due time. */
  isDueTimeImplied?: boolean;
  marker?: DoseMarker | null;
  /** Defaults to the `DoseStatusChip`. */
  chip?: ReactNode;
  /** Usually opens the `DoseSheet`. */
  onPress: () => void;
}

/** A dose with its status and whatever the user has recorded about it. */
export function DoseRow({
  dose,
  isDueTimeImplied = false,
  marker = null,
  chip = <DoseStatusChip status={dose.status} />,
  onPress,
}: DoseRowProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const today = useToday();

  const doseText = formatDose(getTakenDose(dose), localization);
  const dueTime = formatter.formatTime(dose.localTime);
  const takenTime = describeTakenTime(dose, today, localization);
  const recordLines = listRecordLines(dose, localization);
  const shownTime = isDueTimeImplied && takenTime !== null ? takenTime : dueTime;
  const takenLine = !isDueTimeImplied && takenTime && t('doses:record.taken', { takenTime });

  return (
    <ItemRow
      leading={<MedicineShape appearance={dose} />}
      title={<MedicineName name={dose.medicineName} strength={dose.strength} />}
      subtitle={
        <>
          <DoseSubtitle details={`${doseText} · ${preventLineBreaks(shownTime)}`} marker={marker} />
          {takenLine && `\n${takenLine}`}
        </>
      }
      note={recordLines.join('\n')}
      trailing={chip}
      wrapsTexts
      accessibilityLabel={compact([
        formatMedicineNames([dose]),
        doseText,
        dueTime,
        t(`doses:status.${dose.status}`),
        takenTime,
        marker && t(`doses:marker.${marker}`),
        ...recordLines,
      ]).join(', ')}
      onPress={onPress}
    />
  );
}
