import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../shared/theme/colors';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { Text } from '../../shared/ui/text/Text';

const DOT_SIZE = 9;

interface ChartLegendProps {
  entries: { color: ColorName; label: string }[];
  isCentered?: boolean;
  /** `ChartNote`s, which follow `entries` on their line if they fit. */
  children?: ReactNode;
}

export function ChartLegend({
  entries,
  isCentered = false,
  children,
}: ChartLegendProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.legend, isCentered && styles.centered]}>
      {entries.map(({ color, label }) => (
        <View key={color} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: colors[color] }]} />
          <Text variant="detail" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
      {children}
    </View>
  );
}

/** An explanation under a chart or its figures. Renders nothing for a `text` of `null`. */
export function ChartNote({ text }: { text: string | null }): ReactNode {
  return (
    text !== null && (
      <Text variant="detail" color="textSecondary" isCentered>
        {text}
      </Text>
    )
  );
}

const useStyles = createStyleHook(({ radius, spacing }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: 2 },
  centered: { justifyContent: 'center' },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.full },
}));
