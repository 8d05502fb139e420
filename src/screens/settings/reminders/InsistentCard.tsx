import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { Card } from '../../../shared/ui/cards/Card';
import { ListRow } from '../../../shared/ui/rows/ListRow';
import { useInsistentDescription } from '../../../widgets/reminders/ReminderStyleRow';
import { TestReminderButton } from './TestReminderButton';

export function InsistentCard(): ReactNode {
  const { t } = useTranslation('settings');
  const description = useInsistentDescription();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <ListRow
        icon={AlarmClock}
        title={t('reminders.insistent.title')}
        description={t('reminders.insistent.description', { description })}
      />
      <TestReminderButton reminderStyle="insistent" />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
}));
