import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { enableLock } from '../../commands/lock/changeLockMode';
import { useSettings } from '../../features/settings/settingsRepository';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { Card } from '../../shared/ui/cards/Card';
import { Notice } from '../../shared/ui/feedback/Notice';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { DiscardChangesGuard } from '../../shared/ui/navigation/DiscardChangesGuard';
import { SwitchRow } from '../../shared/ui/rows/SwitchRow';
import { showToast } from '../../shared/ui/toasts/showToast';
import { NewPasswordFields } from '../../widgets/lock/NewPasswordFields';
import { PasswordSubmitButton } from '../../widgets/lock/PasswordSubmitButton';
import { usePasswordForm } from '../../widgets/lock/usePasswordForm';

export function SetPasswordScreen({ route }: RootScreenProps<'SetPassword'>): ReactNode {
  const { lockMode } = route.params;
  const { t } = useTranslation('lock');
  const [hidesMedicineNames, setHidesMedicineNames] = useState(useSettings().hidesMedicineNames);
  const form = usePasswordForm({ newPassword: '', confirmation: '' }, async (context, values) => {
    const enabledMode = await enableLock(context, {
      lockMode,
      password: values.newPassword,
      hidesMedicineNames,
    });
    showToast(
      enabledMode === lockMode
        ? { message: t('setPassword.done') }
        : { tone: 'info', message: t('setPassword.doneWithoutBiometrics') },
    );
    return 'success';
  });

  return (
    <FormScreen
      title={t('setPassword.title')}
      footer={<PasswordSubmitButton form={form} label={t('setPassword.submit')} />}
    >
      <Notice tone="warning" icon={TriangleAlert} message={t('setPassword.noRecovery')} />
      <Card>
        <NewPasswordFields form={form} />
      </Card>
      <Card variant="list">
        <SwitchRow
          icon={EyeOff}
          title={t('setPassword.hideNames')}
          description={t('setPassword.hideNamesDescription')}
          value={hidesMedicineNames}
          onChange={setHidesMedicineNames}
        />
      </Card>
      <DiscardChangesGuard hasChanges={form.hasChanges} isFinished={form.result === 'success'} />
    </FormScreen>
  );
}
