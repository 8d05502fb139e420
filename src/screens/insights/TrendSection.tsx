import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_TREND_READING_COUNT, type Trend } from '../../features/insights/trend';
import { useMedicineChanges } from '../../features/insights/useMedicineChanges';
import { useRootNavigation } from '../../shared/navigation/routes';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { TrendChart } from '../../widgets/insights/TrendChart';
import { getKindAppearance } from '../../widgets/readings/kindAppearance';

interface TrendSectionProps {
  trend: Trend;
}

export function TrendSection({ trend }: TrendSectionProps): ReactNode {
  const { t } = useTranslation(['insights', 'readings']);
  const navigation = useRootNavigation();
  const changesQuery = useMedicineChanges(trend.range);
  const { kind } = trend;

  if (trend.readings.length < MIN_TREND_READING_COUNT) {
    return (
      <EmptyState
        {...getKindAppearance(kind)}
        title={t('trend.notEnoughData')}
        action={{
          icon: Plus,
          label: t('readings:logReading'),
          onPress: () => navigation.navigate('ReadingEditor', { kindId: kind.id }),
        }}
      />
    );
  }
  return (
    <QueryView query={changesQuery}>
      {changes => <TrendChart trend={trend} changes={changes} />}
    </QueryView>
  );
}
