import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getReminderState, type ReminderState } from '../../../features/reminders/reminderState';
import { useReminderStatus } from '../../../features/reminders/reminderStatusSlice';
import { useFormatter } from '../../../shared/i18n/localization';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import type { ShapeColor } from '../../../shared/theme/shapes';
import { toLocalDateTime } from '../../../shared/time/timeZone';
import { useTimeZone } from '../../../shared/time/useClock';
import { Card } from '../../../shared/ui/cards/Card';
import { Skeleton } from '../../../shared/ui/feedback/Skeleton';
import { GradientShape } from '../../../shared/ui/graphics/GradientShape';
import type { IconComponent } from '../../../shared/ui/icons/Icon';
import { ItemRow } from '../../../shared/ui/rows/ItemRow';
import { TestReminderButton } from './TestReminderButton';

const STATE_GRAPHICS: Record<ReminderState, { color: ShapeColor; icon: IconComponent }> = {
  on: { color: 'green', icon: BellRing },
  degraded: { color: 'orange', icon: TriangleAlert },
  off: { color: 'red', icon: BellOff },
};

export function ReminderSummaryCard(): ReactNode {
  const { t } = useTranslation('settings');
  const { formatDate } = useFormatter();
  const timeZone = useTimeZone();
  const status = useReminderStatus();
  const styles = useStyles();
  const state = getReminderState(status);

  function describeCoverage(): string {
    if (state === 'off') {
      return t('reminders.coverage.off');
    }
    if (status.scheduledUntil === null) {
      return t(status.hasSyncFailed ? 'reminders.coverage.incomplete' : 'reminders.coverage.none');
    }
    const { localDate } = toLocalDateTime(status.scheduledUntil, timeZone);
    return t('reminders.coverage.until', { date: formatDate(localDate, 'long') });
  }

  if (state === null) {
    return <Skeleton />;
  }
  return (
    <Card style={styles.card}>
      <ItemRow
        leading={<GradientShape shape="scallop" {...STATE_GRAPHICS[state]} />}
        title={t(`reminders.summary.${state}`)}
        subtitle={describeCoverage()}
      />
      <TestReminderButton reminderStyle="standard" />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
}));
