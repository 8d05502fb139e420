import { createElement } from 'react';

import type { Database, SqlValue } from '../../src/shared/platform/DatabaseDriver';
import type { PlatformServices } from '../../src/shared/platform/PlatformServices';

export type FaultName =
  | 'none'
  | 'databaseError'
  | 'newerDatabase'
  | 'schedulerError'
  | 'keychainError'
  | 'fileError'
  | 'fileDelay'
  | 'pickerCrash';

const DELAY_POLL_INTERVAL_MS = 50;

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
      while (state.fault === 'fileDelay') {
        await new Promise(resolve => setTimeout(resolve, DELAY_POLL_INTERVAL_MS));
      }
      return addRejection('fileError', method)(...parameters);
    };
  }

  async function openDatabase(fileNumber: number): Promise<Database> {
    const database = await databaseDriver.open(fileNumber);
    return {
      execute<Row>(sql: string, parameters?: readonly SqlValue[]): Row[] {
        throwOnFault('databaseError');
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
      // Browser tests fail on console.error, but the errors that a fault causes are expected.
      logError: (operation, error) =>
        state.fault === 'none'
          ? services.logger.logError(operation, error)
          : console.warn(operation, error),
    },
    reminderScheduler: {
      ...reminderScheduler,
      listPending: addRejection('schedulerError', () => reminderScheduler.listPending()),
    },
  };
}
