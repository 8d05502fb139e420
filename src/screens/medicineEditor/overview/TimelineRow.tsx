import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Medicine } from '../../../features/medicines/medicine';
import { describeTimelineEntry } from '../../../features/medicines/regimen/describeTimelineEntry';
import type { TimelineEntry } from '../../../features/medicines/regimen/timeline';
import { useLocalization } from '../../../shared/i18n/localization';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { useToday } from '../../../shared/time/useClock';
import { Text } from '../../../shared/ui/text/Text';
import { TimelineActions } from './TimelineActions';

const DOT_SIZE = 14;

interface TimelineRowProps {
  medicine: Medicine;
  entry: TimelineEntry;
  isLast: boolean;
}

export function TimelineRow({ medicine, entry, isLast }: TimelineRowProps): ReactNode {
  const { title, date, details } = describeTimelineEntry(entry, useToday(), useLocalization());
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.axis}>
        <View style={[styles.dot, entry.phase === 'current' && styles.currentDot]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.content}>
        <View accessible role="group">
          <View style={styles.titleLine}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="detail" color="textSecondary">
              {date}
            </Text>
          </View>
          {details.map(detail => (
            <Text key={detail} variant="detail" color="textSecondary">
              {detail}
            </Text>
          ))}
        </View>
        <TimelineActions medicine={medicine} entry={entry} entryLabel={`${title}, ${date}`} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  axis: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 3,
    borderColor: colors.iconMuted,
    borderRadius: radius.full,
  },
  currentDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  line: { flexGrow: 1, width: 2, backgroundColor: colors.track },
  content: { flex: 1, paddingBottom: spacing.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
