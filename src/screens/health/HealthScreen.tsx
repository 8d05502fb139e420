import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadingCategory } from '../../features/readings/reading';
import { useReadingPages } from '../../features/readings/useReadingPages';
import { useRootNavigation } from '../../shared/navigation/routes';
import { FloatingAddButton } from '../../shared/ui/buttons/FloatingAddButton';
import { ChoiceChips } from '../../shared/ui/choices/ChoiceChips';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { TabScreen } from '../../shared/ui/layout/TabScreen';
import { CATEGORY_APPEARANCES } from '../../widgets/readings/categoryAppearances';
import { useCategoryOptions } from '../../widgets/readings/useCategoryOptions';
import { ReadingList } from './ReadingList';

export function HealthScreen(): ReactNode {
  const { t } = useTranslation(['readings', 'navigation']);
  const navigation = useRootNavigation();
  const categoryOptions = useCategoryOptions();
  const [category, setCategory] = useState<ReadingCategory | null>(null);
  const query = useReadingPages(category);

  function openEditor(): void {
    navigation.navigate('ReadingEditor', { category: category ?? undefined });
  }

  const categoryChips = (
    <ChoiceChips<ReadingCategory | null>
      label={t('categoryLabel')}
      options={[{ value: null, label: t('all') }, ...categoryOptions]}
      value={category}
      onChange={setCategory}
    />
  );

  return (
    <TabScreen title={t('navigation:health')} toolbar={categoryChips}>
      <QueryView query={query}>
        {({ pages }) =>
          pages.some(page => page.readings.length > 0) ? (
            <>
              <ReadingList
                key={category}
                pages={pages}
                onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
              />
              <FloatingAddButton accessibilityLabel={t('logReading')} onPress={openEditor} />
            </>
          ) : (
            <ScreenScrollView>
              <EmptyState
                {...CATEGORY_APPEARANCES[category ?? 'bp']}
                title={t(`empty.${category ?? 'all'}`)}
                action={{ icon: Plus, label: t('logReading'), onPress: openEditor }}
              />
            </ScreenScrollView>
          )
        }
      </QueryView>
    </TabScreen>
  );
}
