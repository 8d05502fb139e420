import CirclePause from 'lucide-react-native/icons/circle-pause';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverviewList } from '../../features/doses/medicineOverviews';
import { allowsPauseMode } from '../../features/doses/pausing/pauseRequest';
import type { Medicine } from '../../features/medicines/medicine';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { useToday } from '../../shared/time/useClock';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { PauseForm } from './PauseForm';

export function PauseMedicinesScreen({
  route,
  navigation,
}: RootScreenProps<'PauseMedicines'>): ReactNode {
  const { t } = useTranslation(['pauses', 'common']);
  const { mode, medicineId } = route.params;
  const query = useOverviewList();
  const today = useToday();
  // Keeps the first `query.data`, since a save changes each status before the screen has closed.
  const [medicines, setMedicines] = useState<Medicine[] | null>(null);
  if (medicines === null && query.data) {
    setMedicines(
      query.data.overviews
        .filter(overview => allowsPauseMode(overview, mode, today))
        .map(overview => overview.medicine),
    );
  }

  if (medicines?.length) {
    return <PauseForm mode={mode} medicines={medicines} initialMedicineId={medicineId} />;
  }
  const closeAction = { label: t('common:close'), onPress: () => navigation.goBack() };
  return (
    <FormScreen title={t(`${mode}.title`)}>
      <QueryView query={query}>
        {() => <EmptyState icon={CirclePause} title={t(`${mode}.empty`)} action={closeAction} />}
      </QueryView>
    </FormScreen>
  );
}
