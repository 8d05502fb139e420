import type { ReactNode } from 'react';

import type { MedicineOverview } from '../../features/doses/medicineOverviews';
import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { useToday } from '../../shared/time/useClock';
import { ProgressBar } from '../../shared/ui/progress/ProgressBar';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { describeFormAndDose } from './describeFormAndDose';
import { MedicineShape } from './MedicineShape';
import { NextDoseLabel } from './NextDoseLabel';
import { listProgressBars } from './progressBars';

interface MedicineRowProps {
  overview: MedicineOverview;
}

/** Opens the medicine's editor when pressed. */
export function MedicineRow({ overview }: MedicineRowProps): ReactNode {
  const localization = useLocalization();
  const navigation = useRootNavigation();
  const today = useToday();
  const { medicine } = overview;
  const bars = listProgressBars(overview, today, localization);

  return (
    <ItemRow
      leading={<MedicineShape appearance={medicine} />}
      title={medicine.name}
      subtitle={describeFormAndDose(medicine, today, localization)}
      trailing={<NextDoseLabel overview={overview} />}
      footer={bars.length > 0 && bars.map(bar => <ProgressBar key={bar.label} {...bar} />)}
      onPress={() => navigation.navigate('MedicineEditor', { medicineId: medicine.id })}
    />
  );
}
