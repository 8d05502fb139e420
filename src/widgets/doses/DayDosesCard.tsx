import compact from 'lodash/compact';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayDoses, PlannedDose } from '../../features/insights/dayDoses';
import { formatDose } from '../../features/medicines/formatDose';
import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { Text } from '../../shared/ui/text/Text';
import { MedicineName } from '../medicines/MedicineName';
import { MedicineShape } from '../medicines/MedicineShape';
import { DoseRow, DoseSubtitle } from './DoseRow';
import { DoseSheet } from './DoseSheet';

function PlannedDoseRow({ dose }: { dose: PlannedDose }): ReactNode {
  const localization = useLocalization();
  const navigation = useRootNavigation();

  const { medicine, marker } = dose;
  const details = compact([formatDose(dose, localization), medicine.notes]).join(' · ');

  return (
    <ItemRow
      leading={<MedicineShape appearance={medicine} />}
      title={<MedicineName name={medicine.name} strength={dose.strength} />}
      subtitle={<DoseSubtitle details={details} marker={marker} />}
      wrapsTexts
      trailing={
        <Text variant="labelStrong">{localization.formatter.formatTime(dose.localTime)}</Text>
      }
      onPress={() => navigation.navigate('MedicineEditor', { medicineId: medicine.id })}
    />
  );
}

interface DayDosesCardProps {
  day: DayDoses;
  title: string;
  subtitle?: string;
}

/** The doses of any day. A recorded one opens its sheet, and a planned one its medicine. */
export function DayDosesCard({
  day: { doses, plannedDoses },
  title,
  subtitle,
}: DayDosesCardProps): ReactNode {
  const { t } = useTranslation('doses');
  const styles = useStyles();
  const [openDoseId, setOpenDoseId] = useState<string | null>(null);

  return (
    <>
      <GroupCard title={title} subtitle={subtitle} hasDividers>
        {doses.map(dose => (
          <DoseRow
            key={dose.id}
            dose={dose}
            marker={dose.marker}
            onPress={() => setOpenDoseId(dose.id)}
          />
        ))}
        {plannedDoses.map(dose => (
          <PlannedDoseRow key={`${dose.medicine.id} ${dose.doseTimeId}`} dose={dose} />
        ))}
        {doses.length + plannedDoses.length === 0 && (
          <Text color="textSecondary" style={styles.emptyText}>
            {t('calendar.noDoses')}
          </Text>
        )}
      </GroupCard>
      <DoseSheet doseEventId={openDoseId} onClose={() => setOpenDoseId(null)} />
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  emptyText: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
}));
