import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../i18n/localization';
import type { LocalTime } from '../../time/localTime';
import type { IconComponent } from '../icons/Icon';
import { FormRow } from '../rows/FormRow';
import { DateTimePickerModal } from './DateTimePickerModal';

interface TimeRowProps {
  title: string;
  value: LocalTime;
  onChange: (time: LocalTime) => void;
  /** Defaults to a clock. */
  icon?: IconComponent;
  error?: string;
}

/** A `ListRow` that shows a time of day and opens the time picker. */
export function TimeRow({ title, value, onChange, icon = Clock, error }: TimeRowProps): ReactNode {
  const { formatTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <View>
      <FormRow
        icon={icon}
        title={title}
        value={formatTime(value)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePickerModal
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        mode="time"
        title={title}
        value={value}
        onConfirm={onChange}
      />
    </View>
  );
}
