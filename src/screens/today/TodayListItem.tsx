import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupHeader } from '../../shared/ui/cards/GroupHeader';
import { GroupRow } from '../../shared/ui/cards/GroupRow';
import { ReadingReminderRow } from '../../widgets/readings/ReadingReminderRow';
import { AsNeededRow } from './AsNeededRow';
import { CollapsedGroups } from './CollapsedGroups';
import { HighlightOutline } from './HighlightOutline';
import { NotDueRow } from './NotDueRow';
import { OpenGroupHeader } from './OpenGroupHeader';
import { TodayDoseRow } from './TodayDoseRow';
import type { TodayItem, TodayRowItem } from './todayItems';
import type { TodayActions } from './useTodayActions';

interface TodayListItemProps {
  item: TodayItem;
  actions: TodayActions;
  onToggleGroup: (groupKey: string) => void;
}

export function TodayListItem({ item, actions, onToggleGroup }: TodayListItemProps): ReactNode {
  const { t } = useTranslation('today');

  function renderRow(row: TodayRowItem): ReactNode {
    switch (row.type) {
      case 'dose':
        return (
          <View>
            {row.highlight && <HighlightOutline {...row.highlight} />}
            <TodayDoseRow
              dose={row.dose}
              isDueTimeImplied={row.isDueTimeImplied}
              actions={actions}
            />
          </View>
        );
      case 'reading':
        return <ReadingReminderRow occurrence={row.occurrence} />;
      case 'asNeeded':
        return <AsNeededRow usage={row.usage} onLog={actions.logAsNeededDose} />;
      case 'notDue':
        return <NotDueRow {...row.notDueMedicine} />;
    }
  }

  if (item.type === 'section') {
    return <GroupHeader title={t(`section.${item.key}`)} />;
  }
  if (item.type === 'collapsedGroups') {
    return <CollapsedGroups groups={item.groups} onExpand={onToggleGroup} />;
  }
  if (item.type === 'groupHeader') {
    return (
      <OpenGroupHeader
        group={item.group}
        onTakeAll={actions.takeDoses}
        onCollapse={item.isCollapsible ? () => onToggleGroup(item.key) : undefined}
      />
    );
  }
  return (
    <GroupRow isFirst={item.isFirst} isLast={item.isLast} hasDivider>
      {renderRow(item)}
    </GroupRow>
  );
}
