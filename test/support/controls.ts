import { act, fireEvent, screen, within } from '@testing-library/react-native';

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Presses twice with no render in between. */
export async function doubleTapButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Opens a row's sheet and selects one of its options. */
export async function selectOption(rowName: string | RegExp, optionName: string): Promise<void> {
  await pressButton(rowName);
  await pressControl('radio', optionName);
}

/** Confirms `value` in the date or time picker that is open. */
export async function confirmPicker(title: string, value: string): Promise<void> {
  const picker = within(screen.getByTestId('dateTimePicker'));
  fireEvent.changeText(picker.getByLabelText(title), value);
  await act(async () => void fireEvent.press(picker.getByRole('button', { name: 'Done' })));
}

/** Opens the picker of the date or time row named `title`, and confirms `value`. */
export async function pickValue(title: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${title}`));
  await confirmPicker(title, value);
}

/** Uses the row's accessibility action, since Jest cannot swipe. */
export async function deleteRow(name: string | RegExp): Promise<void> {
  const row = await screen.findByRole('button', { name });
  await act(
    async () =>
      void fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
}
