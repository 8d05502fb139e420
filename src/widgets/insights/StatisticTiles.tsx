import type { ReactNode } from 'react';
import { View } from 'react-native';

import { STATISTIC_NAMES, type Trend } from '../../features/insights/trend';
import { formatFieldNumbers, formatKindValues } from '../../features/readings/formatReading';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { WrappingRow } from '../../shared/ui/layout/WrappingRow';
import { Text } from '../../shared/ui/text/Text';

interface StatisticTilesProps {
  trend: Trend;
}

export function StatisticTiles({ trend: { kind, statistics } }: StatisticTilesProps): ReactNode {
  const localization = useLocalization();
  const styles = useStyles();
  // Two pressures fill a tile, and so does a sugar unit. The legend above names those units.
  const omitsUnit = kind.type === 'bp' || kind.type === 'sugar';

  return (
    <WrappingRow>
      {STATISTIC_NAMES.map(name => {
        const label = localization.t(`insights:statistic.${name}`);
        const value = omitsUnit
          ? formatFieldNumbers(kind.fields, statistics[name], localization)
          : formatKindValues(kind, statistics[name], localization);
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
