import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePeriodAdherence } from '../../features/insights/usePeriodAdherence';
import { useTrend } from '../../features/insights/useTrend';
import { useReadingKinds } from '../../features/readings/kinds/kindRepository';
import { selectEnabledKind } from '../../features/readings/kinds/readingKind';
import type { ReadingContext } from '../../features/readings/reading';
import { getRangeEndingOn } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { Card } from '../../shared/ui/cards/Card';
import { ChoiceChips } from '../../shared/ui/choices/ChoiceChips';
import { SegmentedControl } from '../../shared/ui/choices/SegmentedControl';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { AdherenceCard } from '../../widgets/insights/AdherenceCard';
import { MedicineAdherenceCard } from '../../widgets/insights/MedicineAdherenceCard';
import { usePeriodOptions } from '../../widgets/insights/usePeriodOptions';
import { useContextOptions, useKindOptions } from '../../widgets/readings/choiceOptions';
import { TrendSection } from './TrendSection';

export interface TrendSelection {
  kindId: string;
  dayCount: number;
  /** `null` matches every context. */
  context: ReadingContext | null;
}

interface CategoryInsightsProps {
  selection: TrendSelection;
  onChange: (selection: TrendSelection) => void;
}

export function CategoryInsights({ selection, onChange }: CategoryInsightsProps): ReactNode {
  const { t } = useTranslation(['insights', 'readings']);
  const kindOptions = useKindOptions();
  const periodOptions = usePeriodOptions();
  const contextOptions = useContextOptions();
  const { kindId, dayCount } = selection;
  const kind = selectEnabledKind(useReadingKinds(), kindId);
  const context = kind.contexts.length > 0 ? selection.context : null;
  const range = getRangeEndingOn(useToday(), dayCount);
  const trendQuery = useTrend({ kind, range, context });
  const adherenceQuery = usePeriodAdherence(range);

  return (
    <>
      <ChoiceChips
        label={t('readings:categoryLabel')}
        options={kindOptions}
        value={kind.id}
        onChange={value => onChange({ ...selection, kindId: value, context: null })}
      />
      <Card>
        <SegmentedControl
          label={t('period')}
          options={periodOptions}
          value={dayCount}
          onChange={value => onChange({ ...selection, dayCount: value })}
        />
        {kind.contexts.length > 0 && (
          <ChoiceChips<ReadingContext | null>
            label={t('readings:contextLabel')}
            options={[{ value: null, label: t('readings:all') }, ...contextOptions]}
            value={context}
            onChange={value => onChange({ ...selection, context: value })}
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
