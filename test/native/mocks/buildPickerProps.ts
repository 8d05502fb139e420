import type { DateTimePickerProps } from '../../../src/shared/platform/DateTimePickerProps';

export function buildPickerProps(
  overrides: Partial<DateTimePickerProps> = {},
): DateTimePickerProps {
  return {
    mode: 'date',
    value: '2027-02-01',
    title: 'Startdatum',
    confirmLabel: 'Fertig',
    cancelLabel: 'Abbrechen',
    localeTag: 'de-AT',
    colorScheme: 'light',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}
