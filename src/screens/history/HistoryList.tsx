import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import type { HistoryItem } from '../../features/doses/history/historyItems';
import { useContentPadding } from '../../shared/ui/layout/useContentPadding';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import type { DoseActions } from '../../widgets/doses/useDoseActions';
import { HistoryDayHeader } from './HistoryDayHeader';
import { HistoryDoseRow } from './HistoryDoseRow';
import { ScrollDragArea } from './ScrollDragArea';

interface HistoryListProps {
  items: HistoryItem[];
  isStatusFiltered: boolean;
  onOpenDose: (doseEventId: string) => void;
  onTakeAll: DoseActions['takeDoses'];
  onEndReached: () => void;
}

export function HistoryList({
  items,
  isStatusFiltered,
  onOpenDose,
  onTakeAll,
  onEndReached,
}: HistoryListProps): ReactNode {
  const { paddingHorizontal, paddingBottom } = useContentPadding();
  const isTextLarge = useIsTextLarge();
  const headerIndices = items.flatMap((item, index) => (item.type === 'day' ? index : []));
  const listRef = useRef<FlashListRef<HistoryItem>>(null);

  // Each item has `paddingHorizontal`, since the sticky header is outside the scroll view.
  function renderItem({ item, target }: ListRenderItemInfo<HistoryItem>): ReactElement {
    const content = (
      <View style={{ paddingHorizontal }}>
        {item.type === 'day' ? (
          <HistoryDayHeader day={item} isStatusFiltered={isStatusFiltered} onTakeAll={onTakeAll} />
        ) : (
          <HistoryDoseRow item={item} onPress={onOpenDose} />
        )}
      </View>
    );
    return target === 'StickyHeader' ? (
      <ScrollDragArea listRef={listRef}>{content}</ScrollDragArea>
    ) : (
      content
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => (item.type === 'day' ? item.localDate : item.dose.id)}
      getItemType={item => item.type}
      // With `isTextLarge`, a sticky header would cover a third of the list.
      stickyHeaderIndices={isTextLarge ? undefined : headerIndices}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // A list whose filter has changed must start at its top, not at the day it showed before.
      maintainVisibleContentPosition={{ disabled: true }}
      // Without `paddingTop`, a sticky copy would cover the first header before any scrolling.
      contentContainerStyle={{ paddingTop: 1, paddingBottom }}
    />
  );
}
