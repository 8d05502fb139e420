import { type ReactNode, useState } from 'react';

import { type CountedStatus, DOSE_STATUSES } from '../../features/doses/doseEvent';
import { type HistoryFilter, useHistoryMedicines } from '../../features/doses/history/doseHistory';
import { useLocalization } from '../../shared/i18n/localization';
import { useToday } from '../../shared/time/useClock';
import { ChipRow } from '../../shared/ui/choices/ChipRow';
import { createMedicineOption } from '../../widgets/medicines/createMedicineOption';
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
    const option = createMedicineOption(medicine, today, localization);
    return medicine.deletedAt === null
      ? option
      : { ...option, label: t('history:filter.deletedMedicine', { name: option.label }) };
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
