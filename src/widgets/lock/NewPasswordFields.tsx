import { type ReactNode, type Ref, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput } from 'react-native';

import { PASSWORD_LENGTH } from '../../features/lock/passwordSchema';
import { PasswordField } from '../../shared/ui/fields/PasswordField';
import type { PasswordForm } from './usePasswordForm';

interface NewPasswordFieldsProps {
  form: PasswordForm<'newPassword' | 'confirmation'>;
  firstFieldRef?: Ref<TextInput>;
}

export function NewPasswordFields({ form, firstFieldRef }: NewPasswordFieldsProps): ReactNode {
  const { t } = useTranslation('lock');
  const confirmationRef = useRef<TextInput>(null);

  return (
    <>
      <PasswordField
        {...form.getInputProps('newPassword')}
        ref={firstFieldRef}
        label={t('fields.newPassword')}
        hint={t('fields.newPasswordHint', PASSWORD_LENGTH)}
        autoComplete="new-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => confirmationRef.current?.focus()}
      />
      <PasswordField
        {...form.getInputProps('confirmation')}
        ref={confirmationRef}
        label={t('fields.confirmation')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => void form.submitForm()}
      />
    </>
  );
}
