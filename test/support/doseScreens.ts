import { screen } from '@testing-library/react-native';

import { pressButton } from './controls';
import { renderTab } from './renderApp';
import type { TestApp } from './TestApp';

/** The accessibility label of each dose row on the screen, from top to bottom. */
export function listDoseRowLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /[AP]M, (Pending|Taken|Skipped|Missed)\b/ })
    .map(row => row.props.accessibilityLabel as string);
}

export async function renderHistory(app: TestApp): Promise<void> {
  await renderTab(app, 'Medicines');
  await pressButton('History');
}
