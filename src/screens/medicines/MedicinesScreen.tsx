import History from 'lucide-react-native/icons/history';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MedicineOverview } from '../../features/doses/medicineOverviews';
import { useMedicineOverviews } from '../../features/doses/useMedicineOverviews';
import { matchesSearch } from '../../features/medicines/medicineNames';
import { useRootNavigation } from '../../shared/navigation/routes';
import { FloatingAddButton } from '../../shared/ui/buttons/FloatingAddButton';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { SearchField } from '../../shared/ui/fields/SearchField';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { TabScreen } from '../../shared/ui/layout/TabScreen';
import { RefillNotices } from '../../widgets/medicines/RefillNotices';
import { ReminderBanners } from '../../widgets/reminders/ReminderBanners';
import { MedicineGroups } from './MedicineGroups';

export function MedicinesScreen(): ReactNode {
  const { t } = useTranslation('medicineList');
  const navigation = useRootNavigation();
  const query = useMedicineOverviews();
  const [searchText, setSearchText] = useState('');
  const hasMedicines = Boolean(query.data?.length);
  const isSearching = hasMedicines && searchText.trim() !== '';

  function addMedicine(): void {
    // A search would hide the new medicine, as if it had not been saved.
    setSearchText('');
    navigation.navigate('MedicineEditor');
  }

  function renderMedicines(overviews: MedicineOverview[]): ReactNode {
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
          title={t('noMatch.title', { searchText: searchText.trim() })}
          action={{ label: t('noMatch.showAll'), onPress: () => setSearchText('') }}
        />
      );
    }
    return <MedicineGroups overviews={matches} />;
  }

  return (
    <TabScreen
      title={t('title')}
      actions={
        <IconButton
          icon={History}
          variant="surface"
          accessibilityLabel={t('history')}
          onPress={() => navigation.navigate('History')}
        />
      }
      toolbar={
        hasMedicines && (
          <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
        )
      }
    >
      <ScreenScrollView hasAddButton={hasMedicines}>
        {!isSearching && (
          <>
            <ReminderBanners />
            <RefillNotices />
          </>
        )}
        <QueryView query={query}>{renderMedicines}</QueryView>
      </ScreenScrollView>
      {hasMedicines && <FloatingAddButton accessibilityLabel={t('add')} onPress={addMedicine} />}
    </TabScreen>
  );
}
