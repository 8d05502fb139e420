import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  getAdherencePercent,
  getDueCount,
  sumDoseCounts,
} from '../../../features/insights/adherence';
import { type MedicineDay, useMedicineDays } from '../../../features/insights/medicineDays';
import { useLocalization } from '../../../shared/i18n/localization';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { getRangeEndingOn, getWeekRange, WEEKDAYS } from '../../../shared/time/localDate';
import { useToday } from '../../../shared/time/useClock';
import { Card } from '../../../shared/ui/cards/Card';
import { QueryView } from '../../../shared/ui/feedback/QueryView';
import { Text } from '../../../shared/ui/text/Text';
import { WeekdayHeader } from '../../../widgets/doses/WeekdayHeader';
import { DayCell } from './DayCell';

const WEEK_COUNT = 4;

interface RecentWeeksCardProps {
  medicineId: string;
}

/** The current week and those before it. */
export function RecentWeeksCard({ medicineId }: RecentWeeksCardProps): ReactNode {
  const { t, formatter } = useLocalization();
  const { orderedWeekdays } = formatter;
  const { endDate } = getWeekRange(useToday(), orderedWeekdays);
  const query = useMedicineDays(
    medicineId,
    getRangeEndingOn(endDate, WEEK_COUNT * WEEKDAYS.length),
  );
  const styles = useStyles();

  function renderCard(days: MedicineDay[]): ReactNode {
    const counts = sumDoseCounts(days);
    const percent = getAdherencePercent(counts);
    const loggedCount = sumBy(days, 'loggedCount');
    const summary = compact([
      percent !== null &&
        t('insights:dosesTaken', { taken: counts.taken, count: getDueCount(counts) }),
      loggedCount > 0 && t('medicineOverview:weeks.logged', { count: loggedCount }),
    ]).join(' · ');

    return (
      <Card>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="bodyStrong">
              {t('medicineOverview:weeks.title')}
            </Text>
            <Text variant="detail" color="textSecondary">
              {summary || t('insights:noDosesYet')}
            </Text>
          </View>
          {percent !== null && (
            <Text variant="headline" color="accent">
              {formatter.formatPercent(percent)}
            </Text>
          )}
        </View>
        <View>
          <WeekdayHeader />
          {chunk(days, WEEKDAYS.length).map((week, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {week.map(day => (
                <DayCell key={day.localDate} day={day} />
              ))}
            </View>
          ))}
        </View>
      </Card>
    );
  }

  return <QueryView query={query}>{renderCard}</QueryView>;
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
  week: { flexDirection: 'row' },
}));
