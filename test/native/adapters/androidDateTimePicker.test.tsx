import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '../../../src/native/DateTimePicker';
import { buildPickerProps } from '../mocks/buildPickerProps';

const mockRenderDialog = jest.fn().mockReturnValue(null);

jest.mock('react-native-localize', () => ({ getTimeZone: () => 'GMT+05:30' }));
jest.mock(
  '@react-native-community/datetimepicker',
  () => (props: object) => mockRenderDialog(props),
);
// Jest resolves platform-specific files for iOS.
jest.mock('react-native-modal-datetime-picker', () =>
  jest.requireActual('react-native-modal-datetime-picker/src/DateTimePickerModal.android'),
);
jest.replaceProperty(Platform, 'OS', 'android');

function getDialogProps() {
  return mockRenderDialog.mock.lastCall[0];
}

describe('DateTimePicker on Android', () => {
  it("passes each date as noon in the device's zone", () => {
    const props = buildPickerProps({ minimumDate: '2027-01-31', maximumDate: '2027-02-02' });

    render(<DateTimePicker {...props} />);

    expect(getDialogProps()).toMatchObject({
      value: new Date('2027-02-01T06:30:00Z'),
      minimumDate: new Date('2027-01-31T06:30:00Z'),
      maximumDate: new Date('2027-02-02T06:30:00Z'),
    });
  });

  it('localizes the buttons', () => {
    render(<DateTimePicker {...buildPickerProps()} />);

    expect(getDialogProps()).toMatchObject({
      positiveButton: { label: 'Fertig' },
      negativeButton: { label: 'Abbrechen' },
    });
  });

  it('does not reset the dialog when its parent renders', () => {
    const { rerender } = render(<DateTimePicker {...buildPickerProps()} />);
    mockRenderDialog.mockClear();

    rerender(<DateTimePicker {...buildPickerProps()} />);

    expect(mockRenderDialog).not.toHaveBeenCalled();
  });

  it('confirms through the latest onConfirm', () => {
    const { rerender } = render(<DateTimePicker {...buildPickerProps()} />);
    const latestProps = buildPickerProps();
    rerender(<DateTimePicker {...latestProps} />);

    getDialogProps().onChange({ type: 'set' }, new Date('2027-02-09T18:00:00Z'));

    expect(latestProps.onConfirm).toHaveBeenCalledWith('2027-02-09');
  });

  it('cancels when the dialog is dismissed', () => {
    const props = buildPickerProps();
    render(<DateTimePicker {...props} />);

    getDialogProps().onChange({ type: 'dismissed' });

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});
