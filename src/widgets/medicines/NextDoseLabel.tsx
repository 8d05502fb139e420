import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MedicineOverview } from '../../features/doses/medicineOverviews';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { getLastDate } from '../../features/medicines/schedule/courseEnd';
import { useFormatter } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useToday } from '../../shared/time/useClock';
import { useIsTextLarge } from '../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../shared/ui/text/Text';

interface NextDoseLabelProps {
  overview: MedicineOverview;
}

/** When the medicine is next due, or why it is not. */
export function NextDoseLabel({
  overview: { medicine, status, nextDose },
}: NextDoseLabelProps): ReactNode {
  const { t } = useTranslation('medicineList');
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const { schedule } = getVersionOnDate(medicine, today);

  function getLines(): { caption: string; value?: string } {
    const lastDate = getLastDate(schedule);
    if (status === 'finished' && lastDate !== null) {
      return { caption: t('ended'), value: formatRelativeDate(lastDate, today) };
    }
    if (nextDose !== null) {
      const caption = formatRelativeDate(nextDose.localDate, today);
      return { caption, value: formatTime(nextDose.localTime) };
    }
    return { caption: t('noMoreDoses') };
  }

  if (status === 'paused' || (status === 'active' && schedule.days.kind === 'asNeeded')) {
    return null;
  }
  const { caption, value } = getLines();
  return (
    <View style={isTextLarge ? styles.inline : styles.endAligned}>
      <Text variant="detail" color="textSecondary">
        {caption}
      </Text>
      {value !== undefined && <Text variant="labelStrong">{value}</Text>}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  inline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, maxWidth: '100%' },
  endAligned: { alignItems: 'flex-end', marginStart: 'auto' },
}));
