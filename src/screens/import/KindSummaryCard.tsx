import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FileReading, KindSummary } from '../../features/import/plan/importPlan';
import { splitValueAndUnit } from '../../features/readings/describeReading';
import { formatLabel } from '../../features/readings/kinds/label';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Card } from '../../shared/ui/cards/Card';
import { GradientShape } from '../../shared/ui/graphics/GradientShape';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { Text } from '../../shared/ui/text/Text';
import { getKindAppearance } from '../../widgets/readings/kindAppearance';

interface KindSummaryCardProps {
  summary: KindSummary;
}

export function KindSummaryCard({ summary }: KindSummaryCardProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const styles = useStyles();
  const { kind, count, firstReading, lastReading } = summary;

  function renderReading(reading: FileReading, label?: string): ReactNode {
    const { value, unit } = splitValueAndUnit(kind, reading, localization);
    return (
      <View accessible role="group" style={styles.row}>
        {label !== undefined && (
          <Text variant="detail" color="textSecondary" style={styles.label}>
            {label}
          </Text>
        )}
        <Text variant="label" style={styles.time}>
          {t('import:summary.dateAndTime', {
            date: formatter.formatDate(reading.localDate, 'medium'),
            time: formatter.formatTime(reading.localTime),
          })}
        </Text>
        <Text variant="bodyStrong">
          {value}
          <Text variant="detail" color="textSecondary">
            {kind.id === 'bp' ? '' : ` ${unit}`}
          </Text>
        </Text>
      </View>
    );
  }

  return (
    <Card variant="list">
      <ItemRow
        leading={<GradientShape shape="circle" {...getKindAppearance(kind)} />}
        title={
          <>
            <Text variant="headline">{formatter.formatNumber(count)}</Text>{' '}
            {t('import:summary.newReadings', { count })}
          </>
        }
        subtitle={formatLabel(kind.name, localization)}
      />
      {renderReading(firstReading, count > 1 ? t('import:summary.first') : undefined)}
      {count > 1 && renderReading(lastReading, t('import:summary.last'))}
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    paddingVertical: 10,
  },
  label: { minWidth: 60 },
  time: { flexGrow: 1, maxWidth: '100%' },
}));
