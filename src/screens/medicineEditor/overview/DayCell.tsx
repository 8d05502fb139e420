import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  describeMedicineDay,
  getDayStatus,
  type MedicineDay,
} from '../../../features/insights/medicineDays';
import { useLocalization } from '../../../shared/i18n/localization';
import { TONE_COLORS } from '../../../shared/theme/colors';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { useTheme } from '../../../shared/theme/ThemeProvider';
import { getDayOfMonth } from '../../../shared/time/localDate';
import { useToday } from '../../../shared/time/useClock';
import { getImageAccessibilityProps } from '../../../shared/ui/graphics/svgProps';
import { Icon } from '../../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../../shared/ui/text/Text';
import { STATUS_APPEARANCE } from '../../../widgets/doses/DoseStatusChip';

/** Seven cells must fit across the narrowest screen. */
const MAX_TEXT_SCALE = 1.5;

interface DayCellProps {
  day: MedicineDay;
}

export function DayCell({ day }: DayCellProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { colors } = useTheme();
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const status = getDayStatus(day);
  const isPlanned = status === 'pending' && day.localDate > today;
  const appearance = status === null || isPlanned ? null : STATUS_APPEARANCE[status];
  const { foreground, background } = TONE_COLORS[appearance?.tone ?? 'neutral'];
  const label = t('common:labelWithValue', {
    label: formatter.formatDate(day.localDate, 'weekdayMonthDay'),
    value: describeMedicineDay(day, today, localization),
  });

  return (
    <View {...getImageAccessibilityProps(label)} style={styles.column}>
      <View
        style={[
          styles.cell,
          !isTextLarge && styles.inline,
          appearance && { backgroundColor: colors[background] },
          isPlanned && styles.planned,
        ]}
      >
        <Text
          variant={appearance ? 'captionStrong' : 'caption'}
          color={foreground}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {formatter.formatNumber(getDayOfMonth(day.localDate))}
        </Text>
        {appearance && (
          <Icon icon={appearance.icon} color={foreground} size={12} strokeWidth={2.5} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  column: { flex: 1, padding: 2 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 1,
    paddingVertical: 5,
    borderRadius: 12,
  },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center' },
  planned: {
    paddingVertical: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.iconMuted,
  },
}));
