import type { LocalDate } from '../time/localDate';
import type { LocalTime } from '../time/localTime';
import type { ColorScheme } from './deviceSources';

/** The picker is a modal that is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A `LocalDate` in date mode, a `LocalTime` in time mode; `onConfirm` receives the same kind. */
  value: LocalDate | LocalTime;
  /** Inclusive; date mode only. */
  minimumDate?: LocalDate;
  /** Inclusive; date mode only. */
  maximumDate?: LocalDate;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** BCP 47 tag, such as `de-AT`. */
  localeTag: string;
  colorScheme: ColorScheme;
  onConfirm: (value: LocalDate | LocalTime) => void;
  onCancel: () => void;
}
