import { fillField, pressButton } from './controls';
import { renderTab } from './renderApp';
import type { TestApp } from './TestApp';

/** Opens the editor, and enters Metformin 500 mg without saving it. */
export async function enterNewMedicine(app: TestApp): Promise<void> {
  await renderTab(app, 'Medicines');
  await pressButton('Add medicine');
  await fillField('Name', 'Metformin');
  await fillField('Dose', '500');
}
