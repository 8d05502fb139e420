import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { runGuardedTap } from './touchGuard';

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

describe('a Button that a tap has just revealed', () => {
  const TOUCH_EVENT = { nativeEvent: { pageX: 100, pageY: 100 } };
  let onPress;
  let button;

  beforeEach(() => {
    jest.useFakeTimers();
    onPress = jest.fn();
    runGuardedTap({}, { x: 100, y: 100 }, jest.fn());
    render(<Button label="Delete" onPress={onPress} />);
    button = screen.getByRole('button', { name: 'Delete' });
  });

  afterEach(() => jest.useRealTimers());

  it('ignores a touch', () => {
    fireEvent.press(button, TOUCH_EVENT);

    expect(onPress).not.toHaveBeenCalled();
  });

  it('ignores a touch that is held for more than 400 ms', () => {
    fireEvent(button, 'pressIn', TOUCH_EVENT);
    jest.advanceTimersByTime(500);

    fireEvent.press(button, TOUCH_EVENT);

    expect(onPress).not.toHaveBeenCalled();
  });

  it.each([
    ['VoiceOver', 'accessibilityTap'],
    ['TalkBack', 'click'],
  ])('accepts an activation by %s', (_screenReader, eventName) => {
    fireEvent(button, eventName, { nativeEvent: {} });

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
