import { useCallback, useEffect, useState } from 'react';

import type { CommandContext } from '../commands/CommandContext';
import type { FatalErrorKind } from '../screens/errors/FatalErrorScreen';
import { NewerSchemaError } from '../shared/database/migrations/migrateDatabase';
import type { AppRuntime } from './createAppRuntime';

type StartupState =
  | { status: 'opening' }
  | { status: 'ready'; context: CommandContext }
  | { status: 'failed'; errorKind: FatalErrorKind };

/** Opens the database, and hides the launch screen once there is something to show. */
export function useStartup({ getContext, services }: AppRuntime): {
  state: StartupState;
  retryStartup: () => void;
} {
  const [state, setState] = useState<StartupState>({ status: 'opening' });
  const isOpening = state.status === 'opening';

  const openContext = useCallback(() => {
    getContext().then(
      context => setState({ status: 'ready', context }),
      (error: unknown) => {
        services.logger.logError('startup', error);
        setState({
          status: 'failed',
          errorKind: error instanceof NewerSchemaError ? 'newerDatabase' : 'database',
        });
      },
    );
  }, [getContext, services]);

  useEffect(openContext, [openContext]);

  useEffect(() => {
    if (!isOpening) {
      services.launchScreen
        .hide()
        .catch((error: unknown) => services.logger.logError('hideLaunchScreen', error));
    }
  }, [isOpening, services]);

  return { state, retryStartup: openContext };
}
