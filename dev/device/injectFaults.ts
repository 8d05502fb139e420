import { createElement } from 'react';

import { isDamageError } from '../../src/shared/database/databaseErrors';
import type { Database, DatabaseFileId, SqlValue } from '../../src/shared/platform/DatabaseDriver';
import type { PlatformServices } from '../../src/shared/platform/PlatformServices';

export type FaultName =
  | 'none'
  | 'databaseError'
  | 'newerDatabase'
  | 'migrationError'
  | 'migrationDelay'
  | 'schedulerError'
  | 'keychainError'
  | 'fileError'
  | 'fileDelay'
  | 'pickerCrash';

const DELAY_POLL_INTERVAL_MS = 50;

const setBrowserTimeout = window.setTimeout.bind(window);

/** Returns services that fail in the way that `state.fault` names at the time of each call. */
export function injectFaults(
  services: PlatformServices,
  state: { fault: FaultName },
): PlatformServices {
  const { databaseDriver, fileDialogs, fileStore, keychain, reminderScheduler } = services;

  function throwOnFault(fault: FaultName): void {
    if (state.fault === fault) {
      throw new Error(`Simulated fault: ${fault}`);
    }
  }

  async function waitWhileFault(fault: FaultName): Promise<void> {
    while (state.fault === fault) {
      await new Promise(resolve => setTimeout(resolve, DELAY_POLL_INTERVAL_MS));
    }
  }

  /** A migration yields through a timer without a delay, so holding the next one suspends it. */
  function suspendMigration(): void {
    window.setTimeout = ((callback: () => void, delayMs?: number) => {
      if (delayMs !== 0) {
        return setBrowserTimeout(callback, delayMs);
      }
      window.setTimeout = setBrowserTimeout;
      return setBrowserTimeout(() => void waitWhileFault('migrationDelay').then(callback));
    }) as typeof window.setTimeout;
  }

  function addRejection<Parameters extends unknown[], Result>(
    fault: FaultName,
    method: (...parameters: Parameters) => Promise<Result>,
  ): typeof method {
    return async (...parameters) => {
      throwOnFault(fault);
      return method(...parameters);
    };
  }

  function addFileFaults<Parameters extends unknown[], Result>(
    method: (...parameters: Parameters) => Promise<Result>,
  ): typeof method {
    return async (...parameters) => {
      await waitWhileFault('fileDelay');
      return addRejection('fileError', method)(...parameters);
    };
  }

  async function openDatabase(fileId: DatabaseFileId): Promise<Database> {
    const database = await databaseDriver.open(fileId);
    return {
      execute<Row>(sql: string, parameters?: readonly SqlValue[]): Row[] {
        throwOnFault('databaseError');
        if (sql.startsWith('DROP TABLE')) {
          throwOnFault('migrationError');
          if (state.fault === 'migrationDelay') {
            suspendMigration();
          }
        }
        const reportsNewerSchema = state.fault === 'newerDatabase' && sql === 'PRAGMA user_version';
        return database.execute(
          reportsNewerSchema ? 'SELECT 999 AS user_version' : sql,
          parameters,
        );
      },
    };
  }

  return {
    ...services,
    databaseDriver: { ...databaseDriver, open: openDatabase },
    DateTimePicker(props) {
      throwOnFault('pickerCrash');
      return createElement(services.DateTimePicker, props);
    },
    fileDialogs: { ...fileDialogs, saveFile: addFileFaults(file => fileDialogs.saveFile(file)) },
    fileStore: {
      ...fileStore,
      deleteTemporaryFiles: addFileFaults(() => fileStore.deleteTemporaryFiles()),
    },
    keychain: {
      ...keychain,
      readPasswordRecord: addRejection('keychainError', () => keychain.readPasswordRecord()),
    },
    logger: {
      // Browser tests fail on console.error, but those of a fault or a damaged file are expected.
      logError: (operation, error) =>
        state.fault === 'none' && !isDamageError(error)
          ? services.logger.logError(operation, error)
          : console.warn(operation, error),
    },
    reminderScheduler: {
      ...reminderScheduler,
      listPending: addRejection('schedulerError', () => reminderScheduler.listPending()),
    },
  };
}
