import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import type { Medicine } from '../../medicines/medicine';
import { listPostdatedMedicines } from './postdatedEdits';

/** Empty until the medicines are read. */
export function usePostdatedMedicines(): Medicine[] {
  return useDatabaseQuery(['doses', 'postdatedMedicines'], listPostdatedMedicines).data ?? [];
}
