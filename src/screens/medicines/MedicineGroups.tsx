import difference from 'lodash/difference';
import orderBy from 'lodash/orderBy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  COLLAPSED_FINISHED_COUNT,
  MEDICINE_STATUSES,
  type MedicineOverview,
  type MedicineStatus,
  type OverviewList,
} from '../../features/doses/medicineOverviews';
import type { Medicine } from '../../features/medicines/medicine';
import { formatMedicineName } from '../../features/medicines/medicineNames';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { getLastDate } from '../../features/medicines/schedule/courseEnd';
import { useRootNavigation } from '../../shared/navigation/routes';
import type { LocalDate } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { SwipeToDeleteRow } from '../../shared/ui/rows/SwipeToDeleteRow';
import { DeleteMedicineSheet } from '../../widgets/medicines/DeleteMedicineSheet';
import { MedicineRow } from '../../widgets/medicines/MedicineRow';

interface MedicineGroupsProps extends OverviewList {
  isExpanded: boolean;
  onExpand: () => void;
}

/** Keeps the order of `overviews`, except that finished medicines start with the latest. */
function listGroupMembers(
  overviews: MedicineOverview[],
  status: MedicineStatus,
  today: LocalDate,
): MedicineOverview[] {
  const members = overviews.filter(overview => overview.status === status);
  return status === 'finished'
    ? orderBy(
        members,
        ({ medicine }) => getLastDate(getVersionOnDate(medicine, today).schedule),
        'desc',
      )
    : members;
}

export function MedicineGroups({
  overviews,
  omittedCount,
  isExpanded,
  onExpand,
}: MedicineGroupsProps): ReactNode {
  const { t } = useTranslation(['medicineList', 'pauses']);
  const navigation = useRootNavigation();
  const today = useToday();
  const [medicineToDelete, setMedicineToDelete] = useState<Medicine | null>(null);
  const olderOverviews = listGroupMembers(overviews, 'finished', today).slice(
    COLLAPSED_FINISHED_COUNT,
  );
  // The button takes the room of one row, so it never replaces a single one.
  const isCollapsed = !isExpanded && olderOverviews.length + omittedCount > 1;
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
    const members = listGroupMembers(overviews, status, today);
    if (members.length === 0) {
      return null;
    }
    return (
      <GroupCard
        key={status}
        title={t(`status.${status}`)}
        subtitle={t('medicineCount', {
          count: members.length + (status === 'finished' ? omittedCount : 0),
        })}
        action={status === 'paused' ? resumeAction : undefined}
        hasDividers
      >
        {(isCollapsed ? difference(members, olderOverviews) : members).map(renderRow)}
      </GroupCard>
    );
  }

  return (
    <>
      {MEDICINE_STATUSES.map(renderGroup)}
      {isCollapsed && (
        <Button
          variant="surface"
          color="accent"
          isCompact
          label={t('showAll')}
          onPress={onExpand}
        />
      )}
      {medicineToDelete && (
        <DeleteMedicineSheet
          medicine={medicineToDelete}
          onClose={() => setMedicineToDelete(null)}
        />
      )}
    </>
  );
}
