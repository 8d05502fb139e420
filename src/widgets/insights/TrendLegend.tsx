import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_DEFINITIONS } from '../../features/readings/categories';
import { formatCategoryUnit } from '../../features/readings/formatReading';
import type { ReadingCategory } from '../../features/readings/reading';
import { useReadingLocalization } from '../../features/readings/useReadingLocalization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { Text } from '../../shared/ui/text/Text';
import { getLineColor } from './getLineColor';

const DOT_SIZE = 9;

interface TrendLegendProps {
  category: ReadingCategory;
}

export function TrendLegend({ category }: TrendLegendProps): ReactNode {
  const localization = useReadingLocalization();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.legend}>
      {CATEGORY_DEFINITIONS[category].fields.map((field, lineIndex) => (
        <View key={field} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: colors[getLineColor(lineIndex)] }]} />
          <Text variant="detail" color="textSecondary">
            {localization.t(`readings:field.${field}`)}
          </Text>
        </View>
      ))}
      <Text variant="detail" color="textSecondary">
        {formatCategoryUnit(category, localization)}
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
