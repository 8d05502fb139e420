import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatReading } from '../../features/readings/formatReading';
import { type ReadingKind } from '../../features/readings/kinds/readingKind';
import type { Reading } from '../../features/readings/reading';
import { useLocalization } from '../../shared/i18n/localization';
import { preventLineBreaks } from '../../shared/i18n/preventLineBreaks';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Text } from '../../shared/ui/text/Text';

interface ReadingTooltipProps {
  kind: ReadingKind;
  reading: Reading;
  /** The point's horizontal position, from 0 to 1. */
  position: number;
}

export function ReadingTooltip({ kind, reading, position }: ReadingTooltipProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const styles = useStyles();

  // The spacers keep the capsule over the point and inside the chart without measuring it.
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: position }} />
      <View style={styles.capsule}>
        <Text variant="captionStrong" color="onInverseSurface" isCentered>
          {t('insights:trend.tooltip', {
            date: formatter.formatDate(reading.localDate, 'shortMonthDay'),
            time: formatter.formatTime(reading.localTime),
            value: preventLineBreaks(formatReading(kind, reading, localization)),
          })}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row' },
  capsule: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.inverseSurface,
  },
}));
