import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { type Localization, useLocalization } from '../../shared/i18n/localization';
import type { LocalDate } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import type { Action } from '../../shared/ui/buttons/Touchable';
import { GroupHeader } from '../../shared/ui/cards/GroupHeader';
import type { DoseActions } from '../../widgets/doses/useDoseActions';
import type { TodayGroup } from './todayGroups';

export function formatGroupTitle(
  { localDate, localTime }: TodayGroup,
  today: LocalDate,
  { t, formatter }: Localization,
): string {
  if (localTime === null) {
    return t('today:fromYesterday');
  }
  const time = formatter.formatTime(localTime);
  return localDate === today
    ? time
    : t('doses:dayAndTime', { day: formatter.formatRelativeDate(localDate, today), time });
}

function describeContent({ doses, readings }: TodayGroup, { t }: Localization): string {
  const takenCount = doses.filter(dose => dose.status === 'taken').length;
  const dosesText = doses.every(dose => dose.resolution === null)
    ? t('doses:doseCount', { count: doses.length })
    : t('doses:progress', { takenCount, scheduledCount: doses.length });
  return compact([
    doses.length > 0 && dosesText,
    readings.length > 0 && t('today:readingCount', { count: readings.length }),
  ]).join(', ');
}

interface OpenGroupHeaderProps {
  group: TodayGroup;
  onTakeAll: DoseActions['takeDoses'];
  onCollapse?: () => void;
}

export function OpenGroupHeader({ group, onTakeAll, onCollapse }: OpenGroupHeaderProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const today = useToday();

  const day = formatter.formatInlineRelativeDate(group.localDate, today);
  const unresolvedDoses = group.doses.filter(dose => dose.resolution === null);
  const takeAllAction: Action = {
    label: t('doses:takeAll.label'),
    accessibilityLabel:
      group.localTime === null
        ? t('doses:takeAll.ofDay', { day })
        : t('doses:takeAll.ofTime', { day, time: formatter.formatTime(group.localTime) }),
    onPress: () => onTakeAll(unresolvedDoses),
  };

  return (
    <GroupHeader
      title={formatGroupTitle(group, today, localization)}
      subtitle={describeContent(group, localization)}
      action={unresolvedDoses.length > 1 ? takeAllAction : undefined}
      onCollapse={onCollapse}
    />
  );
}
