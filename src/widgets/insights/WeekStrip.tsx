import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DailyDoseCounts } from '../../features/insights/adherence';
import { useFormatter } from '../../shared/i18n/FormatterContext';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { addDays, getEarlierDate, type LocalDate } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { Card } from '../../shared/ui/cards/Card';
import { DateTimePickerModal } from '../../shared/ui/pickers/DateTimePickerModal';
import { Text } from '../../shared/ui/text/Text';
import { WeekStripDay } from './WeekStripDay';

interface WeekStripProps {
  week: DailyDoseCounts[];
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function WeekStrip({ week, date, onChange }: WeekStripProps): ReactNode {
  const { t } = useTranslation('insights');
  const { formatDate } = useFormatter();
  const today = useToday();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          {formatDate(date, 'monthYear')}
        </Text>
        <View style={styles.buttons}>
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel={t('day.previousWeek')}
            onPress={() => onChange(addDays(date, -week.length))}
          />
          <IconButton
            icon={ChevronRight}
            accessibilityLabel={t('day.nextWeek')}
            isDisabled={week.some(day => day.localDate === today)}
            onPress={() => onChange(getEarlierDate(addDays(date, week.length), today))}
          />
          <IconButton
            icon={CalendarDays}
            accessibilityLabel={t('day.chooseDate')}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
      </View>
      <View role="radiogroup" aria-label={t('day.label')} style={styles.days}>
        {week.map(day => (
          <WeekStripDay
            key={day.localDate}
            day={day}
            isSelected={day.localDate === date}
            isFuture={day.localDate > today}
            onPress={() => onChange(day.localDate)}
          />
        ))}
      </View>
      <DateTimePickerModal
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        mode="date"
        title={t('day.chooseDate')}
        value={date}
        maximumDate={today}
        onConfirm={onChange}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: {
    gap: 0,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingStart: spacing.md,
  },
  buttons: { flexDirection: 'row', marginStart: 'auto' },
  days: { flexDirection: 'row' },
}));
