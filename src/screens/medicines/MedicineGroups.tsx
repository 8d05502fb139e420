import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MEDICINE_STATUSES,
  type MedicineOverview,
  type MedicineStatus,
} from '../../features/doses/medicineOverviews';
import type { Medicine } from '../../features/medicines/medicine';
import { formatMedicineName } from '../../features/medicines/medicineNames';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { useRootNavigation } from '../../shared/navigation/routes';
import { useToday } from '../../shared/time/useClock';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { SwipeToDeleteRow } from '../../shared/ui/rows/SwipeToDeleteRow';
import { DeleteMedicineSheet } from '../../widgets/medicines/DeleteMedicineSheet';
import { MedicineRow } from '../../widgets/medicines/MedicineRow';

interface MedicineGroupsProps {
  overviews: MedicineOverview[];
}

export function MedicineGroups({ overviews }: MedicineGroupsProps): ReactNode {
  const { t } = useTranslation(['medicineList', 'pauses']);
  const navigation = useRootNavigation();
  const today = useToday();
  const [medicineToDelete, setMedicineToDelete] = useState<Medicine | null>(null);
  const resumeAction = {
    label: t('pauses:resume.action'),
    accessibilityLabel: t('pauses:resume.title'),
    onPress: () => navigation.navigate('PauseMedicines', { mode: 'resume' }),
  };

  function renderRow(overview: MedicineOverview): ReactNode {
    const { medicine } = overview;
    const { strength } = getVersionOnDate(medicine, today);
    const name = formatMedicineName({ name: medicine.name, strength });
    return (
      <SwipeToDeleteRow
        key={medicine.id}
        itemKey={medicine.id}
        deleteLabel={t('delete.label', { name })}
        onDelete={() => setMedicineToDelete(medicine)}
      >
        <MedicineRow overview={overview} />
      </SwipeToDeleteRow>
    );
  }

  function renderGroup(status: MedicineStatus): ReactNode {
    const members = overviews.filter(overview => overview.status === status);
    if (members.length === 0) {
      return null;
    }
    return (
      <GroupCard
        key={status}
        title={t(`status.${status}`)}
        subtitle={t('medicineCount', { count: members.length })}
        action={status === 'paused' ? resumeAction : undefined}
        hasDividers
      >
        {members.map(renderRow)}
      </GroupCard>
    );
  }

  return (
    <>
      {MEDICINE_STATUSES.map(renderGroup)}
      {medicineToDelete && (
        <DeleteMedicineSheet
          medicine={medicineToDelete}
          onClose={() => setMedicineToDelete(null)}
        />
      )}
    </>
  );
}
