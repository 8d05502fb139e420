import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { changeLockMode } from '../../commands/lock/changeLockMode';
import type { RootScreenProps } from '../../shared/navigation/routes';
import { Card } from '../../shared/ui/cards/Card';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { DiscardChangesGuard } from '../../shared/ui/navigation/DiscardChangesGuard';
import { Text } from '../../shared/ui/text/Text';
import { showToast } from '../../shared/ui/toasts/showToast';
import { CurrentPasswordField } from '../../widgets/lock/CurrentPasswordField';
import { PasswordSubmitButton } from '../../widgets/lock/PasswordSubmitButton';
import { usePasswordForm } from '../../widgets/lock/usePasswordForm';

export function ChangeLockModeScreen({ route }: RootScreenProps<'ChangeLockMode'>): ReactNode {
  const { lockMode } = route.params;
  const { t } = useTranslation('lock');
  const form = usePasswordForm({ currentPassword: '' }, async (context, { currentPassword }) => {
    const result = await changeLockMode(context, lockMode, currentPassword);
    if (result === 'success') {
      showToast({ message: t(`changeMode.${lockMode}.done`) });
    }
    return result;
  });

  return (
    <FormScreen
      title={t('changeMode.title')}
      footer={<PasswordSubmitButton form={form} label={t(`changeMode.${lockMode}.submit`)} />}
    >
      <Card>
        <Text>{t(`changeMode.${lockMode}.message`)}</Text>
        <CurrentPasswordField form={form} label={t('fields.currentPassword')} autoFocus />
      </Card>
      <DiscardChangesGuard hasChanges={false} isFinished={form.result === 'success'} />
    </FormScreen>
  );
}
