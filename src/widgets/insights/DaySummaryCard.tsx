import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  type DoseCounts,
  getAdherencePercent,
  getScheduledCount,
  getTakenShare,
} from '../../features/insights/adherence';
import {
  describeDayProgress,
  describeDoseCounts,
} from '../../features/insights/describeDoseCounts';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import type { LocalDate } from '../../shared/time/localDate';
import { Card } from '../../shared/ui/cards/Card';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { ProgressRing } from '../../shared/ui/progress/ProgressRing';
import { Text } from '../../shared/ui/text/Text';

interface DaySummaryCardProps {
  date: LocalDate;
  counts: DoseCounts;
}

export function DaySummaryCard({ date, counts }: DaySummaryCardProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const percent = getAdherencePercent(counts);
  const percentText = percent === null ? '–' : formatter.formatPercent(percent);
  const hasPendingDoses = counts.pending > 0;
  const adherenceText =
    percent === null
      ? t('insights:day.noAdherenceYet')
      : t(hasPendingDoses ? 'insights:day.adherenceSoFar' : 'insights:day.adherence', {
          percent: percentText,
        });
  const details = compact([
    describeDoseCounts(counts, ['skipped', 'missed', 'pending'], localization),
    hasPendingDoses && adherenceText,
  ]);

  return (
    <Card style={!isTextLarge && styles.row}>
      <ProgressRing
        size="large"
        color="chartPrimary"
        progress={getTakenShare(counts)}
        // With `hasPendingDoses`, `percentText` would differ from the ring, which counts them.
        label={hasPendingDoses ? `${counts.taken}/${getScheduledCount(counts)}` : percentText}
        accessibilityLabel={adherenceText}
      />
      <View accessible role="group" style={styles.texts}>
        <Text variant="detail" color="textSecondary">
          {formatter.formatDate(date, 'weekdayMonthDay')}
        </Text>
        <Text variant="heading">{describeDayProgress(counts, t)}</Text>
        {details.map(detail => (
          <Text key={detail} variant="detail" color="textSecondary">
            {detail}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  texts: { flexShrink: 1, gap: 2 },
}));
