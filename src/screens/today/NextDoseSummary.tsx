import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatMedicineNames } from '../../features/doses/formatMedicineNames';
import type { NextDose } from '../../features/doses/today/nextDose';
import { formatDose } from '../../features/medicines/formatDose';
import { type Localization, useLocalization } from '../../shared/i18n/localization';
import { preventLineBreaks } from '../../shared/i18n/preventLineBreaks';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { countDaysBetween, type LocalDate } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { Button } from '../../shared/ui/buttons/Button';
import type { PressHandler } from '../../shared/ui/buttons/Touchable';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';
import { ShapeStack } from './ShapeStack';

/** Longer names get the card's full width, with the button under them. */
const MAX_INLINE_NAMES_LENGTH = 30;
const MIN_NAMES_WIDTH = 110;

interface NextDoseSummaryProps {
  nextDose: NextDose;
  /** Set it under the day's outcome, which is then the card's headline. */
  isSecondary: boolean;
  onTake: PressHandler;
}

function formatCountdown(
  nextDose: NextDose,
  today: LocalDate,
  { t, formatter }: Localization,
): string {
  if (nextDose.minutesUntilDue === 0) {
    return t('today:nextDose.dueNow');
  }
  const dayCount = countDaysBetween(today, nextDose.localDate);
  return dayCount > 1
    ? t('today:nextDose.inDays', { count: dayCount })
    : t('today:nextDose.inDuration', {
        duration: preventLineBreaks(formatter.formatDuration(nextDose.minutesUntilDue)),
      });
}

export function NextDoseSummary({
  nextDose,
  isSecondary,
  onTake,
}: NextDoseSummaryProps): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const { doses, localDate, localTime } = nextDose;
  const names = formatMedicineNames(doses);
  const onlyDose = doses.length === 1 ? doses[0] : undefined;
  const isStacked = isTextLarge || names.length > MAX_INLINE_NAMES_LENGTH;
  const time = formatter.formatTime(localTime);

  return (
    <View style={styles.summary}>
      <View style={styles.titleLine}>
        <Text variant="label" color="onGradient">
          {localDate === today
            ? t('today:nextDose.title', { time })
            : t('today:nextDose.titleWithDay', {
                day: formatter.formatRelativeDate(localDate, today),
                time,
              })}
        </Text>
        {!isSecondary && (
          <Text variant="headline" color="onGradient">
            {formatCountdown(nextDose, today, localization)}
          </Text>
        )}
      </View>
      <View style={styles.medicineLine}>
        {!isTextLarge && <ShapeStack doses={doses} />}
        <View style={styles.names}>
          <Text variant={onlyDose ? 'bodyStrong' : 'labelStrong'} color="onGradient">
            {names}
          </Text>
          {onlyDose && (
            <Text variant="detail" color="onGradient">
              {formatDose(onlyDose, localization)}
            </Text>
          )}
        </View>
        {nextDose.canBeTaken && (
          <Button
            variant="onGradient"
            isCompact
            label={onlyDose ? t('today:nextDose.take') : t('today:takeAll')}
            accessibilityLabel={t(
              onlyDose ? 'today:nextDose.takeLabel' : 'today:nextDose.takeAllLabel',
              { names },
            )}
            onPress={onTake}
            style={[styles.button, isStacked && styles.stackedButton]}
          />
        )}
      </View>
      {doses.map(
        ({ id, medicineName, changedDose }) =>
          changedDose && (
            <Text key={id} variant="label" color="onGradient">
              {t('today:nextDose.changedDose', {
                name: medicineName,
                dose: preventLineBreaks(formatDose(changedDose, localization)),
              })}
            </Text>
          ),
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  summary: { gap: 10 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  medicineLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  // The names take almost all free space, so the button grows only on a line of its own.
  names: { flexGrow: 100, flexBasis: MIN_NAMES_WIDTH },
  button: { flexGrow: 1, minWidth: 88 },
  stackedButton: { width: '100%' },
}));
