import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  type ChangeComparison,
  COMPARISON_DAY_COUNT,
  MIN_COMPARISON_SAMPLE_COUNT,
  useChangeComparison,
} from '../../features/insights/changeComparison';
import { type ChangeDay, describeMedicineChange } from '../../features/insights/changeDays';
import { formatSampleCount } from '../../features/insights/describeTrend';
import type { PeriodReadings } from '../../features/insights/periodReadings';
import { formatFieldNumbers, formatKindValues } from '../../features/readings/formatReading';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { isSameYear } from '../../shared/time/localDate';
import { Card } from '../../shared/ui/cards/Card';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { Icon } from '../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { MedicineShape } from '../medicines/MedicineShape';
import { FigureTile } from './FigureTiles';

interface ChangeCardProps {
  day: ChangeDay;
  readings: PeriodReadings;
  /** Shows `day.ordinal`, as the chart's marker does. */
  isNumbered: boolean;
}

/** The medicine changes of one date, with the averages before and after it. */
export function ChangeCard({ day, readings, isNumbered }: ChangeCardProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const { kind, context, latestDate } = readings;
  const comparisonQuery = useChangeComparison({
    kind,
    context,
    latestDate,
    changeDate: day.localDate,
  });
  const date = formatter.formatDate(
    day.localDate,
    isSameYear(day.localDate, latestDate) ? 'monthDay' : 'medium',
  );

  function renderWindow(comparison: ChangeComparison, side: keyof ChangeComparison): ReactNode {
    const { dayCount, average, sampleCount } = comparison[side];
    return (
      <View style={!isTextLarge && styles.flexible}>
        <FigureTile
          label={t(`insights:change.${side}`, { count: dayCount })}
          // With two `kind.fields`, the tile has no space for the unit.
          value={
            kind.fields.length > 1
              ? formatFieldNumbers(kind.fields, average, localization)
              : formatKindValues(kind, average, localization)
          }
          detail={formatSampleCount(kind, sampleCount, localization)}
        />
      </View>
    );
  }

  return (
    <Card>
      {day.changes.map((change, index) => (
        <View key={index} style={isTextLarge ? styles.stackedTitle : styles.row}>
          {!isTextLarge && <MedicineShape appearance={change.medicine} />}
          <View accessible role="group" style={[!isTextLarge && styles.flexible, styles.inset]}>
            <Text variant="bodyStrong">{describeMedicineChange(change, localization)}</Text>
            <Text variant="detail" color="textSecondary">
              {comparisonQuery.data && change === day.changes.at(-1)
                ? t('insights:change.dateWithAverages', { date })
                : date}
            </Text>
          </View>
          {isNumbered && index === 0 && (
            <View style={styles.badge}>
              <Text variant="caption" color="warning" isCentered>
                {day.ordinal}
              </Text>
            </View>
          )}
        </View>
      ))}
      <QueryView query={comparisonQuery}>
        {comparison =>
          comparison ? (
            <View style={isTextLarge ? styles.stack : styles.row}>
              {renderWindow(comparison, 'before')}
              {!isTextLarge && <Icon icon={ArrowRight} color="iconMuted" size={20} />}
              {renderWindow(comparison, 'after')}
            </View>
          ) : (
            <Text variant="detail" color="textSecondary" style={styles.inset}>
              {t('insights:change.tooFewReadings', {
                readingCount: MIN_COMPARISON_SAMPLE_COUNT,
                dayCount: COMPARISON_DAY_COUNT,
              })}
            </Text>
          )
        }
      </QueryView>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.sm },
  stackedTitle: { flexDirection: 'column-reverse', alignItems: 'flex-start' },
  flexible: { flex: 1 },
  inset: { maxWidth: '100%', paddingHorizontal: spacing.xs },
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: colors.warningSubtle,
  },
}));
