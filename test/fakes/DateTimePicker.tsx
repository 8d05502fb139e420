import { type ReactElement, useState } from 'react';
import { Button, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '../../src/shared/platform/DateTimePickerProps';

const VALUE_PATTERNS = { date: /^\d{4}-\d\d-\d\d$/, time: /^([01]\d|2[0-3]):[0-5]\d$/ };

/** Throws for a value that the native picker would not offer. */
function assertSelectable(value: string, props: DateTimePickerProps): void {
  const { mode, minimumDate = value, maximumDate = value } = props;
  if (!VALUE_PATTERNS[mode].test(value)) {
    throw new RangeError(`value must match ${VALUE_PATTERNS[mode].source}, received ${value}`);
  }
  if (mode === 'date' && (value < minimumDate || value > maximumDate)) {
    throw new RangeError(`value must be between minimumDate and maximumDate, received ${value}`);
  }
}

/** A test changes the text of the field labeled `title`, then presses the `confirmLabel` button. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { title, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const [value, setValue] = useState(props.value);

  function confirmValue(): void {
    assertSelectable(value, props);
    onConfirm(value);
  }

  return (
    <View testID="dateTimePicker">
      <TextInput aria-label={title} value={value} onChangeText={setValue} />
      <Button title={cancelLabel} onPress={() => onCancel()} />
      <Button title={confirmLabel} onPress={confirmValue} />
    </View>
  );
}
