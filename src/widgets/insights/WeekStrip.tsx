import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDailyDoseCounts } from '../../features/insights/dayDoses';
import { useLatestDate } from '../../features/insights/period';
import { useFormatter } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { addDays, getEarlierDate, getWeekRange, type LocalDate } from '../../shared/time/localDate';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { DateTimePickerModal } from '../../shared/ui/pickers/DateTimePickerModal';
import { CalendarCard } from '../doses/CalendarCard';
import { DayButton } from '../doses/DayButton';

interface WeekStripProps {
  /** The selected date, whose week is shown. */
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function WeekStrip({ date, onChange }: WeekStripProps): ReactNode {
  const { t } = useTranslation('insights');
  const { orderedWeekdays } = useFormatter();
  const latestDate = useLatestDate();
  const week = useDailyDoseCounts(getWeekRange(date, orderedWeekdays));
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const buttons = (
    <>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('day.previousWeek')}
        onPress={() => onChange(addDays(date, -week.length))}
      />
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={t('day.nextWeek')}
        isDisabled={week.some(day => day.localDate === latestDate)}
        onPress={() => onChange(getEarlierDate(addDays(date, week.length), latestDate))}
      />
      <IconButton
        icon={CalendarDays}
        accessibilityLabel={t('day.chooseDate')}
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimePickerModal
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        mode="date"
        title={t('day.chooseDate')}
        value={date}
        maximumDate={latestDate}
        onConfirm={onChange}
      />
    </>
  );

  return (
    <CalendarCard date={date} buttons={buttons}>
      <View style={styles.days}>
        {week.map(day => (
          <DayButton
            key={day.localDate}
            day={day}
            variant="week"
            isSelected={day.localDate === date}
            isDisabled={day.localDate > latestDate}
            onPress={() => onChange(day.localDate)}
          />
        ))}
      </View>
    </CalendarCard>
  );
}

const useStyles = createStyleHook(() => ({
  days: { flexDirection: 'row' },
}));
