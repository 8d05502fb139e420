import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Text } from '../../shared/ui/text/Text';
import { MAX_WEEKDAY_SCALE } from './DayButton';

/** The initials above a grid of weeks. Hidden from screen readers, since each day names its weekday. */
export function WeekdayHeader(): ReactNode {
  const { orderedWeekdays, formatWeekday } = useFormatter();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.row}>
      {orderedWeekdays.map(weekday => (
        <Text
          key={weekday}
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_WEEKDAY_SCALE}
          style={styles.column}
        >
          {formatWeekday(weekday, 'narrow')}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', paddingBottom: spacing.xs },
  column: { flex: 1 },
}));
