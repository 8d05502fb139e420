import type { ReactNode } from 'react';

import { getDoseProgress } from '../../features/doses/doseProgress';
import type { DoseGroup } from '../../features/doses/today/todayOverview';
import { useLocalization } from '../../shared/i18n/localization';
import { useToday } from '../../shared/time/useClock';
import type { Action } from '../../shared/ui/buttons/Action';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import type { DoseActions } from './useDoseActions';

interface DoseGroupCardProps {
  group: DoseGroup;
  onTakeAll: DoseActions['takeDoses'];
  children: ReactNode;
}

export function DoseGroupCard({
  group: { doses, localDate, localTime },
  onTakeAll,
  children,
}: DoseGroupCardProps): ReactNode {
  const { t, formatter } = useLocalization();
  const today = useToday();
  const time = formatter.formatTime(localTime);
  const isFromYesterday = localDate < today;
  const unresolvedDoses = doses.filter(dose => dose.resolution === null);
  const summary =
    unresolvedDoses.length === doses.length
      ? t('doses:doseCount', { count: doses.length })
      : t('doses:progress', { ...getDoseProgress(doses) });
  const takeAllAction: Action = {
    label: t('today:takeAll'),
    accessibilityLabel: t('today:takeAllLabel', {
      day: formatter.formatInlineRelativeDate(localDate, today),
      time,
    }),
    onPress: () => onTakeAll(unresolvedDoses),
  };

  return (
    <GroupCard
      title={isFromYesterday ? t('today:fromYesterday') : time}
      subtitle={isFromYesterday ? time : summary}
      action={unresolvedDoses.length > 1 ? takeAllAction : undefined}
      hasDividers
    >
      {children}
    </GroupCard>
  );
}
