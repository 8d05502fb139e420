import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDailyDoseCounts } from '../../features/insights/dayDoses';
import { useFormatter } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { getWeekRange } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { DayButton } from '../../widgets/doses/DayButton';

/** Each day opens the calendar. */
export function TodayWeekStrip(): ReactNode {
  const { orderedWeekdays } = useFormatter();
  const navigation = useRootNavigation();
  const today = useToday();
  const days = useDailyDoseCounts(getWeekRange(today, orderedWeekdays));
  const styles = useStyles();

  return (
    <View style={styles.days}>
      {days.map(day => (
        <DayButton
          key={day.localDate}
          day={day}
          variant="gradient"
          isSelected={day.localDate === today}
          onPress={() => navigation.navigate('Calendar', { date: day.localDate })}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  days: { flexDirection: 'row', marginHorizontal: -spacing.xs },
}));
