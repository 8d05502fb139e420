import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../shared/navigation/routes';
import type { LocalDate } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { IconButton } from '../../shared/ui/buttons/IconButton';
import { SegmentedControl } from '../../shared/ui/choices/SegmentedControl';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { TabScreen } from '../../shared/ui/layout/TabScreen';
import { NoAdviceNote } from '../../widgets/readings/NoAdviceNote';
import { CategoryInsights, type TrendSelection } from './CategoryInsights';
import { DayInsights } from './DayInsights';

const VIEWS = ['day', 'category'] as const;
const INITIAL_SELECTION: TrendSelection = { kindId: 'bp', dayCount: 7, context: null };

export function InsightsScreen(): ReactNode {
  const { t } = useTranslation(['insights', 'navigation', 'report']);
  const navigation = useRootNavigation();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  // `null` follows today across midnight.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const [selection, setSelection] = useState(INITIAL_SELECTION);

  return (
    <TabScreen
      title={t('navigation:insights')}
      actions={
        <IconButton
          icon={FileText}
          variant="surface"
          accessibilityLabel={t('report:title')}
          onPress={() => navigation.navigate('DoctorReport')}
        />
      }
      toolbar={
        <SegmentedControl
          label={t('view.label')}
          options={VIEWS.map(value => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      <ScreenScrollView key={view}>
        {view === 'day' ? (
          <DayInsights
            date={pastDate ?? today}
            onDateChange={date => setPastDate(date === today ? null : date)}
          />
        ) : (
          <CategoryInsights selection={selection} onChange={setSelection} />
        )}
        <NoAdviceNote />
      </ScreenScrollView>
    </TabScreen>
  );
}
