import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrendSelection } from '../../features/insights/periodReadings';
import { type TabParamList, useRootNavigation } from '../../shared/navigation/routes';
import type { LocalDate } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { SegmentedControl } from '../../shared/ui/choices/SegmentedControl';
import {
  ScreenScrollView,
  type ScreenScrollViewRef,
} from '../../shared/ui/layout/ScreenScrollView';
import { TabScreen } from '../../shared/ui/layout/TabScreen';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { NoAdviceNote } from '../../widgets/readings/NoAdviceNote';
import { CategoryInsights } from './CategoryInsights';
import { DayInsights } from './DayInsights';

const VIEWS = ['day', 'category'] as const;

export function InsightsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Insights'>): ReactNode {
  const { t } = useTranslation(['insights', 'navigation']);
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  // `null` follows today across midnight.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const [selection, setSelection] = useState<TrendSelection>({});
  const scrollRef = useRef<ScreenScrollViewRef>(null);

  const requestedKindId = route.params?.kindId;
  useLayoutEffect(() => {
    if (requestedKindId !== undefined) {
      setView('category');
      setSelection({ kindId: requestedKindId });
      scrollRef.current?.scrollTo({ y: 0, animated: false });
      // Clearing `kindId` lets a later request for the same kind run this effect again.
      navigation.setParams({ kindId: undefined });
    }
  }, [requestedKindId, navigation]);

  const viewControl = (
    <SegmentedControl
      label={t('view.label')}
      options={VIEWS.map(value => ({ value, label: t(`view.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );

  return (
    <TabScreen
      title={t('navigation:insights')}
      actions={<ReportButton />}
      // With `isTextLarge`, a pinned `viewControl` would leave too little room for a chart.
      toolbar={!isTextLarge && viewControl}
    >
      <ScreenScrollView key={view} scrollRef={scrollRef}>
        {isTextLarge && viewControl}
        {view === 'day' ? (
          <DayInsights
            date={pastDate ?? today}
            onDateChange={date => setPastDate(date === today ? null : date)}
          />
        ) : (
          <CategoryInsights
            selection={selection}
            onChange={changes => setSelection({ ...selection, ...changes })}
          />
        )}
        <NoAdviceNote />
      </ScreenScrollView>
    </TabScreen>
  );
}

/** With large text its label would not fit beside the title. */
function ReportButton(): ReactNode {
  const { t } = useTranslation('report');
  const navigation = useRootNavigation();
  const isTextLarge = useIsTextLarge();
  const props = {
    icon: FileText,
    variant: 'surface',
    accessibilityLabel: t('title'),
    onPress: () => navigation.navigate('DoctorReport'),
  } as const;
  return isTextLarge ? (
    <IconButton {...props} />
  ) : (
    <Button {...props} isCompact label={t('shortTitle')} />
  );
}
