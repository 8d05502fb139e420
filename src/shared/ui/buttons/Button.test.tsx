import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

describe('Button', () => {
  it('ignores a second press while the promise of the first is pending', () => {
    const onPress = jest.fn(() => new Promise(jest.fn()));
    render(<Button label="Save" onPress={onPress} />);

    pressSave();
    pressSave();

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('accepts a press after the previous promise has resolved', async () => {
    const onPress = jest.fn(() => Promise.resolve());
    render(<Button label="Save" onPress={onPress} />);
    pressSave();
    await act(() => Promise.resolve());

    pressSave();

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it('is disabled while isLoading is true', () => {
    render(<Button label="Save" isLoading onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
