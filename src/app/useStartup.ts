import throttle from 'lodash/throttle';
import { useCallback, useEffect, useState } from 'react';

import type { CommandContext } from '../commands/CommandContext';
import type { FatalErrorKind } from '../screens/errors/FatalErrorScreen';
import { MigrationError, NewerSchemaError } from '../shared/database/databaseErrors';
import type { AppRuntime } from './createAppRuntime';

/** A migration that ends sooner stays behind the launch screen. */
const PROGRESS_INTERVAL_MS = 250;

type StartupState =
  | { status: 'opening' }
  | { status: 'migrating'; progress: number }
  | { status: 'ready'; context: CommandContext }
  | { status: 'failed'; errorKind: FatalErrorKind };

function getErrorKind(error: unknown): FatalErrorKind {
  if (error instanceof NewerSchemaError) {
    return 'newerDatabase';
  }
  return error instanceof MigrationError ? 'migration' : 'database';
}

/** Opens the database, and hides the launch screen once there is something to show. */
export function useStartup({ getContext, onMigrationProgress, services }: AppRuntime): {
  state: StartupState;
  retryStartup: () => void;
} {
  const [state, setState] = useState<StartupState>({ status: 'opening' });

  const openContext = useCallback(() => {
    const showProgress = throttle(
      (progress: number) => setState({ status: 'migrating', progress }),
      PROGRESS_INTERVAL_MS,
      { leading: false },
    );
    const unsubscribe = onMigrationProgress(showProgress);
    getContext()
      .finally(() => {
        unsubscribe();
        showProgress.cancel();
      })
      .then(
        context => setState({ status: 'ready', context }),
        (error: unknown) => {
          services.logger.logError('startup', error);
          setState({ status: 'failed', errorKind: getErrorKind(error) });
        },
      );
  }, [getContext, onMigrationProgress, services]);

  useEffect(openContext, [openContext]);

  useEffect(() => {
    if (state.status !== 'opening') {
      services.launchScreen
        .hide()
        .catch((error: unknown) => services.logger.logError('hideLaunchScreen', error));
    }
  }, [state.status, services]);

  return { state, retryStartup: openContext };
}
