import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useDailyDoseCounts } from '../../features/insights/dayDoses';
import { useFormatter } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { sizes, spacing } from '../../shared/theme/tokens';
import { getWeekRange } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { DayButton } from '../../widgets/doses/DayButton';

/** Each day opens the calendar. */
export function TodayWeekStrip(): ReactNode {
  const { orderedWeekdays } = useFormatter();
  const navigation = useRootNavigation();
  const today = useToday();
  const days = useDailyDoseCounts(getWeekRange(today, orderedWeekdays));
  const windowWidth = useWindowDimensions().width;
  const styles = useStyles();
  // A small `windowWidth` leaves no side margin, so that the days come closest to `touchTarget`.
  const width = clamp(days.length * sizes.touchTarget, windowWidth - 2 * spacing.md, windowWidth);

  return (
    <View style={[styles.days, { width }]}>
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

const useStyles = createStyleHook(() => ({
  days: { flexDirection: 'row', alignSelf: 'center' },
}));
