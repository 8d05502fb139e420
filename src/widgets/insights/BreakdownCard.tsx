import type { ReactNode } from 'react';
import { View } from 'react-native';

import { READING_FLAGS } from '../../features/insights/breakdown';
import { describeNormalShare } from '../../features/insights/describeTrend';
import type { Trend } from '../../features/insights/trend';
import { formatFieldNumbers } from '../../features/readings/formatReading';
import { formatLabel } from '../../features/readings/kinds/label';
import type { ReadingFlag } from '../../features/readings/readingFlag';
import { type Localization, useLocalization } from '../../shared/i18n/localization';
import type { ColorName } from '../../shared/theme/colors';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { Card } from '../../shared/ui/cards/Card';
import { Text } from '../../shared/ui/text/Text';
import { ChartLegend } from './ChartLegend';
import { type Figure, FigureTiles } from './FigureTiles';

const SHARE_BAR_HEIGHT = 14;
const FLAG_COLORS: Record<ReadingFlag, ColorName> = {
  low: 'chartLow',
  normal: 'chartSecondary',
  high: 'chartHigh',
};

interface BreakdownCardProps {
  trend: Trend;
}

function listAverages(
  { kind, context, statistics, subsets }: Trend,
  localization: Localization,
): Figure[] {
  const { t } = localization;
  // With a `context` selected, its one subset repeats the headline.
  const subsetFigures = (context ? [] : subsets).map(subset => ({
    label:
      'context' in subset
        ? t(`readings:context.${subset.context}`)
        : t(`insights:dayPart.${subset.dayPart.name}`),
    value: formatFieldNumbers(kind.fields, subset.statistics.average, localization),
  }));
  const optionalFigures = kind.optionalFields
    .filter(({ column }) => statistics.average[column] !== null)
    .map(field => ({
      label: formatLabel(field.name, localization),
      value: formatFieldNumbers([field], statistics.average, localization),
    }));
  return [...subsetFigures, ...optionalFigures];
}

/** The shares of low, normal and high, and the averages of the trend's subsets. */
export function BreakdownCard({ trend }: BreakdownCardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { colors } = useTheme();
  const styles = useStyles();
  const { flagCounts } = trend;
  const averages = listAverages(trend, localization);
  const shares = READING_FLAGS.map(flag => {
    const sampleCount = flagCounts?.[flag] ?? 0;
    return {
      sampleCount,
      color: FLAG_COLORS[flag],
      label: t(`insights:share.${flag}`, { sampleCount }),
    };
  }).filter(share => share.sampleCount > 0);

  if (flagCounts === null && averages.length === 0) {
    return null;
  }
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          {describeNormalShare(trend, localization) ?? t('insights:statistic.averages')}
        </Text>
        {flagCounts !== null && (
          <>
            <View style={styles.bar}>
              {shares.map(({ color, sampleCount }) => (
                <View
                  key={color}
                  style={[
                    styles.segment,
                    { flexGrow: sampleCount, backgroundColor: colors[color] },
                  ]}
                />
              ))}
            </View>
            <ChartLegend entries={shares} />
          </>
        )}
      </View>
      {averages.length > 0 && <FigureTiles figures={averages} />}
    </Card>
  );
}

const useStyles = createStyleHook(({ radius, spacing }) => ({
  header: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flexBasis: spacing.sm, height: SHARE_BAR_HEIGHT, borderRadius: radius.full },
}));
