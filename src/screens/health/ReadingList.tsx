import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import type { ListedReading } from '../../features/readings/reading';
import type { ReadingPage } from '../../features/readings/readingPages';
import { useFormatter } from '../../shared/i18n/localization';
import { useToday } from '../../shared/time/useClock';
import { GroupHeader } from '../../shared/ui/cards/GroupHeader';
import { GroupRow } from '../../shared/ui/cards/GroupRow';
import { useContentPadding } from '../../shared/ui/layout/useContentPadding';
import { ReadingRow } from '../../widgets/readings/ReadingRow';
import { ThresholdsSheet } from '../../widgets/readings/ThresholdsSheet';

interface ReadingListProps {
  header: ReactElement | null;
  pages: ReadingPage[];
  onEndReached: () => void;
}

export function ReadingList({ header, pages, onEndReached }: ReadingListProps): ReactNode {
  const formatter = useFormatter();
  const today = useToday();
  const contentPadding = useContentPadding();
  const [explainedReading, setExplainedReading] = useState<ListedReading | null>(null);
  const readings = useMemo(() => pages.flatMap(page => page.readings), [pages]);

  function renderReading({ item, index }: { item: ListedReading; index: number }): ReactElement {
    const { localDate } = item;
    const isFirst = readings[index - 1]?.localDate !== localDate;
    return (
      <>
        {isFirst && (
          <GroupHeader
            title={formatter.formatRelativeDate(localDate, today)}
            subtitle={formatter.formatDateDetail(localDate, today)}
          />
        )}
        <GroupRow
          isFirst={isFirst}
          isLast={readings[index + 1]?.localDate !== localDate}
          hasDivider
        >
          <ReadingRow reading={item} onFlagPress={setExplainedReading} />
        </GroupRow>
      </>
    );
  }

  return (
    <>
      <FlashList
        ListHeaderComponent={header}
        data={readings}
        renderItem={renderReading}
        keyExtractor={reading => reading.id}
        // By default, a reading inserted near the top would stay out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
      />
      <ThresholdsSheet reading={explainedReading} onClose={() => setExplainedReading(null)} />
    </>
  );
}
