import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useReadingKinds } from '../../../features/readings/kinds/kindRepository';
import { describeReminder } from '../../../features/readings/reminders/reminderForm';
import { useReadingReminders } from '../../../features/readings/reminders/reminderRepository';
import { useLocalization } from '../../../shared/i18n/localization';
import { useRootNavigation } from '../../../shared/navigation/routes';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { useToday } from '../../../shared/time/useClock';
import { Button } from '../../../shared/ui/buttons/Button';
import { GroupCard } from '../../../shared/ui/cards/GroupCard';
import { Text } from '../../../shared/ui/text/Text';
import { ReminderBanners } from '../../../widgets/reminders/ReminderBanners';
import { KindRow } from './KindRow';

export function RemindersCard(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useRootNavigation();
  const today = useToday();
  const kinds = useReadingKinds();
  const reminders = useReadingReminders();
  const styles = useStyles();

  return (
    <>
      {reminders.length > 0 && <ReminderBanners />}
      <GroupCard title={t('readings:manage.reminders')} hasDividers>
        {kinds.flatMap(kind =>
          reminders
            .filter(({ kindId }) => kindId === kind.id)
            .map(reminder => (
              <KindRow
                key={reminder.id}
                kind={kind}
                description={
                  kind.isEnabled
                    ? describeReminder(reminder, today, localization)
                    : t('readings:reminder.kindDisabled')
                }
                onPress={() => navigation.navigate('ReadingReminder', { reminderId: reminder.id })}
              />
            )),
        )}
        <View style={styles.footer}>
          {reminders.length === 0 && (
            <Text color="textSecondary" style={styles.explanation}>
              {t('readings:manage.noReminders')}
            </Text>
          )}
          <Button
            variant="tinted"
            isCompact
            icon={BellPlus}
            label={t('readings:reminder.add')}
            onPress={() => navigation.navigate('ReadingReminder')}
          />
        </View>
      </GroupCard>
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  explanation: { paddingHorizontal: spacing.xs },
}));
