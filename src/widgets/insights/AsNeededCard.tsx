import type { ReactNode } from 'react';

import { describeLoggedTotal } from '../../features/insights/loggedDoses';
import type { AsNeededUse } from '../../features/insights/periodAdherence';
import { useLocalization } from '../../shared/i18n/localization';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { MedicineFigureRow } from './MedicineFigureRow';

interface AsNeededCardProps {
  uses: AsNeededUse[];
}

export function AsNeededCard({ uses }: AsNeededCardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;

  return (
    <GroupCard title={t('insights:asNeeded.title')} hasDividers>
      {uses.map(({ medicine, total }) => (
        <MedicineFigureRow
          key={`${medicine.id} ${total.doseUnit}`}
          medicine={medicine}
          subtitle={describeLoggedTotal(total, localization)}
          figure={t('insights:asNeeded.doseCount', { count: total.doseCount })}
        />
      ))}
    </GroupCard>
  );
}
