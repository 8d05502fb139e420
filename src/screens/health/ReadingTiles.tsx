import chunk from 'lodash/chunk';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { splitValueAndUnit } from '../../features/readings/describeReading';
import { formatReading } from '../../features/readings/formatReading';
import { formatLabel } from '../../features/readings/kinds/label';
import {
  describeTile,
  type ReadingTile,
  useReadingTiles,
} from '../../features/readings/readingTiles';
import { useLocalization } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useToday } from '../../shared/time/useClock';
import { Touchable } from '../../shared/ui/buttons/Touchable';
import { GradientShape } from '../../shared/ui/graphics/GradientShape';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { FlagText } from '../../widgets/readings/FlagChip';
import { getKindAppearance } from '../../widgets/readings/kindAppearance';
import { Sparkline } from '../../widgets/readings/Sparkline';

const SHAPE_SIZE = 26;

interface TileProps {
  tile: ReadingTile;
}

function Tile({ tile }: TileProps): ReactNode {
  const localization = useLocalization();
  const navigation = useRootNavigation();
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  const { kind, latest, trendValues } = tile;
  const { minChartSpan, storedValuePerUnit } = kind.fields[0].unit;
  const appearance = getKindAppearance(kind);
  const name = formatLabel(kind.name, localization);
  const { value, unit } = splitValueAndUnit(kind, latest, localization);
  const { caption, flags } = describeTile(tile, today, localization);
  const summary = [
    name,
    formatReading(kind, latest, localization),
    caption,
    ...flags.map(({ label }) => label),
  ];

  return (
    <Touchable
      aria-label={localization.t('readings:tile.showChart', { summary: summary.join(', ') })}
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Insights', params: { kindId: kind.id } })
      }
      style={styles.tile}
    >
      <View style={styles.header}>
        {!isTextLarge && <GradientShape shape="circle" size={SHAPE_SIZE} {...appearance} />}
        <Text variant="labelStrong">{name}</Text>
      </View>
      <Text variant="headline">
        {value}{' '}
        <Text variant="detail" color="textSecondary">
          {unit}
        </Text>
      </Text>
      <View style={styles.caption}>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        {flags.map(({ flag, label }) => (
          <FlagText key={label} flag={flag} label={label} />
        ))}
      </View>
      <Sparkline
        values={trendValues}
        minSpan={minChartSpan * storedValuePerUnit}
        color={appearance.color}
      />
    </Touchable>
  );
}

/** Each kind's latest value and trend. A press opens its chart. */
export function ReadingTiles(): ReactNode {
  const tiles = useReadingTiles();
  const columnCount = useIsTextLarge() ? 1 : 2;
  const styles = useStyles();

  if (tiles.length === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {chunk(tiles, columnCount).map((rowTiles, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowTiles.map(tile => (
            <Tile key={tile.kind.id} tile={tile} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  grid: { gap: spacing.sm, paddingBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: 10,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 6 },
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
