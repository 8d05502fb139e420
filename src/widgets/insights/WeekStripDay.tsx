import type { ReactNode } from 'react';

import { type DailyDoseCounts, getScheduledCount } from '../../features/insights/adherence';
import { describeDayProgress } from '../../features/insights/describeDoseCounts';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { DISABLED_OPACITY } from '../../shared/theme/tokens';
import { getDayOfMonth, getWeekday } from '../../shared/time/localDate';
import { Touchable } from '../../shared/ui/buttons/Touchable';
import { ProgressRing } from '../../shared/ui/progress/ProgressRing';
import { Text } from '../../shared/ui/text/Text';

/** Seven columns leave no room for larger letters. */
const MAX_FONT_SIZE_MULTIPLIER = 1.5;

interface WeekStripDayProps {
  day: DailyDoseCounts;
  isSelected: boolean;
  isFuture: boolean;
  onPress: () => void;
}

export function WeekStripDay({ day, isSelected, isFuture, onPress }: WeekStripDayProps): ReactNode {
  const { t, formatter } = useLocalization();
  const styles = useStyles();
  const { localDate, taken } = day;
  const scheduledCount = getScheduledCount(day);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('common:labelWithValue', {
        label: formatter.formatDate(localDate, 'weekdayMonthDay'),
        value: describeDayProgress(day, t),
      })}
      disabled={isFuture}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selected, isFuture && styles.future]}
    >
      <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}>
        {formatter.formatWeekday(getWeekday(localDate), 'narrow')}
      </Text>
      <ProgressRing
        size="small"
        color="chartSecondary"
        progress={scheduledCount === 0 ? 0 : taken / scheduledCount}
        label={formatter.formatNumber(getDayOfMonth(localDate))}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.accentSubtle },
  future: { opacity: DISABLED_OPACITY },
}));
