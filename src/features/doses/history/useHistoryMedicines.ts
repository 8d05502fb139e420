import { useDatabaseValue } from '../../../shared/database/useDatabaseQuery';
import type { Medicine } from '../../medicines/medicine';
import { listMedicinesWithHistory } from '../../medicines/medicineRepository';

export function useHistoryMedicines(): Medicine[] {
  return useDatabaseValue(['doses', 'historyMedicines'], listMedicinesWithHistory);
}
