import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistoryDayItem } from '../../features/doses/history/historyItems';
import { useFormatter } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { useToday } from '../../shared/time/useClock';
import type { Action } from '../../shared/ui/buttons/Touchable';
import { GroupHeader } from '../../shared/ui/cards/GroupHeader';
import type { DoseActions } from '../../widgets/doses/useDoseActions';

interface HistoryDayHeaderProps {
  day: HistoryDayItem;
  /** "2 of 2 taken" would misstate a day whose other doses the filter hides. */
  isStatusFiltered: boolean;
  onTakeAll: DoseActions['takeDoses'];
}

export function HistoryDayHeader({
  day: { localDate, doseCount, takenCount, scheduledCount, takeableDoses },
  isStatusFiltered,
  onTakeAll,
}: HistoryDayHeaderProps): ReactNode {
  const { t } = useTranslation('doses');
  const formatter = useFormatter();
  const today = useToday();
  const styles = useStyles();

  const dateDetail = formatter.formatDateDetail(localDate, today);
  const summary =
    isStatusFiltered || scheduledCount === 0
      ? t('doseCount', { count: doseCount })
      : t('progress', { takenCount, scheduledCount });
  const takeAllAction: Action = {
    label: t('takeAll.label'),
    accessibilityLabel: t('takeAll.ofDay', {
      day: formatter.formatInlineRelativeDate(localDate, today),
    }),
    onPress: () => onTakeAll(takeableDoses),
  };

  return (
    <View style={styles.backing}>
      <GroupHeader
        title={formatter.formatRelativeDate(localDate, today)}
        subtitle={`${dateDetail} · ${summary}`}
        action={takeableDoses.length > 1 ? takeAllAction : undefined}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Covers the rows that scroll behind the corners of the sticky header.
  backing: { backgroundColor: colors.background },
}));
