import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatKindUnit } from '../../features/readings/formatReading';
import { formatLabel } from '../../features/readings/kinds/label';
import { type ReadingKind } from '../../features/readings/kinds/readingKind';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { Text } from '../../shared/ui/text/Text';
import { getLineColor } from './getLineColor';

const DOT_SIZE = 9;

interface TrendLegendProps {
  kind: ReadingKind;
}

export function TrendLegend({ kind }: TrendLegendProps): ReactNode {
  const localization = useLocalization();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.legend}>
      {kind.fields.map((field, lineIndex) => (
        <View key={field.column} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: colors[getLineColor(lineIndex)] }]} />
          <Text variant="detail" color="textSecondary">
            {formatLabel(field.name, localization)}
          </Text>
        </View>
      ))}
      <Text variant="detail" color="textSecondary">
        {formatKindUnit(kind, localization)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ radius, spacing }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.full },
}));
