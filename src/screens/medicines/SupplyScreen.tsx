import PillBottle from 'lucide-react-native/icons/pill-bottle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMedicineOverview } from '../../features/doses/medicineOverviews';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { SupplyForm } from './SupplyForm';

export function SupplyScreen({ route, navigation }: RootScreenProps<'Supply'>): ReactNode {
  const { t } = useTranslation(['medicineList', 'common']);
  const query = useMedicineOverview(route.params.medicineId);
  const overview = query.data;

  if (overview?.supply) {
    return <SupplyForm medicine={overview.medicine} supply={overview.supply} />;
  }
  const closeAction = { label: t('common:close'), onPress: () => navigation.goBack() };
  return (
    <FormScreen title={t('supply.title')}>
      <QueryView query={query}>
        {() => <EmptyState icon={PillBottle} title={t('supply.untracked')} action={closeAction} />}
      </QueryView>
    </FormScreen>
  );
}
