import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListedReading } from '../../features/readings/reading';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import type { LocalDate } from '../../shared/time/localDate';
import { Button } from '../../shared/ui/buttons/Button';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { Text } from '../../shared/ui/text/Text';
import { ReadingRow } from '../readings/ReadingRow';
import { ThresholdsSheet } from '../readings/ThresholdsSheet';

/** An imported day can have hundreds of readings, and this list is not virtualized. */
const COLLAPSED_ROW_COUNT = 20;

interface DayReadingsCardProps {
  readings: ListedReading[];
}

export function DayReadingsCard({ readings }: DayReadingsCardProps): ReactNode {
  const { t } = useTranslation('insights');
  const styles = useStyles();
  const [explainedReading, setExplainedReading] = useState<ListedReading | null>(null);
  const [expandedDate, setExpandedDate] = useState<LocalDate>();
  const date = readings[0]?.localDate;
  const visibleReadings = date === expandedDate ? readings : readings.slice(0, COLLAPSED_ROW_COUNT);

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
        {visibleReadings.map(reading => (
          <ReadingRow key={reading.id} reading={reading} onFlagPress={setExplainedReading} />
        ))}
      </GroupCard>
      {visibleReadings.length < readings.length && (
        <Button
          variant="surface"
          color="accent"
          isCompact
          label={t('day.showAllReadings')}
          onPress={() => setExpandedDate(date)}
        />
      )}
      <ThresholdsSheet reading={explainedReading} onClose={() => setExplainedReading(null)} />
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  empty: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
}));
