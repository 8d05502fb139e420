import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseListItem } from '../../features/doses/doseListItems';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { DoseRow } from '../doses/DoseRow';
import { DoseSheet } from '../doses/DoseSheet';

interface DayDosesCardProps {
  doses: DoseListItem[];
}

export function DayDosesCard({ doses }: DayDosesCardProps): ReactNode {
  const { t } = useTranslation('insights');
  const [openDoseId, setOpenDoseId] = useState<string | null>(null);

  return (
    <>
      {doses.length > 0 && (
        <GroupCard
          title={t('day.doses')}
          subtitle={t('day.itemCount', { count: doses.length })}
          hasDividers
        >
          {doses.map(dose => (
            <DoseRow key={dose.id} dose={dose} onPress={setOpenDoseId} />
          ))}
        </GroupCard>
      )}
      <DoseSheet doseEventId={openDoseId} onClose={() => setOpenDoseId(null)} />
    </>
  );
}
