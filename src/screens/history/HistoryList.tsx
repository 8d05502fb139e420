import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import type { HistoryItem } from '../../features/doses/history/historyItems';
import { useContentPadding } from '../../shared/ui/layout/useContentPadding';
import { HistoryDayHeader } from './HistoryDayHeader';
import { HistoryDoseRow } from './HistoryDoseRow';

interface HistoryListProps {
  items: HistoryItem[];
  isStatusFiltered: boolean;
  onOpenDose: (doseEventId: string) => void;
  onEndReached: () => void;
}

export function HistoryList({
  items,
  isStatusFiltered,
  onOpenDose,
  onEndReached,
}: HistoryListProps): ReactNode {
  const contentPadding = useContentPadding();

  function renderItem({ item }: ListRenderItemInfo<HistoryItem>): ReactElement {
    return item.type === 'day' ? (
      <HistoryDayHeader day={item} isStatusFiltered={isStatusFiltered} />
    ) : (
      <HistoryDoseRow item={item} onPress={onOpenDose} />
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => (item.type === 'day' ? item.localDate : item.dose.id)}
      getItemType={item => item.type}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // A list whose filter has changed must start at its top, not at the day it showed before.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
}
