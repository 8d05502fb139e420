import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import type { Medicine } from '../../medicines/medicine';
import { listMedicines } from '../../medicines/medicineRepository';

/** Includes paused and finished medicines, since a dose can be logged for any past day. */
export function useLoggableMedicines(): UseQueryResult<Medicine[]> {
  return useDatabaseQuery(['doses', 'loggableMedicines'], (database, { today }) =>
    listMedicines(database, today),
  );
}
