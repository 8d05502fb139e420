import { type ReactNode, type Ref, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { PASSWORD_LENGTH } from '../../features/lock/passwordSchema';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { PasswordField } from '../../shared/ui/fields/PasswordField';
import type { PasswordForm } from './usePasswordForm';

interface NewPasswordFieldsProps {
  form: PasswordForm<'newPassword' | 'confirmation'>;
  firstFieldRef?: Ref<TextInput>;
}

export function NewPasswordFields({ form, firstFieldRef }: NewPasswordFieldsProps): ReactNode {
  const { t } = useTranslation('lock');
  const styles = useStyles();
  const confirmationRef = useRef<TextInput>(null);
  const newPasswordProps = form.getInputProps('newPassword');

  return (
    <View style={styles.fields}>
      <PasswordField
        {...newPasswordProps}
        ref={firstFieldRef}
        label={t('fields.newPassword')}
        hint={newPasswordProps.error ? undefined : t('fields.newPasswordHint', PASSWORD_LENGTH)}
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => confirmationRef.current?.focus()}
      />
      <PasswordField
        {...form.getInputProps('confirmation')}
        ref={confirmationRef}
        label={t('fields.confirmation')}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={() => void form.submit()}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  fields: { gap: spacing.xl },
}));
