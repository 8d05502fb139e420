import { type ReactNode, useState } from 'react';

import { type CountedStatus, DOSE_STATUSES } from '../../features/doses/doseEvent';
import { type HistoryFilter, useHistoryMedicines } from '../../features/doses/history/doseHistory';
import { formatDoseRange } from '../../features/medicines/formatDose';
import { formatMedicineName } from '../../features/medicines/medicineNames';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { getDoseRange } from '../../features/medicines/schedule/doseRange';
import { useLocalization } from '../../shared/i18n/localization';
import { useToday } from '../../shared/time/useClock';
import { ChipRow } from '../../shared/ui/choices/ChipRow';
import { FilterChip } from './FilterChip';

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const [wasMedicineSheetOpened, setWasMedicineSheetOpened] = useState(false);
  const medicineOptions = useHistoryMedicines(today, wasMedicineSheetOpened).map(medicine => {
    const version = getVersionOnDate(medicine, today);
    const name = formatMedicineName({ name: medicine.name, strength: version.strength });
    return {
      value: medicine.id,
      label: medicine.deletedAt === null ? name : t('history:filter.deletedMedicine', { name }),
      description: formatDoseRange(getDoseRange(version), localization),
    };
  });
  const statusOptions = DOSE_STATUSES.map(status => ({
    value: status,
    label: t(`doses:status.${status}`),
  }));

  return (
    <ChipRow>
      <FilterChip<string | null>
        label={t('history:filter.medicine')}
        options={[{ value: null, label: t('history:filter.allMedicines') }, ...medicineOptions]}
        value={filter.medicineId}
        onOpen={() => setWasMedicineSheetOpened(true)}
        onChange={medicineId => onChange({ ...filter, medicineId })}
      />
      <FilterChip<CountedStatus | null>
        label={t('history:filter.status')}
        options={[{ value: null, label: t('history:filter.anyStatus') }, ...statusOptions]}
        value={filter.status}
        onChange={status => onChange({ ...filter, status })}
      />
    </ChipRow>
  );
}
