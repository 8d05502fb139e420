import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../i18n/localization';
import type { DateTimePickerProps } from '../../platform/DateTimePickerProps';
import { clampDate, type LocalDate } from '../../time/localDate';
import { useToday } from '../../time/useClock';
import type { IconComponent } from '../icons/Icon';
import { FormRow } from '../rows/FormRow';
import { DateTimePickerModal } from './DateTimePickerModal';

interface DateRowProps extends Pick<DateTimePickerProps, 'title' | 'minimumDate' | 'maximumDate'> {
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  /** Defaults to a calendar. */
  icon?: IconComponent;
  /** Shown while `value` is null, such as "No end date". */
  placeholder?: string;
  /** Where the picker opens while `value` is null. Defaults to today. */
  initialPickerDate?: LocalDate;
  /** For an optional date: adds a clear button while there is a `value`. */
  onClear?: () => void;
  error?: string;
}

/** A `ListRow` that shows a date and opens the date picker. */
export function DateRow({
  title,
  value,
  onChange,
  icon = Calendar,
  placeholder,
  initialPickerDate,
  onClear,
  error,
  minimumDate,
  maximumDate,
}: DateRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const clearAction = onClear && { label: t('clearDate', { label: title }), onPress: onClear };

  return (
    <View>
      <FormRow
        icon={icon}
        title={title}
        value={value === null ? placeholder : formatRelativeDate(value, today)}
        error={error}
        removeAction={value === null ? undefined : clearAction}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePickerModal
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        mode="date"
        title={title}
        value={value ?? clampDate(initialPickerDate ?? today, minimumDate, maximumDate)}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onConfirm={onChange}
      />
    </View>
  );
}
