import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePeriodAdherence } from '../../features/insights/usePeriodAdherence';
import { useTrend } from '../../features/insights/useTrend';
import type { ReadingCategory, SugarContext } from '../../features/readings/reading';
import { getRangeEndingOn } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { Card } from '../../shared/ui/cards/Card';
import { ChoiceChips } from '../../shared/ui/choices/ChoiceChips';
import { SegmentedControl } from '../../shared/ui/choices/SegmentedControl';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { AdherenceCard } from '../../widgets/insights/AdherenceCard';
import { MedicineAdherenceCard } from '../../widgets/insights/MedicineAdherenceCard';
import { usePeriodOptions } from '../../widgets/insights/usePeriodOptions';
import { useCategoryOptions } from '../../widgets/readings/useCategoryOptions';
import { useSugarContextOptions } from '../../widgets/readings/useSugarContextOptions';
import { TrendSection } from './TrendSection';

export interface TrendSelection {
  category: ReadingCategory;
  dayCount: number;
  /** `null` matches every context. */
  sugarContext: SugarContext | null;
}

interface CategoryInsightsProps {
  selection: TrendSelection;
  onChange: (selection: TrendSelection) => void;
}

export function CategoryInsights({ selection, onChange }: CategoryInsightsProps): ReactNode {
  const { t } = useTranslation(['insights', 'readings']);
  const categoryOptions = useCategoryOptions();
  const periodOptions = usePeriodOptions();
  const sugarContextOptions = useSugarContextOptions();
  const { category, dayCount, sugarContext } = selection;
  const range = getRangeEndingOn(useToday(), dayCount);
  const trendQuery = useTrend({ category, range, sugarContext });
  const adherenceQuery = usePeriodAdherence(range);

  return (
    <>
      <ChoiceChips
        label={t('readings:categoryLabel')}
        options={categoryOptions}
        value={category}
        onChange={value => onChange({ ...selection, category: value, sugarContext: null })}
      />
      <Card>
        <SegmentedControl
          label={t('period')}
          options={periodOptions}
          value={dayCount}
          onChange={value => onChange({ ...selection, dayCount: value })}
        />
        {category === 'sugar' && (
          <ChoiceChips<SugarContext | null>
            label={t('readings:sugarContextLabel')}
            options={[{ value: null, label: t('readings:all') }, ...sugarContextOptions]}
            value={sugarContext}
            onChange={value => onChange({ ...selection, sugarContext: value })}
          />
        )}
        <QueryView query={trendQuery}>{trend => <TrendSection trend={trend} />}</QueryView>
      </Card>
      <QueryView query={adherenceQuery}>
        {adherence => (
          <>
            <AdherenceCard adherence={adherence} />
            {adherence.medicines.length > 0 && (
              <MedicineAdherenceCard medicines={adherence.medicines} />
            )}
          </>
        )}
      </QueryView>
    </>
  );
}
