import { act, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/shared/ui/buttons/doubleTapInterval';
import { pressButton } from './controls';
import { renderTab } from './renderApp';
import type { TestApp } from './TestApp';

/** The accessibility label of each dose row on the screen, from top to bottom. */
export function listDoseRowLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /[AP]M, (Pending|Taken|Skipped|Missed)\b/ })
    .map(row => row.props.accessibilityLabel as string);
}

export async function waitForDoubleTapInterval(): Promise<void> {
  await act(() => new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS)));
}

export async function renderHistory(app: TestApp): Promise<void> {
  await renderTab(app, 'Medicines');
  await pressButton('History');
}
