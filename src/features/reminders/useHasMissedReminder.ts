import { useDatabaseQuery } from '../../shared/database/useDatabaseQuery';
import { hasMissedReminder } from './missedReminder';

export function useHasMissedReminder(): boolean {
  return useDatabaseQuery(['doses', 'hasMissedReminder'], hasMissedReminder).data ?? false;
}
