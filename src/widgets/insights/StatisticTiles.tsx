import type { ReactNode } from 'react';
import { View } from 'react-native';

import { STATISTIC_NAMES, type Trend } from '../../features/insights/trend';
import { formatCategoryNumbers, formatCategoryValues } from '../../features/readings/formatReading';
import { useReadingLocalization } from '../../features/readings/useReadingLocalization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { WrappingRow } from '../../shared/ui/layout/WrappingRow';
import { Text } from '../../shared/ui/text/Text';

interface StatisticTilesProps {
  trend: Trend;
}

export function StatisticTiles({
  trend: { category, statistics },
}: StatisticTilesProps): ReactNode {
  const localization = useReadingLocalization();
  const styles = useStyles();
  // Two pressures fill a tile, and so does a sugar unit. The legend above names those units.
  const formatValues =
    category === 'bp' || category === 'sugar' ? formatCategoryNumbers : formatCategoryValues;

  return (
    <WrappingRow>
      {STATISTIC_NAMES.map(name => {
        const label = localization.t(`insights:statistic.${name}`);
        const value = formatValues(category, statistics[name], localization);
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={localization.t('common:labelWithValue', { label, value })}
            style={styles.tile}
          >
            <Text variant="detail" color="textSecondary" isCentered>
              {label}
            </Text>
            <Text variant="heading" isCentered>
              {value}
            </Text>
          </View>
        );
      })}
    </WrappingRow>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  tile: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
