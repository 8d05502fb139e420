import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS, SECOND_MS } from '../../shared/time/durations';
import { Button } from '../../shared/ui/buttons/Button';
import { FieldError } from '../../shared/ui/fields/FieldError';
import type { PasswordForm } from './usePasswordForm';

const SECONDS_PER_MINUTE = MINUTE_MS / SECOND_MS;

interface PasswordSubmitButtonProps {
  form: PasswordForm;
  label: string;
  isOnGradient?: boolean;
}

/** Also shows the backoff's countdown, and the failures that belong to no field. */
export function PasswordSubmitButton({
  form: { isSubmitting, remainingBlockSeconds, result, submit },
  label,
  isOnGradient = false,
}: PasswordSubmitButtonProps): ReactNode {
  const { t } = useTranslation(['lock', 'common']);
  const isBlocked = remainingBlockSeconds > 0;
  const isFieldFailure = result === 'incorrectPassword' || result === 'blocked';
  const isFormFailure = result !== null && result !== 'success' && !isFieldFailure;

  function getLabel(): string {
    if (isBlocked) {
      const minutes = Math.floor(remainingBlockSeconds / SECONDS_PER_MINUTE);
      const seconds = remainingBlockSeconds % SECONDS_PER_MINUTE;
      return t(minutes > 0 ? 'countdown.minutes' : 'countdown.seconds', { minutes, seconds });
    }
    return result === 'checkFailed' ? t('common:retry') : label;
  }

  return (
    <>
      {isFormFailure && (
        <FieldError message={t(`failures.${result}`)} isOnGradient={isOnGradient} />
      )}
      <Button
        variant={isOnGradient ? 'onGradientDark' : 'primary'}
        label={getLabel()}
        isLoading={isSubmitting}
        isDisabled={isBlocked}
        onPress={submit}
      />
    </>
  );
}
