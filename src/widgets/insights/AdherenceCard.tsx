import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAdherencePercent, getDueCount, sumDoseCounts } from '../../features/insights/adherence';
import { hasWeeklyBars } from '../../features/insights/charts/adherenceGeometry';
import type { PeriodAdherence } from '../../features/insights/periodAdherence';
import { useFormatter } from '../../shared/i18n/FormatterContext';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Card } from '../../shared/ui/cards/Card';
import { Text } from '../../shared/ui/text/Text';
import { AdherenceBars } from './AdherenceBars';

interface AdherenceCardProps {
  adherence: PeriodAdherence;
}

export function AdherenceCard({ adherence }: AdherenceCardProps): ReactNode {
  const { t } = useTranslation('insights');
  const { formatPercent } = useFormatter();
  const styles = useStyles();
  const counts = sumDoseCounts(adherence.days);
  const percent = getAdherencePercent(counts);
  const summary = t('dosesTaken', { taken: counts.taken, count: getDueCount(counts) });

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titleLine}>
          <Text role="heading" variant="heading">
            {t('adherence.title')}
          </Text>
          {percent !== null && (
            <Text variant="heading" color="accent">
              {formatPercent(percent)}
            </Text>
          )}
        </View>
        <Text variant="detail" color="textSecondary">
          {percent === null ? t('noDosesYet') : summary}
        </Text>
      </View>
      {percent !== null && (
        <>
          <AdherenceBars
            adherence={adherence}
            accessibilityLabel={t('adherence.chartSummary', {
              percent: formatPercent(percent),
              summary,
            })}
          />
          {hasWeeklyBars(adherence.range) && (
            <Text variant="detail" color="textSecondary" isCentered>
              {t('adherence.weeklyBars')}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: { paddingHorizontal: spacing.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
