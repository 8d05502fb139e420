import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';

interface PointTooltipProps {
  text: string;
  /** The point's horizontal position, from 0 to 1. */
  position: number;
}

/** Overlays the top edge of its parent, or with large text takes a row of its own. */
export function PointTooltip({ text, position }: PointTooltipProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  // The two spacers keep the tooltip over `position` and inside the chart without measuring it.
  return (
    <View style={[styles.row, !isTextLarge && styles.overlay]}>
      <View style={{ flexGrow: position }} />
      <View style={styles.tooltip}>
        <Text variant="captionStrong" color="onInverseSurface" isCentered>
          {text}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  row: { flexDirection: 'row' },
  // `top` stays within the card's gap, so a second line grows into the chart, not the headline.
  overlay: { position: 'absolute', top: -spacing.sm, start: 0, end: 0, pointerEvents: 'none' },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: spacing.lg,
    backgroundColor: colors.inverseSurface,
  },
}));
