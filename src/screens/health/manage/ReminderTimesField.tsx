import sortBy from 'lodash/sortBy';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { MAX_REMINDER_TIME_COUNT } from '../../../features/readings/reminders/reminderRepository';
import { useLocalization } from '../../../shared/i18n/localization';
import type { LocalTime } from '../../../shared/time/localTime';
import { IconButton } from '../../../shared/ui/buttons/IconButton';
import { ChipRow } from '../../../shared/ui/choices/ChipRow';
import { RemovableChip } from '../../../shared/ui/choices/RemovableChip';
import { Field } from '../../../shared/ui/fields/Field';
import { DateTimePickerModal } from '../../../shared/ui/pickers/DateTimePickerModal';

const DEFAULT_NEW_TIME: LocalTime = '20:00';

interface ReminderTimesFieldProps {
  times: LocalTime[];
  error?: string;
  onChange: (times: LocalTime[]) => void;
}

export function ReminderTimesField({ times, error, onChange }: ReminderTimesFieldProps): ReactNode {
  const { t, formatter } = useLocalization();
  // A `pickerIndex` past the last time adds a time.
  const [pickerIndex, setPickerIndex] = useState<number | null>(null);

  function omitTime(omittedIndex: number): LocalTime[] {
    return times.filter((_, index) => index !== omittedIndex);
  }

  return (
    <Field label={t('readings:reminder.times')} error={error}>
      <ChipRow>
        {times.map(formatter.formatTime).map((time, index) => (
          <RemovableChip
            key={index}
            label={time}
            accessibilityLabel={t('readings:reminder.changeTime', { time })}
            onPress={() => setPickerIndex(index)}
            onRemove={times.length > 1 ? () => onChange(omitTime(index)) : undefined}
          />
        ))}
        {times.length < MAX_REMINDER_TIME_COUNT && (
          <IconButton
            icon={Plus}
            variant="muted"
            accessibilityLabel={t('readings:reminder.addTime')}
            onPress={() => setPickerIndex(times.length)}
          />
        )}
      </ChipRow>
      {pickerIndex !== null && (
        <DateTimePickerModal
          isOpen
          mode="time"
          title={t('readings:editor.time')}
          value={times[pickerIndex] ?? DEFAULT_NEW_TIME}
          onConfirm={time => onChange(sortBy([...omitTime(pickerIndex), time]))}
          onClose={() => setPickerIndex(null)}
        />
      )}
    </Field>
  );
}
