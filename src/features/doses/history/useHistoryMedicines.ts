import { useDatabaseValue } from '../../../shared/database/useDatabaseQuery';
import type { LocalDate } from '../../../shared/time/localDate';
import type { Medicine } from '../../medicines/medicine';
import { listMedicinesWithEvents } from '../../medicines/medicineRepository';

export function useHistoryMedicines(today: LocalDate): Medicine[] {
  return useDatabaseValue(['doses', 'historyMedicines', today], database =>
    listMedicinesWithEvents(database, today),
  );
}
