import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { changePassword } from '../../commands/lock/changePassword';
import { Card } from '../../shared/ui/cards/Card';
import { Notice } from '../../shared/ui/feedback/Notice';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { DiscardChangesGuard } from '../../shared/ui/navigation/DiscardChangesGuard';
import { showToast } from '../../shared/ui/toasts/showToast';
import { CurrentPasswordField } from '../../widgets/lock/CurrentPasswordField';
import { NewPasswordFields } from '../../widgets/lock/NewPasswordFields';
import { PasswordSubmitButton } from '../../widgets/lock/PasswordSubmitButton';
import { usePasswordForm } from '../../widgets/lock/usePasswordForm';

const INITIAL_VALUES = { currentPassword: '', newPassword: '', confirmation: '' };

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation('lock');
  const newPasswordRef = useRef<TextInput>(null);
  const form = usePasswordForm(INITIAL_VALUES, async (context, values) => {
    const result = await changePassword(context, values);
    if (result === 'success') {
      showToast({ message: t('changePassword.done') });
    }
    return result;
  });
  const isFinished = form.result === 'success';

  return (
    <FormScreen
      title={t('changePassword.title')}
      footer={<PasswordSubmitButton form={form} label={t('changePassword.submit')} />}
    >
      <Card>
        <CurrentPasswordField
          form={form}
          label={t('fields.currentPassword')}
          autoFocus
          enterKeyHint="next"
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
      </Card>
      <Card>
        <NewPasswordFields form={form} firstFieldRef={newPasswordRef} />
      </Card>
      <Notice tone="warning" icon={TriangleAlert} message={t('setPassword.noRecovery')} />
      <DiscardChangesGuard hasChanges={form.hasChanges} isFinished={isFinished} />
    </FormScreen>
  );
}
