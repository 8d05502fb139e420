import type { ReactNode } from 'react';

import type { MedicineOverview } from '../../features/doses/medicineOverviews';
import {
  describeFormAndDose,
  describePlannedDates,
} from '../../features/medicines/regimen/describeRegimen';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { useToday } from '../../shared/time/useClock';
import { ProgressBar } from '../../shared/ui/progress/ProgressBar';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { Text } from '../../shared/ui/text/Text';
import { MedicineName } from './MedicineName';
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
  const version = getVersionOnDate(medicine, today);
  const bars = listProgressBars(overview, today, localization);

  return (
    <ItemRow
      leading={<MedicineShape appearance={medicine} />}
      title={<MedicineName name={medicine.name} strength={version.strength} />}
      subtitle={
        <>
          {describeFormAndDose(medicine.form, version, localization)}
          {describePlannedDates(medicine, today, localization).map(line => (
            <Text key={line} variant="label" color="accent">{`\n${line}`}</Text>
          ))}
        </>
      }
      wrapsTexts
      trailing={<NextDoseLabel overview={overview} />}
      footer={bars.length > 0 && bars.map(bar => <ProgressBar key={bar.label} {...bar} />)}
      onPress={() => navigation.navigate('MedicineEditor', { medicineId: medicine.id })}
    />
  );
}
