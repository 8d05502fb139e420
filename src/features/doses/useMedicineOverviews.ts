import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import { listMedicineOverviews, type MedicineOverview } from './medicineOverviews';

export function useMedicineOverviews(): UseQueryResult<MedicineOverview[]> {
  return useDatabaseQuery(['doses', 'medicineOverviews'], listMedicineOverviews);
}
