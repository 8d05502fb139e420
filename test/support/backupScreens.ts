import { act, screen } from '@testing-library/react-native';

import { TEST_PASSPHRASE } from '../../dev/scenarios/testPassword';
import { readFormat1File } from './backup';
import { fillField, pressButton } from './controls';
import type { TestApp } from './TestApp';

const POLL_INTERVAL_MS = 50;

export async function waitForProgressEnd(): Promise<void> {
  // Waits inside `act`, since progress updates arrive from timers.
  while (screen.queryByRole('progressbar')) {
    await act(() => new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS)));
  }
}

export async function chooseBackupFile(app: TestApp, file = readFormat1File()): Promise<void> {
  app.services.fileDialogs.setNextFile(file);
  await pressButton('Restore a backup');
  await pressButton('Choose file');
}

export async function submitPassphrase(passphrase = TEST_PASSPHRASE): Promise<void> {
  await fillField('Passphrase', passphrase);
  await pressButton('Open backup');
  await waitForProgressEnd();
}
