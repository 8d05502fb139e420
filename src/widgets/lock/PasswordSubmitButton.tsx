import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../shared/theme/ThemeProvider';
import { Button } from '../../shared/ui/buttons/Button';
import { FieldError } from '../../shared/ui/fields/FieldError';
import { BlockCountdown } from './BlockCountdown';
import type { PasswordForm } from './usePasswordForm';

// The button contrasts with the field above it, which has the theme's surface color.
const GRADIENT_VARIANTS = { light: 'onGradientDark', dark: 'onGradient' } as const;

interface PasswordSubmitButtonProps {
  form: PasswordForm;
  label: string;
  isOnGradient?: boolean;
}

/** Shows the failures that belong to no field. During the backoff, the countdown replaces it. */
export function PasswordSubmitButton({
  form: { isSubmitting, remainingBlockSeconds, result, submitForm },
  label,
  isOnGradient = false,
}: PasswordSubmitButtonProps): ReactNode {
  const { t } = useTranslation(['lock', 'common']);
  const { colorScheme } = useTheme();
  const isFieldFailure = result === 'incorrectPassword' || result === 'blocked';
  const isFormFailure = result !== null && result !== 'success' && !isFieldFailure;

  if (remainingBlockSeconds > 0) {
    return <BlockCountdown remainingSeconds={remainingBlockSeconds} isOnGradient={isOnGradient} />;
  }
  return (
    <>
      {isFormFailure && (
        <FieldError message={t(`failures.${result}`)} isOnGradient={isOnGradient} />
      )}
      <Button
        variant={isOnGradient ? GRADIENT_VARIANTS[colorScheme] : 'primary'}
        label={result === 'checkFailed' ? t('common:retry') : label}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
