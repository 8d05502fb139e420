import { screen } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';
import type { ReactTestInstance } from 'react-test-renderer';

import { pressButton } from './controls';
import { renderTab } from './renderApp';
import type { TestApp } from './TestApp';

const DOSE_LABEL_PATTERN = /([AP]M, (?:Pending|Taken|Skipped|Missed|Earlier))\b.*/s;

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getListIndex(element: ReactTestInstance | null): number {
  if (element === null) {
    return 0;
  }
  return typeof element.props.index === 'number'
    ? element.props.index
    : getListIndex(element.parent);
}

/** The buttons with a matching name, from top to bottom. */
export function listButtons(name: string | RegExp): ReactTestInstance[] {
  return sortBy(screen.queryAllByRole('button', { name }), getListIndex);
}

/** The accessibility label of each dose row on the screen, up to its status. */
export function listDoseRowLabels(): string[] {
  return listButtons(DOSE_LABEL_PATTERN).map(row =>
    (row.props.accessibilityLabel as string).replace(DOSE_LABEL_PATTERN, '$1'),
  );
}

export async function renderHistory(app: TestApp): Promise<void> {
  await renderTab(app, 'Medicines');
  await pressButton('History');
}
