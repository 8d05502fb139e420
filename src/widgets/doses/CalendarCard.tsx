import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { type LocalDate, WEEKDAYS } from '../../shared/time/localDate';
import { Card } from '../../shared/ui/cards/Card';
import { Text } from '../../shared/ui/text/Text';

interface CalendarCardProps {
  /** Its month is the heading. */
  date: LocalDate;
  /** `IconButton`s at the end of the heading. */
  buttons: ReactNode;
  /** Rows of `DayButton`s. */
  children: ReactNode;
}

export function CalendarCard({ date, buttons, children }: CalendarCardProps): ReactNode {
  const { t, formatter } = useLocalization();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong" style={styles.heading}>
          {formatter.formatDate(date, 'monthYear')}
        </Text>
        <View style={styles.buttons}>{buttons}</View>
      </View>
      <View role="radiogroup" aria-label={t('insights:day.label')} style={styles.days}>
        {children}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  card: {
    gap: 0,
    paddingHorizontal: 0,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingStart: spacing.xl,
    paddingEnd: spacing.sm,
  },
  // In a narrow card `maxWidth` applies, so that the days come closest to `touchTarget`.
  days: {
    alignSelf: 'center',
    width: WEEKDAYS.length * sizes.touchTarget,
    minWidth: '96%',
    maxWidth: '100%',
  },
  heading: { paddingVertical: spacing.sm },
  buttons: { flexDirection: 'row', marginStart: 'auto' },
}));
