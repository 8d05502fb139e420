import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type Period,
  PERIOD_DAY_COUNTS,
  shiftPeriod,
  YEAR_DAY_COUNT,
} from '../../features/insights/period';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import type { LocalDate } from '../../shared/time/localDate';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { SegmentedControl } from '../../shared/ui/choices/SegmentedControl';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';

const LARGE_TEXT_ICON_SIZE = 36;

export interface PeriodNavigation {
  period: Period;
  latestDate: LocalDate;
  /** Whether there is a reading or a dose before `period`. */
  hasEarlierData: boolean;
  onChange: (period: Period) => void;
}

interface PeriodPagerProps extends PeriodNavigation {
  /** The texts beside the two buttons. */
  children: ReactNode;
}

export function PeriodPager({
  period,
  latestDate,
  hasEarlierData,
  onChange,
  children,
}: PeriodPagerProps): ReactNode {
  const { t } = useTranslation('insights');
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const iconSize = isTextLarge ? LARGE_TEXT_ICON_SIZE : undefined;

  return (
    <View style={isTextLarge ? styles.stacked : styles.inline}>
      <View style={[styles.texts, !isTextLarge && styles.inlineTexts]}>{children}</View>
      <View style={styles.buttons}>
        <IconButton
          icon={ChevronLeft}
          iconSize={iconSize}
          accessibilityLabel={t('period.previous')}
          isDisabled={!hasEarlierData}
          onPress={() => onChange(shiftPeriod(period, -1, latestDate))}
        />
        <IconButton
          icon={ChevronRight}
          iconSize={iconSize}
          accessibilityLabel={t('period.next')}
          isDisabled={period.endDate === null}
          onPress={() => onChange(shiftPeriod(period, 1, latestDate))}
        />
      </View>
    </View>
  );
}

interface PeriodLengthControlProps {
  /** `null` selects no option. */
  dayCount: number | null;
  onChange: (dayCount: number) => void;
}

export function PeriodLengthControl({ dayCount, onChange }: PeriodLengthControlProps): ReactNode {
  const { t } = useTranslation(['insights', 'units']);
  const options = PERIOD_DAY_COUNTS.map(count => ({
    value: count,
    label: count === YEAR_DAY_COUNT ? t('period.year') : t('units:dayCount', { count }),
  }));
  return (
    <SegmentedControl
      label={t('period.label')}
      options={options}
      value={dayCount}
      onChange={onChange}
    />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  // In both layouts the buttons keep their position when the height of `children` changes.
  inline: { flexDirection: 'row', alignItems: 'flex-start' },
  stacked: { flexDirection: 'column-reverse' },
  texts: { paddingStart: spacing.xs },
  inlineTexts: { flex: 1, alignSelf: 'center' },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -spacing.sm },
}));
