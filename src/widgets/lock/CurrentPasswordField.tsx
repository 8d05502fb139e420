import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '../../shared/ui/fields/PasswordField';
import type { TextFieldProps } from '../../shared/ui/fields/TextField';
import { ShakeView } from './ShakeView';
import type { PasswordForm } from './usePasswordForm';

interface CurrentPasswordFieldProps extends TextFieldProps {
  form: PasswordForm<'currentPassword'>;
}

/** Shakes on an incorrect password, and takes no input during the backoff. */
export function CurrentPasswordField({
  form,
  ...fieldProps
}: CurrentPasswordFieldProps): ReactNode {
  const { t } = useTranslation('lock');
  const inputProps = form.getInputProps('currentPassword');
  const isBlocked = form.remainingBlockSeconds > 0;
  const isIncorrect = form.result === 'incorrectPassword';

  function getErrorMessage(): string | undefined {
    if (isBlocked) {
      return t('failures.blocked');
    }
    return isIncorrect ? t('failures.incorrectPassword') : inputProps.error;
  }

  return (
    <ShakeView shouldShake={isIncorrect}>
      <PasswordField
        autoComplete="current-password"
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => void form.submitForm()}
        {...fieldProps}
        {...inputProps}
        error={getErrorMessage()}
        editable={!isBlocked}
      />
    </ShakeView>
  );
}
