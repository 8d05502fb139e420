import compact from 'lodash/compact';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import History from 'lucide-react-native/icons/history';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type OverviewList, useOverviewList } from '../../features/doses/medicineOverviews';
import { allowsPauseMode } from '../../features/doses/pausing/pauseRequest';
import { matchesSearch } from '../../features/medicines/medicineNames';
import { useRootNavigation } from '../../shared/navigation/routes';
import { useToday } from '../../shared/time/useClock';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { ShortcutRow } from '../../shared/ui/buttons/ShortcutRow';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { NoticeStack } from '../../shared/ui/feedback/NoticeStack';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { SearchField } from '../../shared/ui/fields/SearchField';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { TabScreen } from '../../shared/ui/layout/TabScreen';
import { RefillNotices } from '../../widgets/medicines/RefillNotices';
import { ReminderBanners } from '../../widgets/reminders/ReminderBanners';
import { MedicineGroups } from './MedicineGroups';

export function MedicinesScreen(): ReactNode {
  const { t } = useTranslation(['medicineList', 'currentMedicines', 'pauses']);
  const navigation = useRootNavigation();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useOverviewList({ includesAll: isExpanded || isSearchOpen });
  const hasMedicines = Boolean(query.data?.overviews.length);
  const isSearching = hasMedicines && isSearchOpen;
  const shortcuts = compact([
    {
      icon: ClipboardList,
      label: t('currentMedicines:title'),
      onPress: () => navigation.navigate('MedicineList'),
    },
    query.data?.overviews.some(overview => allowsPauseMode(overview, 'pause', today)) && {
      icon: CirclePause,
      label: t('pauses:pause.title'),
      onPress: () => navigation.navigate('PauseMedicines', { mode: 'pause' }),
    },
  ]);

  function closeSearch(): void {
    setIsSearchOpen(false);
    setSearchText('');
  }

  function addMedicine(): void {
    // A search would hide the new medicine, as if it had not been saved.
    closeSearch();
    navigation.navigate('MedicineEditor');
  }

  function renderMedicines({ overviews, omittedCount }: OverviewList): ReactNode {
    const matches = overviews.filter(({ medicine }) => matchesSearch(medicine.name, searchText));
    if (overviews.length === 0) {
      return (
        <EmptyState
          icon={Pill}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('add'), icon: Plus, onPress: addMedicine }}
        />
      );
    }
    if (matches.length === 0) {
      return (
        <EmptyState
          icon={Search}
          title={t('noMatch', { searchText: searchText.trim() })}
          action={{ label: t('showAll'), onPress: closeSearch }}
        />
      );
    }
    return (
      <MedicineGroups
        overviews={matches}
        omittedCount={omittedCount}
        isExpanded={isExpanded || searchText !== ''}
        onExpand={() => setIsExpanded(true)}
      />
    );
  }

  return (
    <TabScreen
      title={t('title')}
      actions={
        <>
          {hasMedicines && (
            <IconButton
              icon={isSearching ? X : Search}
              variant="surface"
              accessibilityLabel={t(isSearching ? 'closeSearch' : 'search')}
              onPress={isSearching ? closeSearch : () => setIsSearchOpen(true)}
            />
          )}
          <IconButton
            icon={History}
            variant="surface"
            accessibilityLabel={t('history')}
            onPress={() => navigation.navigate('History')}
          />
          {hasMedicines && (
            <IconButton
              icon={Plus}
              variant="primary"
              accessibilityLabel={t('add')}
              onPress={addMedicine}
            />
          )}
        </>
      }
      toolbar={
        isSearching && (
          <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
        )
      }
    >
      <ScreenScrollView>
        {!isSearching && (
          <>
            {hasMedicines && <ShortcutRow shortcuts={shortcuts} />}
            <NoticeStack>
              <ReminderBanners />
              <RefillNotices />
            </NoticeStack>
          </>
        )}
        <QueryView query={query}>{renderMedicines}</QueryView>
      </ScreenScrollView>
    </TabScreen>
  );
}
