import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  type DailyDoseCounts,
  getScheduledCount,
  getTakenShare,
} from '../../features/insights/adherence';
import { describeDay } from '../../features/insights/describeDoseCounts';
import { useLocalization } from '../../shared/i18n/localization';
import type { ColorName } from '../../shared/theme/colors';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { DISABLED_OPACITY } from '../../shared/theme/tokens';
import { getDayOfMonth, getWeekday, type LocalDate } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { Touchable } from '../../shared/ui/buttons/Touchable';
import { ProgressRing } from '../../shared/ui/progress/ProgressRing';
import { Text } from '../../shared/ui/text/Text';

/** Seven columns leave no room for larger letters. */
export const MAX_WEEKDAY_SCALE = 1.5;

interface DayButtonProps {
  day: DailyDoseCounts;
  /** `gradient` and `week` show the weekday. `gradient` is a button, and the others are radios. */
  variant: 'gradient' | 'week' | 'month';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

type DayColors = Record<'text' | 'ring' | 'track', ColorName> & { background?: ColorName };

function getDayColors({ day, variant, isSelected }: DayButtonProps, today: LocalDate): DayColors {
  if (variant === 'gradient') {
    return isSelected
      ? {
          text: 'onGradientInverse',
          ring: 'gradientAccent',
          track: 'gradientInverseTrack',
          background: 'onGradient',
        }
      : { text: 'onGradient', ring: 'onGradient', track: 'gradientTrack' };
  }
  if (isSelected) {
    return { text: 'onAccent', ring: 'onAccent', track: 'gradientTrack', background: 'accent' };
  }
  return {
    text: day.localDate === today ? 'accent' : 'textPrimary',
    ring: day.taken === getScheduledCount(day) ? 'chartSecondary' : 'chartPrimary',
    track: 'track',
  };
}

/** A date inside a ring of taken ÷ scheduled. In a month, a future date with doses has a dot. */
export function DayButton(props: DayButtonProps): ReactNode {
  const { day, variant, isSelected, isDisabled = false, onPress } = props;
  const { t, formatter } = useLocalization();
  const { colors } = useTheme();
  const today = useToday();
  const styles = useStyles();

  const { text, ring, track, background } = getDayColors(props, today);
  const scheduledCount = getScheduledCount(day);
  const isFuture = day.localDate > today;
  const hasTrack = variant !== 'month' || (isFuture ? day.taken > 0 : scheduledCount > 0);

  return (
    <Touchable
      {...(variant !== 'gradient' && { role: 'radio', 'aria-checked': isSelected })}
      aria-label={t('common:labelWithValue', {
        label: formatter.formatDate(day.localDate, 'weekdayMonthDay'),
        value: describeDay(day, today, t),
      })}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.content,
          variant === 'month' && styles.monthContent,
          background && { backgroundColor: colors[background] },
        ]}
      >
        {variant !== 'month' && (
          <Text variant="buttonCaption" color={text} maxFontSizeMultiplier={MAX_WEEKDAY_SCALE}>
            {formatter.formatWeekday(getWeekday(day.localDate), 'narrow')}
          </Text>
        )}
        <ProgressRing
          size="small"
          color={ring}
          trackColor={hasTrack ? track : null}
          labelColor={text}
          progress={getTakenShare(day)}
          label={formatter.formatNumber(getDayOfMonth(day.localDate))}
        />
        {!hasTrack && scheduledCount > 0 && (
          <View style={[styles.dot, isSelected && styles.selectedDot]} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  target: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  content: { alignItems: 'center', padding: 3, borderRadius: radius.control },
  monthContent: { marginVertical: 3, borderRadius: spacing.lg },
  dot: {
    position: 'absolute',
    bottom: spacing.xs,
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.iconMuted,
  },
  selectedDot: { backgroundColor: colors.onAccent },
  disabled: { opacity: DISABLED_OPACITY },
}));
