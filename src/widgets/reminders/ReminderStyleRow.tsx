import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { REMINDER_STYLES, type ReminderStyle } from '../../features/medicines/medicine';
import { useReminderStatus } from '../../features/reminders/reminderStatusSlice';
import type { IconComponent } from '../../shared/ui/icons/Icon';
import { ListRow } from '../../shared/ui/rows/ListRow';
import { ChoiceSheetTrigger } from '../../shared/ui/sheets/ChoiceSheetTrigger';

interface ReminderStyleRowProps {
  value: ReminderStyle;
  onChange: (value: ReminderStyle) => unknown;
}

const STYLE_ICONS: Record<ReminderStyle, IconComponent> = {
  standard: Bell,
  insistent: AlarmClock,
  none: BellOff,
};

/** What an insistent notification does on this phone. Only a channel can use the alarm stream. */
export function useInsistentDescription(): string {
  const { t } = useTranslation('settings');
  const { permissions } = useReminderStatus();
  const hasChannels = permissions !== null && permissions.isChannelAllowed !== null;
  return t(hasChannels ? 'reminderStyle.insistent.android' : 'reminderStyle.insistent.ios');
}

/** A row for a list `Card`, which opens a sheet of the reminder styles. */
export function ReminderStyleRow({ value, onChange }: ReminderStyleRowProps): ReactNode {
  const { t } = useTranslation('settings');
  const insistentDescription = useInsistentDescription();
  const title = t('reminderStyle.title');
  const options = REMINDER_STYLES.map(style => ({
    value: style,
    icon: STYLE_ICONS[style],
    label: t(`reminderStyle.${style}.label`),
    description:
      style === 'insistent' ? insistentDescription : t(`reminderStyle.${style}.description`),
  }));

  return (
    <ChoiceSheetTrigger label={title} options={options} value={value} onChange={onChange}>
      {({ valueLabel, openSheet }) => (
        <ListRow icon={STYLE_ICONS[value]} title={title} value={valueLabel} onPress={openSheet} />
      )}
    </ChoiceSheetTrigger>
  );
}
