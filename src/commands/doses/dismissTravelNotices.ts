import { updateRefreshState } from '../../features/doses/scheduling/refreshStateRepository';
import type { CommandContext } from '../CommandContext';
import { runWrite } from '../runWrite';

export function dismissTravelNotices(context: CommandContext): Promise<void> {
  return runWrite(context, ['doses'], database =>
    updateRefreshState(database, { offsetChangedAt: null }),
  );
}
