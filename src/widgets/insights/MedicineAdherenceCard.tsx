import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDueCount } from '../../features/insights/adherence';
import type { MedicineAdherence } from '../../features/insights/periodAdherence';
import { useFormatter } from '../../shared/i18n/FormatterContext';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { Text } from '../../shared/ui/text/Text';
import { MedicineShape } from '../medicines/MedicineShape';

interface MedicineAdherenceCardProps {
  medicines: MedicineAdherence[];
}

export function MedicineAdherenceCard({ medicines }: MedicineAdherenceCardProps): ReactNode {
  const { t } = useTranslation('insights');
  const { formatPercent } = useFormatter();

  return (
    <GroupCard title={t('adherence.byMedicine')} hasDividers>
      {medicines.map(({ medicine, counts, percent }) => (
        <ItemRow
          key={medicine.id}
          leading={<MedicineShape appearance={medicine} />}
          title={medicine.name}
          subtitle={t('dosesTaken', { taken: counts.taken, count: getDueCount(counts) })}
          trailing={
            <Text variant="heading" color="accent">
              {formatPercent(percent)}
            </Text>
          }
        />
      ))}
    </GroupCard>
  );
}
