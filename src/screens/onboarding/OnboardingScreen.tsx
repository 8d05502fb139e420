import BellRing from 'lucide-react-native/icons/bell-ring';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveProfile } from '../../commands/profile/saveProfile';
import { requestNotificationPermission } from '../../commands/reminders/requestNotificationPermission';
import { openSystemSettings } from '../../commands/settings/openSystemSettings';
import { useCommand } from '../../commands/useCommand';
import { useRootNavigation } from '../../shared/navigation/routes';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Button } from '../../shared/ui/buttons/Button';
import { Card } from '../../shared/ui/cards/Card';
import { GradientShape } from '../../shared/ui/graphics/GradientShape';
import { GradientHeaderScreen } from '../../shared/ui/layout/GradientHeaderScreen';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';
import { useProfileForm } from '../../widgets/profile/useProfileForm';
import { OnboardingHeader } from './OnboardingHeader';
import { OnboardingProfileCard } from './OnboardingProfileCard';

/** Saving the profile replaces this screen with Today, so the permission requests come first. */
export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation(['profile', 'settings']);
  const navigation = useRootNavigation();
  const styles = useStyles();
  const runSaveProfile = useCommand(saveProfile);
  const requestPermission = useCommand(requestNotificationPermission);
  const openSettings = useCommand(openSystemSettings);
  const [isAlarmSheetOpen, setIsAlarmSheetOpen] = useState(false);

  const form = useProfileForm(async draft => {
    const result = await requestPermission();
    const permissions = result.isSuccess ? result.value : null;
    if (permissions?.areNotificationsAllowed && permissions.areExactAlarmsAllowed === false) {
      setIsAlarmSheetOpen(true);
    } else {
      await runSaveProfile(draft);
    }
  });

  function handleAlarmSheetClose(): void {
    setIsAlarmSheetOpen(false);
    void runSaveProfile(form.values);
  }

  return (
    <GradientHeaderScreen
      header={<OnboardingHeader />}
      footer={<Button label={t('onboarding.continue')} onPress={form.submitForm} />}
    >
      <OnboardingProfileCard form={form} />
      <Card variant="list">
        <ItemRow
          leading={<GradientShape shape="scallop" color="yellow" icon={BellRing} />}
          title={t('onboarding.reminders.title')}
          subtitle={t('onboarding.reminders.message')}
        />
        <ItemRow
          leading={<GradientShape shape="square" color="teal" icon={ShieldCheck} />}
          title={t('onboarding.privacy.title')}
          subtitle={t('onboarding.privacy.message')}
        />
      </Card>
      <Button
        variant="text"
        label={t('onboarding.restore')}
        isCompact
        onPress={() => navigation.navigate('RestoreBackup')}
        style={styles.restoreButton}
      />
      <ConfirmSheet
        isOpen={isAlarmSheetOpen}
        onClose={handleAlarmSheetClose}
        title={t('onboarding.exactAlarms.title')}
        message={t('onboarding.exactAlarms.message')}
        actions={[
          { label: t('settings:allowExactAlarms'), onPress: () => openSettings('exactAlarms') },
        ]}
        cancelLabel={t('notNow')}
      />
    </GradientHeaderScreen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  restoreButton: { marginTop: 'auto', marginBottom: -spacing.md },
}));
