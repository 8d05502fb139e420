import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_COMPARISON_SAMPLE_COUNT } from '../../features/insights/changeComparison';
import type { ChangeDay } from '../../features/insights/changeDays';
import { formatPeriod, formatSampleCount } from '../../features/insights/describeTrend';
import { YEAR_DAY_COUNT } from '../../features/insights/period';
import type { PeriodReadings } from '../../features/insights/periodReadings';
import { hasChart, type Trend } from '../../features/insights/trend';
import {
  formatFieldNumbers,
  formatKindUnit,
  formatKindValues,
} from '../../features/readings/formatReading';
import { formatLabel } from '../../features/readings/kinds/label';
import { type Localization, useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Card } from '../../shared/ui/cards/Card';
import { Text } from '../../shared/ui/text/Text';
import { ChartNote } from './ChartLegend';
import { type Figure, FigureTiles } from './FigureTiles';
import { NotEnoughData } from './NotEnoughData';
import { PeriodLengthControl, type PeriodNavigation, PeriodPager } from './PeriodControls';
import { TrendChart } from './TrendChart';

interface TrendCardProps {
  readings: PeriodReadings;
  changeDays: ChangeDay[];
  navigation: PeriodNavigation;
}

function describePreviousAverage(
  { kind, period, previousStatistics }: PeriodReadings,
  localization: Localization,
): string | null {
  if (previousStatistics === null) {
    return null;
  }
  const { average, sampleCount } = previousStatistics;
  const averageText = formatKindValues(kind, average, localization);
  const value =
    sampleCount < MIN_COMPARISON_SAMPLE_COUNT
      ? `${averageText} (${formatSampleCount(kind, sampleCount, localization)})`
      : averageText;
  return period.dayCount === YEAR_DAY_COUNT
    ? localization.t('insights:trend.previousYear', { value })
    : localization.t('insights:trend.previousDays', { dayCount: period.dayCount, value });
}

function listFigures({ kind, statistics }: Trend, localization: Localization): Figure[] {
  const { t, formatter } = localization;
  return [
    ...(['min', 'max'] as const).map(name => ({
      label: t(`insights:statistic.${name}`),
      value: formatFieldNumbers(kind.fields, statistics[name], localization),
    })),
    {
      label: t(kind.isDailyTotal ? 'insights:statistic.days' : 'insights:statistic.readings'),
      value: formatter.formatNumber(statistics.sampleCount),
    },
  ];
}

export function TrendCard({ readings, changeDays, navigation }: TrendCardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const styles = useStyles();
  const { kind, trend, period } = readings;
  const averageLabel = t('insights:statistic.average');
  const previousText = describePreviousAverage(readings, localization);
  const isCharted = trend !== null && hasChart(trend);

  return (
    <Card>
      <View>
        <Text variant="detail" color="textSecondary" aria-live="polite" style={styles.inset}>
          {compact([
            trend && averageLabel,
            formatPeriod(period, readings.latestDate, localization),
          ]).join(' · ')}
        </Text>
        <PeriodPager {...navigation}>
          {trend ? (
            <View
              accessible
              role="group"
              aria-label={t('common:labelWithValue', {
                label: averageLabel,
                value: formatKindValues(kind, trend.statistics.average, localization),
              })}
              style={styles.average}
            >
              <Text variant="display">
                {formatFieldNumbers(kind.fields, trend.statistics.average, localization)}
              </Text>
              <Text variant="detail" color="textSecondary">
                {formatKindUnit(kind, localization)}
              </Text>
            </View>
          ) : (
            <Text variant="heading">{formatLabel(kind.name, localization)}</Text>
          )}
        </PeriodPager>
        {previousText !== null && (
          <Text variant="detail" color="textSecondary" style={styles.inset}>
            {previousText}
          </Text>
        )}
      </View>
      {isCharted ? (
        <TrendChart trend={trend} changeDays={changeDays} />
      ) : (
        <NotEnoughData kind={kind} />
      )}
      <PeriodLengthControl
        dayCount={period.dayCount}
        onChange={dayCount => navigation.onChange({ ...period, dayCount })}
      />
      {isCharted && <FigureTiles figures={listFigures(trend, localization)} />}
      {isCharted && kind.fields.length > 1 && (
        <ChartNote text={t('insights:statistic.separateExtremes')} />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  inset: { paddingHorizontal: spacing.xs },
  average: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
}));
