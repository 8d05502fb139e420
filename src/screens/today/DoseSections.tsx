import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import type { DoseListItem } from '../../features/doses/doseListItems';
import type { TodayOverview } from '../../features/doses/today/todayOverview';
import { useRootNavigation } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/buttons/Button';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { AddMedicinePrompt } from '../../widgets/doses/AddMedicinePrompt';
import { AsNeededRow } from './AsNeededRow';
import { DoseGroupCard } from './DoseGroupCard';
import { TodayDoseRow } from './TodayDoseRow';
import type { DoseActions } from './useDoseActions';

interface DoseSectionsProps {
  overview: TodayOverview;
  actions: DoseActions;
  highlightedIds: string[];
  /** Receives the first highlighted row. */
  highlightedRowRef: Ref<View>;
}

export function DoseSections({
  overview: { groups, asNeededUsage, loggedDoses, hasMedicines },
  actions,
  highlightedIds,
  highlightedRowRef,
}: DoseSectionsProps): ReactNode {
  const { t } = useTranslation('today');
  const navigation = useRootNavigation();
  const isEmpty = groups.length === 0 && asNeededUsage.length === 0 && loggedDoses.length === 0;
  const firstHighlightedDose = groups
    .flatMap(group => group.doses)
    .find(dose => highlightedIds.includes(dose.id));

  function renderRow(dose: DoseListItem): ReactNode {
    return (
      <TodayDoseRow
        key={dose.id}
        ref={dose === firstHighlightedDose ? highlightedRowRef : undefined}
        dose={dose}
        isHighlighted={highlightedIds.includes(dose.id)}
        actions={actions}
      />
    );
  }

  return (
    <>
      {isEmpty && <AddMedicinePrompt title={t('empty')} />}
      {groups.map(group => (
        <DoseGroupCard key={group.key} group={group} onTakeAll={actions.takeDoses}>
          {group.doses.map(renderRow)}
        </DoseGroupCard>
      ))}
      {asNeededUsage.length > 0 && (
        <GroupCard title={t('asNeeded.title')} hasDividers>
          {asNeededUsage.map(usage => (
            <AsNeededRow key={usage.medicine.id} usage={usage} onLog={actions.logAsNeededDose} />
          ))}
        </GroupCard>
      )}
      {loggedDoses.length > 0 && (
        <GroupCard title={t('loggedToday')}>{loggedDoses.map(renderRow)}</GroupCard>
      )}
      {hasMedicines && (
        <Button
          variant="text"
          icon={Plus}
          isCompact
          label={t('logOtherDose')}
          onPress={() => navigation.navigate('LogDose')}
        />
      )}
    </>
  );
}
