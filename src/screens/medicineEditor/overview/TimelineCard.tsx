import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MedicineOverview } from '../../../features/doses/medicineOverviews';
import { useTimeline } from '../../../features/medicines/regimen/timeline';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { useToday } from '../../../shared/time/useClock';
import { TextButton } from '../../../shared/ui/buttons/TextButton';
import { Card } from '../../../shared/ui/cards/Card';
import { QueryView } from '../../../shared/ui/feedback/QueryView';
import { Text } from '../../../shared/ui/text/Text';
import { TimelineRow } from './TimelineRow';

const FIRST_PAGE_DATE_COUNT = 5;
const LATER_PAGE_DATE_COUNT = 20;

interface TimelineCardProps {
  overview: MedicineOverview;
}

export function TimelineCard({ overview: { medicine, status } }: TimelineCardProps): ReactNode {
  const { t } = useTranslation('medicineOverview');
  const navigation = useRootNavigation();
  const today = useToday();
  const styles = useStyles();
  const [dateCount, setDateCount] = useState(FIRST_PAGE_DATE_COUNT);
  const query = useTimeline(medicine.id, dateCount);
  // A save before the first `effectiveDate` corrects that version, so it cannot plan a change.
  const canPlanChange = status !== 'finished' && medicine.versions[0].effectiveDate <= today;

  return (
    <QueryView query={query}>
      {({ entries, hasEarlierEntries }) => (
        <Card style={styles.card}>
          <View style={styles.header}>
            <Text role="heading" variant="bodyStrong" style={styles.title}>
              {t('timeline.title')}
            </Text>
            {canPlanChange && (
              <TextButton
                label={t('newChange.title')}
                onPress={() =>
                  navigation.navigate('ChangeEditor', {
                    medicineId: medicine.id,
                    plansChange: true,
                  })
                }
              />
            )}
          </View>
          {entries.map((entry, index) => (
            <TimelineRow
              key={entry.id}
              medicine={medicine}
              entry={entry}
              isLast={index === entries.length - 1}
            />
          ))}
          {hasEarlierEntries && (
            <TextButton
              label={t('timeline.showEarlier')}
              onPress={() => setDateCount(dateCount + LATER_PAGE_DATE_COUNT)}
            />
          )}
        </Card>
      )}
    </QueryView>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: 0, paddingVertical: spacing.xs, paddingHorizontal: spacing.xl },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { paddingVertical: spacing.md },
}));
