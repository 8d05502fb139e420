import { type ReactElement, useState } from 'react';

import type { DateTimePickerProps } from '../../src/shared/platform/DateTimePickerProps';
import { SystemDialog } from './SystemDialog';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const [value, setValue] = useState(props.value);

  return (
    <SystemDialog {...props} onConfirm={() => props.onConfirm(value)}>
      <input
        type={props.mode}
        aria-label={props.title}
        lang={props.localeTag}
        min={props.minimumDate}
        max={props.maximumDate}
        value={value}
        onChange={event => setValue(event.target.value)}
        required
        autoFocus
      />
    </SystemDialog>
  );
}
