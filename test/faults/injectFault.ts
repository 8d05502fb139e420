import memoize from 'lodash/memoize';
import tap from 'lodash/tap';

import type { TestApp } from '../support/TestApp';

export interface Fault {
  callIndex: number;
  /** Fails every later call too, which also stands for a process that ends at `callIndex`. */
  isPersistent: boolean;
}

function listFallibleMethods({ services }: TestApp): [object, string[]][] {
  return [
    [services.databaseDriver, ['listFileIds', 'open', 'deleteFilesExcept']],
    [services.keychain, ['readPasswordRecord', 'writePasswordRecord', 'deletePasswordRecord']],
    [services.biometrics, ['createToken', 'authenticate', 'deleteToken']],
    [services.flagStore, ['getFlag', 'setFlag', 'clearFlag']],
    [services.fileStore, ['writePhoto', 'readPhoto', 'deletePhotosExcept', 'deleteTemporaryFiles']],
    [services.fileDialogs, ['saveFile', 'openFile']],
    [services.pdfExporter, ['savePdf']],
    [services.photoPicker, ['pickPhoto']],
    [services.systemSettings, ['openPage']],
    [services.crypto, ['getRandomValues']],
    [services.crypto.subtle, ['importKey', 'deriveBits', 'encrypt', 'decrypt']],
    [services.reminderPermissions, ['getStatus', 'requestNotificationPermission']],
    [
      services.reminderScheduler,
      ['setLabels', 'schedule', 'cancel', 'cancelAll', 'listPending', 'listDelivered'],
    ],
  ];
}

/** Records each fallible call in `calls`, and fails those that `fault` selects, until `restore`. */
export async function injectFault(app: TestApp, fault: Fault | null) {
  const calls: string[] = [];
  const restoreFunctions: (() => void)[] = [];

  function shouldFail(call: string): boolean {
    // SQLite also rolls back an open transaction when its process ends.
    if (fault === null || call === 'execute ROLLBACK') {
      return false;
    }
    const callIndex = calls.length - 1;
    return fault.isPersistent ? callIndex >= fault.callIndex : callIndex === fault.callIndex;
  }

  function interceptMethod(service: object, methodName: string): void {
    const runMethod = service[methodName];
    const isSynchronous = methodName === 'execute' || methodName === 'getRandomValues';
    restoreFunctions.push(() => Object.assign(service, { [methodName]: runMethod }));
    service[methodName] = (...callArguments) => {
      const call = methodName === 'execute' ? `execute ${callArguments[0]}` : methodName;
      calls.push(call);
      if (!shouldFail(call)) {
        return runMethod(...callArguments);
      }
      const error = new Error(`Injected failure of ${methodName}`);
      if (isSynchronous) {
        throw error;
      }
      return Promise.reject(error);
    };
  }

  const { databaseDriver } = app.services;
  const openFile = databaseDriver.open;
  const interceptStatements = memoize(database => interceptMethod(database, 'execute'));
  databaseDriver.open = async fileId => tap(await openFile(fileId), interceptStatements);
  restoreFunctions.push(() => Object.assign(databaseDriver, { open: openFile }));
  await Promise.all((await databaseDriver.listFileIds()).map(databaseDriver.open));

  for (const [service, methodNames] of listFallibleMethods(app)) {
    methodNames.forEach(methodName => interceptMethod(service, methodName));
  }
  return {
    calls,
    restore: () => restoreFunctions.reverse().forEach(restoreMethod => restoreMethod()),
  };
}
