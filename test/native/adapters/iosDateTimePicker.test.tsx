import NativePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateTimePicker } from '../../../src/native/DateTimePicker';
import { buildPickerProps } from '../mocks/buildPickerProps';

jest.mock('react-native-localize', () => ({ getTimeZone: () => 'America/Los_Angeles' }));
jest.useFakeTimers();

beforeEach(() => {
  // modal-datetime-picker passes `onChange`, for which the native picker prints a deprecation.
  jest.spyOn(console, 'warn').mockImplementation();
});

function getNativePicker() {
  return screen.UNSAFE_getByType(NativePicker);
}

describe('DateTimePicker on iOS', () => {
  it.each([
    ['date', '2027-02-01', 'America/Los_Angeles', '2027-02-01T20:00:00Z'],
    ['time', '02:30', 'UTC', '2000-01-01T02:30:00Z'],
  ] as const)('shows the %s %s in %s', (mode, value, timeZoneName, expectedInstant) => {
    render(<DateTimePicker {...buildPickerProps({ mode, value })} />);

    expect(getNativePicker().props).toMatchObject({
      timeZoneName,
      value: new Date(expectedInstant),
    });
  });

  it.each([
    ['date', '2027-02-01', '2027-03-15T06:30:00Z', '2027-03-14'],
    ['time', '08:00', '2000-01-01T23:45:00Z', '23:45'],
  ] as const)('confirms the picked %s', (mode, value, pickedInstant, expectedValue) => {
    const props = buildPickerProps({ mode, value });
    render(<DateTimePicker {...props} />);

    fireEvent(getNativePicker(), 'change', {}, new Date(pickedInstant));
    fireEvent.press(screen.getByRole('button', { name: 'Fertig' }));

    expect(props.onConfirm).toHaveBeenCalledWith(expectedValue);
  });

  it.each([
    [{ minimumDate: '2027-02-10' }, '2027-02-10'],
    [{ maximumDate: '2027-01-20' }, '2027-01-20'],
  ])('confirms the bound for a value outside %j', (bounds, expectedDate) => {
    const props = buildPickerProps(bounds);
    render(<DateTimePicker {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Fertig' }));

    expect(props.onConfirm).toHaveBeenCalledWith(expectedDate);
  });

  it('shows the title', () => {
    render(<DateTimePicker {...buildPickerProps()} />);

    expect(screen.getByRole('heading', { name: 'Startdatum' })).toBeOnTheScreen();
  });

  it('cancels', () => {
    const props = buildPickerProps();
    render(<DateTimePicker {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Abbrechen' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});
