import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type DoseCounts,
  getAdherencePercent,
  getDueCount,
  sumDoseCounts,
} from '../../features/insights/adherence';
import { hasWeeklyBars } from '../../features/insights/charts/adherenceGeometry';
import type { PeriodAdherence } from '../../features/insights/periodAdherence';
import { useFormatter } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Card } from '../../shared/ui/cards/Card';
import { DividedList } from '../../shared/ui/cards/DividedList';
import { Text } from '../../shared/ui/text/Text';
import { AdherenceBars } from './AdherenceBars';
import { ChartNote } from './ChartLegend';
import { MedicineFigureRow } from './MedicineFigureRow';

interface AdherenceCardProps {
  adherence: PeriodAdherence;
}

export function AdherenceCard({ adherence }: AdherenceCardProps): ReactNode {
  const { t } = useTranslation('insights');
  const { formatPercent } = useFormatter();
  const styles = useStyles();
  const totalCounts = sumDoseCounts(adherence.days);
  const totalPercent = getAdherencePercent(totalCounts);
  const describeCounts = (counts: DoseCounts): string =>
    t('dosesTaken', { taken: counts.taken, count: getDueCount(counts) });

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="bodyStrong">
            {t('adherence.title')}
          </Text>
          <Text variant="detail" color="textSecondary">
            {totalPercent === null ? t('noDosesYet') : describeCounts(totalCounts)}
          </Text>
        </View>
        {totalPercent !== null && (
          <Text variant="title" color="accent">
            {formatPercent(totalPercent)}
          </Text>
        )}
      </View>
      {totalPercent !== null && (
        <View style={styles.body}>
          <AdherenceBars
            adherence={adherence}
            accessibilityLabel={t('adherence.chartSummary', {
              percent: formatPercent(totalPercent),
              summary: describeCounts(totalCounts),
            })}
          />
          {hasWeeklyBars(adherence.range) && <ChartNote text={t('adherence.weeklyBars')} />}
          <DividedList>
            {adherence.medicines.map(({ medicine, counts, percent }) => (
              <MedicineFigureRow
                key={medicine.id}
                medicine={medicine}
                subtitle={describeCounts(counts)}
                figure={formatPercent(percent)}
              />
            ))}
          </DividedList>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  titles: { maxWidth: '100%' },
  // The last row has vertical padding of its own.
  body: { marginBottom: -spacing.sm },
}));
