import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListedReading } from '../../features/readings/reading';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { Text } from '../../shared/ui/text/Text';
import { ReadingRow } from '../readings/ReadingRow';
import { ThresholdsSheet } from '../readings/ThresholdsSheet';

interface DayReadingsCardProps {
  readings: ListedReading[];
}

export function DayReadingsCard({ readings }: DayReadingsCardProps): ReactNode {
  const { t } = useTranslation('insights');
  const styles = useStyles();
  const [explainedReading, setExplainedReading] = useState<ListedReading | null>(null);

  if (readings.length === 0) {
    return (
      <GroupCard title={t('day.readings')}>
        <Text color="textSecondary" style={styles.empty}>
          {t('day.noReadings')}
        </Text>
      </GroupCard>
    );
  }
  return (
    <>
      <GroupCard
        title={t('day.readings')}
        subtitle={t('day.itemCount', { count: readings.length })}
        hasDividers
      >
        {readings.map(reading => (
          <ReadingRow key={reading.id} reading={reading} onFlagPress={setExplainedReading} />
        ))}
      </GroupCard>
      <ThresholdsSheet reading={explainedReading} onClose={() => setExplainedReading(null)} />
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  empty: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
}));
