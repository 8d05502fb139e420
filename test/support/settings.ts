import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import type { TestApp } from './TestApp';

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function renderSettings(app: TestApp): Promise<void> {
  await renderApp(app);
  await pressControl('tab', 'Settings');
}

/** Simulates a cold start, then opens the Settings tab. */
export async function restartToSettings(app: TestApp): Promise<void> {
  screen.unmount();
  await app.restartProcess();
  await renderSettings(app);
}

/** Opens a row's sheet and selects one of its options. */
export async function selectOption(rowName: string, optionName: string): Promise<void> {
  await pressControl('button', rowName);
  await pressControl('radio', optionName);
}
