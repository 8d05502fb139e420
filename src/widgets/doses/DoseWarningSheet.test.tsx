import { act, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/support/renderComponent';
import { DoseWarningSheet } from './DoseWarningSheet';

jest.useFakeTimers();

it.each([
  [499, true],
  [500, false],
])('has a disabled confirmation %i ms after opening: %s', async (elapsedMs, disabled) => {
  const warning = {
    title: 'Title',
    message: 'Message',
    confirmLabel: 'Confirm',
    onConfirm: jest.fn(),
  };
  renderComponent(<DoseWarningSheet warning={warning} onClose={jest.fn()} />);

  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));

  expect(screen.getByRole('button', { name: 'Confirm', disabled })).toBeOnTheScreen();
});
