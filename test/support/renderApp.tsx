import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../src/app/App';
import { FakeDateTimePicker } from '../fakes/DateTimePicker';
import { pressControl } from './controls';
import type { TestApp } from './TestApp';

/** Mounts the whole UI in the foreground, and waits for the startup refresh. */
export async function renderApp(app: TestApp): Promise<void> {
  app.services.DateTimePicker = FakeDateTimePicker;
  app.services.appState.setStatus('active');
  render(<App runtime={app.runtime} />);
  await act(() => app.context.notificationSync.queue);
}

export async function renderTab(app: TestApp, tabName: string): Promise<void> {
  await renderApp(app);
  await pressControl('tab', tabName);
}

/** Simulates a cold start of an app that is rendered. */
export async function restartApp(app: TestApp): Promise<void> {
  screen.unmount();
  await app.restartProcess();
  await renderApp(app);
}
