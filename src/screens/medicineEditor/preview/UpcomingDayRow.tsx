import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DoseSnapshot } from '../../../features/doses/doseEvent';
import { formatDose } from '../../../features/medicines/formatDose';
import { useLocalization } from '../../../shared/i18n/localization';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { isSameYear, type LocalDate } from '../../../shared/time/localDate';
import { useToday } from '../../../shared/time/useClock';
import { Text } from '../../../shared/ui/text/Text';

interface UpcomingDayRowProps {
  date: LocalDate;
  doses: DoseSnapshot[];
}

export function UpcomingDayRow({ date, doses }: UpcomingDayRowProps): ReactNode {
  const localization = useLocalization();
  const { formatDate, formatTime } = localization.formatter;
  const isThisYear = isSameYear(date, useToday());
  const styles = useStyles();

  return (
    <View accessible role="group" style={styles.row}>
      <Text>{formatDate(date, isThisYear ? 'shortWeekdayMonthDay' : 'medium')}</Text>
      <View style={styles.doses}>
        {doses.map(({ localTime, doseAmount, doseUnit }) => (
          <View key={localTime} style={styles.dose}>
            <Text variant="detail" color="textSecondary">
              {formatTime(localTime)}
            </Text>
            <Text variant="bodyStrong">{formatDose({ doseAmount, doseUnit }, localization)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  doses: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '100%' },
  dose: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
}));
