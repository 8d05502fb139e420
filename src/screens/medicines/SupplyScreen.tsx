import PillBottle from 'lucide-react-native/icons/pill-bottle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMedicineOverviews } from '../../features/doses/medicineOverviews';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { SupplyForm } from './SupplyForm';

export function SupplyScreen({ route, navigation }: RootScreenProps<'Supply'>): ReactNode {
  const { t } = useTranslation(['medicineList', 'common']);
  const query = useMedicineOverviews();
  const overview = query.data?.find(({ medicine }) => medicine.id === route.params.medicineId);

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
