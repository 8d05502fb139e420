import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import type { TestApp } from './TestApp';

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function pickValue(pickerTitle: string, value: string): Promise<void> {
  fireEvent.changeText(screen.getByRole('spinbutton', { name: pickerTitle }), value);
  await pressControl('Done');
}

export async function openMedicines(app: TestApp): Promise<void> {
  await renderApp(app);
  await pressControl('Medicines', 'tab');
}

/** Opens the editor, and enters Metformin 500 mg without saving it. */
export async function enterNewMedicine(app: TestApp): Promise<void> {
  await openMedicines(app);
  await pressControl('Add medicine');
  await fillField('Name', 'Metformin');
  await fillField('Dose', '500');
}
