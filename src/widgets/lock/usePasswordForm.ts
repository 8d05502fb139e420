import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CommandContext } from '../../commands/CommandContext';
import { useCommandContext } from '../../commands/useCommand';
import type { LockResult } from '../../features/lock/lockState';
import {
  listInvalidPasswordFields,
  PASSWORD_LENGTH,
  type PasswordFieldName,
} from '../../features/lock/passwordSchema';
import { useRemainingBlockSeconds } from './useRemainingBlockSeconds';

interface PasswordInputProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export interface PasswordForm<FieldName extends PasswordFieldName = never> {
  getInputProps: (name: FieldName) => PasswordInputProps;
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  hasChanges: boolean;
  /** The result of the last submission, until the next edit or submission, or the end of a block. */
  result: LockResult | null;
  /** 0 when a password may be tried. */
  remainingBlockSeconds: number;
}

/** The state of a form whose fields are the keys of `initialValues`. */
export function usePasswordForm<FieldName extends PasswordFieldName>(
  initialValues: Record<FieldName, string>,
  runCommand: (context: CommandContext, values: Record<FieldName, string>) => Promise<LockResult>,
): PasswordForm<FieldName> {
  const { t } = useTranslation('lock');
  const context = useCommandContext();
  const remainingBlockSeconds = useRemainingBlockSeconds();
  const [result, setResult] = useState<LockResult | null>(null);

  const formik = useFormik({
    initialValues,
    validate: values =>
      Object.fromEntries(
        listInvalidPasswordFields(values).map(name => [
          name,
          t(`validation.${name}`, PASSWORD_LENGTH),
        ]),
      ),
    async onSubmit(values, { setFieldValue }) {
      try {
        const commandResult = await runCommand(context, values);
        setResult(commandResult);
        if (commandResult === 'incorrectPassword') {
          await setFieldValue('currentPassword', '', false);
        }
      } catch (error) {
        context.services.logger.logError('submitPasswordForm', error);
        setResult('saveFailed');
      }
    },
  });

  // A fifth attempt starts its block before the check, which may still succeed.
  const isBlocked = remainingBlockSeconds > 0 && !formik.isSubmitting;
  const [wasBlocked, setWasBlocked] = useState(isBlocked);
  if (isBlocked !== wasBlocked) {
    setWasBlocked(isBlocked);
    if (!isBlocked && result !== 'success') {
      setResult(null);
    }
  }

  return {
    getInputProps(name) {
      const { error, touched } = formik.getFieldMeta(name);
      return {
        value: formik.values[name],
        error: touched ? error : undefined,
        onChangeText(text) {
          setResult(null);
          void formik.setFieldValue(name, text);
        },
      };
    },
    async submitForm() {
      if (!formik.isSubmitting && result !== 'success') {
        setResult(null);
        await formik.submitForm();
      }
    },
    isSubmitting: formik.isSubmitting,
    hasChanges: formik.dirty,
    result,
    remainingBlockSeconds: isBlocked ? remainingBlockSeconds : 0,
  };
}
