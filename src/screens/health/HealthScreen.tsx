import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useReadingKinds } from '../../features/readings/kinds/kindRepository';
import { filterReadings, useReadingListState } from '../../features/readings/readingListSlice';
import { useReadingPages } from '../../features/readings/readingPages';
import { useRootNavigation } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/buttons/Button';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { ChoiceChips } from '../../shared/ui/choices/ChoiceChips';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { TabScreen } from '../../shared/ui/layout/TabScreen';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { useKindOptions } from '../../widgets/readings/choiceOptions';
import { EmptyReadingList } from './EmptyReadingList';
import { ReadingList } from './ReadingList';
import { ReadingTiles } from './ReadingTiles';

export function HealthScreen(): ReactNode {
  const { t } = useTranslation(['readings', 'navigation']);
  const navigation = useRootNavigation();
  const dispatch = useDispatch();
  const kindOptions = useKindOptions();
  const listState = useReadingListState();
  // `listState.kindId` can be that of a kind which has since been disabled or deleted.
  const kind = useReadingKinds().find(({ id, isEnabled }) => isEnabled && id === listState.kindId);
  const kindId = kind?.id ?? null;
  const query = useReadingPages(kindId);
  const isTextLarge = useIsTextLarge();
  const manageButtonProps = {
    variant: 'surface',
    icon: SlidersHorizontal,
    onPress: () => navigation.navigate('ManageReadings'),
  } as const;

  function openEditor(): void {
    navigation.navigate('ReadingEditor', { kindId: kind?.id });
  }

  return (
    <TabScreen
      title={t('navigation:health')}
      actions={
        <>
          {isTextLarge ? (
            <IconButton {...manageButtonProps} accessibilityLabel={t('manage.title')} />
          ) : (
            <Button {...manageButtonProps} isCompact label={t('manage.title')} />
          )}
          <IconButton
            variant="primary"
            icon={Plus}
            accessibilityLabel={t('logReading')}
            onPress={openEditor}
          />
        </>
      }
      toolbar={
        <ChoiceChips<string | null>
          label={t('categoryLabel')}
          options={[{ value: null, label: t('all') }, ...kindOptions]}
          value={kindId}
          onChange={value => dispatch(filterReadings(value))}
        />
      }
    >
      <QueryView query={query}>
        {({ pages }) =>
          pages.some(page => page.readings.length > 0) ? (
            <ReadingList
              // A new key resets the scroll position.
              key={`${kindId} ${listState.revealedReadingId}`}
              header={kind ? null : <ReadingTiles />}
              pages={pages}
              onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
            />
          ) : (
            <EmptyReadingList kind={kind} onLogPress={openEditor} />
          )
        }
      </QueryView>
    </TabScreen>
  );
}
