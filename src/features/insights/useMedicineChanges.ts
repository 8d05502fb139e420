import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import type { DateRange } from '../../shared/time/localDate';
import { listMedicineChanges, type MedicineChange } from '../medicines/regimen/medicineChanges';

export function useMedicineChanges(range: DateRange): UseQueryResult<MedicineChange[]> {
  return useDatabaseQuery(['doses', 'medicineChanges', range], database =>
    listMedicineChanges(database, range),
  );
}
