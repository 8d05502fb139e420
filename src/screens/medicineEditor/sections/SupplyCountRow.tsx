import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMedicineOverview } from '../../../features/doses/medicineOverviews';
import { formatSupplyCount } from '../../../features/medicines/supply/supplyUnits';
import { useFormatter } from '../../../shared/i18n/localization';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { ListRow } from '../../../shared/ui/rows/ListRow';

interface SupplyCountRowProps {
  medicineId: string;
}

/** The count of a tracked supply changes with each dose, so it is not a field of the form. */
export function SupplyCountRow({ medicineId }: SupplyCountRowProps): ReactNode {
  const { t } = useTranslation(['medicineEditor', 'medicineList']);
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const supply = useMedicineOverview(medicineId).data?.supply;

  return (
    <ListRow
      icon={PackagePlus}
      title={t('supply.changeCount')}
      description={
        supply
          ? t('medicineList:progress.unitsLeft', {
              amount: formatSupplyCount(supply.remainingUnits, formatter),
            })
          : undefined
      }
      onPress={() => navigation.navigate('Supply', { medicineId })}
    />
  );
}
