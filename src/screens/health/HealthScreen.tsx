import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReadingPages } from '../../features/readings/readingPages';
import { useRootNavigation } from '../../shared/navigation/routes';
import { FloatingAddButton } from '../../shared/ui/buttons/FloatingAddButton';
import { ChoiceChips } from '../../shared/ui/choices/ChoiceChips';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { TabScreen } from '../../shared/ui/layout/TabScreen';
import { useKindOptions } from '../../widgets/readings/choiceOptions';
import { getKindAppearance } from '../../widgets/readings/kindAppearance';
import { ReadingList } from './ReadingList';

export function HealthScreen(): ReactNode {
  const { t } = useTranslation(['readings', 'navigation']);
  const navigation = useRootNavigation();
  const categoryOptions = useKindOptions();
  const [category, setCategory] = useState<string | null>(null);
  const query = useReadingPages(category);

  function openEditor(): void {
    navigation.navigate('ReadingEditor', { kindId: category ?? undefined });
  }

  const categoryChips = (
    <ChoiceChips<string | null>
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
                {...getKindAppearance({ type: 'bp' })}
                title={t('empty.all')}
                action={{ icon: Plus, label: t('logReading'), onPress: openEditor }}
              />
            </ScreenScrollView>
          )
        }
      </QueryView>
    </TabScreen>
  );
}
