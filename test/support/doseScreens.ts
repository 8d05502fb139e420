import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/widgets/doses/doubleTapInterval';
import { renderApp } from './renderApp';
import type { TestApp } from './TestApp';

/** The accessibility label of each dose row on the screen, from top to bottom. */
export function listDoseRowLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /[AP]M, (Pending|Taken|Skipped|Missed)\b/ })
    .map(row => row.props.accessibilityLabel as string);
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function waitForDoubleTapInterval(): Promise<void> {
  await act(() => new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS)));
}

/** Opens the picker of the date or time row named `title`, and confirms `value`. */
export async function pickValue(title: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${title}`));
  const picker = within(screen.getByTestId('dateTimePicker'));
  fireEvent.changeText(picker.getByLabelText(title), value);
  await act(async () => void fireEvent.press(picker.getByRole('button', { name: 'Done' })));
}

export function failDoseWrites(app: TestApp, statement: 'INSERT' | 'UPDATE' | 'DELETE'): void {
  app.database.execute(
    `CREATE TRIGGER fail_write BEFORE ${statement} ON dose_events
     BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );
}

export async function renderHistory(app: TestApp): Promise<void> {
  await renderApp(app);
  await pressControl('tab', 'Medicines');
  await pressButton('History');
}
