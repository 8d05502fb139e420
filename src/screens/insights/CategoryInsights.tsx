import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { useChangeDays } from '../../features/insights/changeDays';
import { formatPeriod } from '../../features/insights/describeTrend';
import { usePeriodAdherence } from '../../features/insights/periodAdherence';
import {
  type PeriodReadings,
  type TrendSelection,
  usePeriodReadings,
} from '../../features/insights/periodReadings';
import { hasChart } from '../../features/insights/trend';
import type { ReadingContext } from '../../features/readings/reading';
import { useLocalization } from '../../shared/i18n/localization';
import { isDateInRange } from '../../shared/time/localDate';
import { Card } from '../../shared/ui/cards/Card';
import { ChoiceChips } from '../../shared/ui/choices/ChoiceChips';
import { ErrorState } from '../../shared/ui/feedback/ErrorState';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { Text } from '../../shared/ui/text/Text';
import { AdherenceCard } from '../../widgets/insights/AdherenceCard';
import { AsNeededCard } from '../../widgets/insights/AsNeededCard';
import { BreakdownCard } from '../../widgets/insights/BreakdownCard';
import { ChangeList } from '../../widgets/insights/ChangeList';
import { NotEnoughData } from '../../widgets/insights/NotEnoughData';
import {
  PeriodLengthControl,
  type PeriodNavigation,
  PeriodPager,
} from '../../widgets/insights/PeriodControls';
import { TrendCard } from '../../widgets/insights/TrendCard';
import { useContextOptions, useKindOptions } from '../../widgets/readings/choiceOptions';

interface CategoryInsightsProps {
  selection: TrendSelection;
  /** Receives the changed fields of `selection`. */
  onChange: (changes: TrendSelection) => void;
}

export function CategoryInsights({ selection, onChange }: CategoryInsightsProps): ReactNode {
  const readingsQuery = usePeriodReadings(selection);
  return (
    <QueryView query={readingsQuery}>
      {readings => <PeriodSections readings={readings} selection={selection} onChange={onChange} />}
    </QueryView>
  );
}

interface PeriodSectionsProps extends CategoryInsightsProps {
  readings: PeriodReadings;
}

function PeriodSections({ readings, selection, onChange }: PeriodSectionsProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const kindOptions = useKindOptions();
  const contextOptions = useContextOptions();
  const { kind, context = null, period, latestDate, range, trend } = readings;
  // While `isFocused` is false, reading up to a year of doses would only delay each Taken on Today.
  const isFocused = useIsFocused();
  const adherenceQuery = usePeriodAdherence(range, isFocused);
  const changesQuery = useChangeDays(range, isFocused);
  // For one frame after a change of `range`, `changesQuery.data` is that of the previous one.
  const changeDays = useMemo(
    () => (changesQuery.data ?? []).filter(day => isDateInRange(day.localDate, range)),
    [changesQuery.data, range],
  );
  const isCharted = trend !== null && hasChart(trend);
  const navigation: PeriodNavigation = {
    // `readings.period` lags until the query resolves, which would drop a quick second tap.
    period: selection.period ?? period,
    latestDate,
    hasEarlierData: readings.hasEarlierReading || adherenceQuery.data?.hasEarlierDose === true,
    onChange: nextPeriod => onChange({ period: nextPeriod }),
  };

  const kindChips = (
    <ChoiceChips
      label={t('readings:categoryLabel')}
      options={kindOptions}
      value={kind.id}
      onChange={kindId => onChange({ kindId, context: null })}
    />
  );
  const doseCards = (
    <QueryView query={adherenceQuery}>
      {adherence => (
        <>
          <AdherenceCard adherence={adherence} />
          {adherence.asNeededUses.length > 0 && <AsNeededCard uses={adherence.asNeededUses} />}
        </>
      )}
    </QueryView>
  );
  const changeCards = changesQuery.isError ? (
    <ErrorState onRetry={() => changesQuery.refetch()} />
  ) : (
    <ChangeList
      key={range.startDate}
      changeDays={changeDays}
      readings={readings}
      hasMarkers={isCharted}
    />
  );

  if (!readings.hasAnyReading) {
    return (
      <>
        <Card>
          <PeriodPager {...navigation}>
            <Text variant="bodyStrong" aria-live="polite">
              {formatPeriod(period, latestDate, localization)}
            </Text>
          </PeriodPager>
          <PeriodLengthControl
            dayCount={period.dayCount}
            onChange={dayCount => navigation.onChange({ ...period, dayCount })}
          />
        </Card>
        {doseCards}
        {kindChips}
        <Card>
          <NotEnoughData kind={kind} />
        </Card>
        {changeCards}
      </>
    );
  }
  return (
    <>
      {kindChips}
      {kind.contexts.length > 0 && (
        <ChoiceChips<ReadingContext | null>
          label={t('readings:contextLabel')}
          options={[{ value: null, label: t('readings:all') }, ...contextOptions]}
          value={context}
          onChange={value => onChange({ context: value })}
        />
      )}
      <TrendCard readings={readings} changeDays={changeDays} navigation={navigation} />
      {isCharted && changeCards}
      {isCharted && <BreakdownCard trend={trend} />}
      {doseCards}
      {!isCharted && changeCards}
    </>
  );
}
