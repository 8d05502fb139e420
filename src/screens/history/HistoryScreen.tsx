import isEqual from 'lodash/isEqual';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { HistoryFilter } from '../../features/doses/history/doseHistory';
import { useHistoryItems } from '../../features/doses/history/historyItems';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { StackScreen } from '../../shared/ui/layout/StackScreen';
import { DoseQuestionSheet } from '../../widgets/doses/DoseQuestionSheet';
import { DoseSheet } from '../../widgets/doses/DoseSheet';
import { useDoseActions } from '../../widgets/doses/useDoseActions';
import { DeleteBeforeSheet } from './DeleteBeforeSheet';
import { HistoryFilters } from './HistoryFilters';
import { HistoryList } from './HistoryList';

const NO_FILTER: HistoryFilter = { medicineId: null, status: null };

export function HistoryScreen({ navigation }: RootScreenProps<'History'>): ReactNode {
  const { t } = useTranslation('history');
  const [filter, setFilter] = useState(NO_FILTER);
  const [openDoseId, setOpenDoseId] = useState<string | null>(null);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const query = useHistoryItems(filter);
  const { actions, questionProps } = useDoseActions({ offersUndo: true });
  // The previous filter's items stay out of the new list: FlashList throws if its data shrinks
  // before the first layout.
  const hasItems = query.isSuccess && !query.isPlaceholderData && query.data.length > 0;
  const showsControls = hasItems || query.isPlaceholderData || !isEqual(filter, NO_FILTER);

  const deleteButton = (
    <IconButton
      icon={Trash}
      color="textSecondary"
      accessibilityLabel={t('deleteBefore.title')}
      onPress={() => setIsDeleteSheetOpen(true)}
    />
  );
  const emptyState = showsControls ? (
    <EmptyState
      icon={SearchX}
      color="indigo"
      title={t('noMatch.title')}
      action={{ label: t('noMatch.action'), onPress: () => setFilter(NO_FILTER) }}
    />
  ) : (
    <EmptyState
      icon={History}
      color="indigo"
      title={t('empty.title')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Today' }),
      }}
    />
  );

  return (
    <StackScreen
      title={t('title')}
      action={showsControls && deleteButton}
      toolbar={showsControls && <HistoryFilters filter={filter} onChange={setFilter} />}
    >
      {hasItems ? (
        <HistoryList
          key={JSON.stringify(filter)}
          items={query.data}
          isStatusFiltered={filter.status !== null}
          onOpenDose={setOpenDoseId}
          onTakeAll={actions.takeDoses}
          onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
        />
      ) : (
        <ScreenScrollView>
          <QueryView query={query}>{() => !query.isPlaceholderData && emptyState}</QueryView>
        </ScreenScrollView>
      )}
      <DoseSheet
        doseEventId={openDoseId}
        onClose={() => setOpenDoseId(null)}
        canDeleteScheduledDose
      />
      <DoseQuestionSheet {...questionProps} />
      {isDeleteSheetOpen && <DeleteBeforeSheet onClose={() => setIsDeleteSheetOpen(false)} />}
    </StackScreen>
  );
}
