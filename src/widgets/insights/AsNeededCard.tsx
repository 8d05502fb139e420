import type { ReactNode } from 'react';

import { describeLoggedTotal } from '../../features/insights/loggedDoses';
import type { AsNeededUse } from '../../features/insights/periodAdherence';
import { useLocalization } from '../../shared/i18n/localization';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { Text } from '../../shared/ui/text/Text';
import { MedicineName } from '../medicines/MedicineName';
import { MedicineShape } from '../medicines/MedicineShape';

interface AsNeededCardProps {
  uses: AsNeededUse[];
}

export function AsNeededCard({ uses }: AsNeededCardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;

  return (
    <GroupCard title={t('insights:asNeeded.title')} hasDividers>
      {uses.map(({ medicine, total }) => (
        <ItemRow
          key={`${medicine.id} ${total.doseUnit}`}
          leading={<MedicineShape appearance={medicine} />}
          title={<MedicineName name={medicine.name} strength={medicine.strength} />}
          subtitle={describeLoggedTotal(total, localization)}
          trailing={
            <Text variant="bodyStrong">
              {t('insights:asNeeded.doseCount', { count: total.doseCount })}
            </Text>
          }
        />
      ))}
    </GroupCard>
  );
}
