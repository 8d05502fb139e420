import { useFormik } from 'formik';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { createBackup } from '../../commands/backup/createBackup';
import { useCommand } from '../../commands/useCommand';
import {
  MIN_PASSPHRASE_LENGTH,
  type PassphraseForm,
  validatePassphraseForm,
} from '../../features/backup/passphraseForm';
import { Button } from '../../shared/ui/buttons/Button';
import { Card } from '../../shared/ui/cards/Card';
import { Notice } from '../../shared/ui/feedback/Notice';
import { PasswordField } from '../../shared/ui/fields/PasswordField';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { DiscardChangesGuard } from '../../shared/ui/navigation/DiscardChangesGuard';
import { showToast } from '../../shared/ui/toasts/showToast';
import { CloudDriveNotice } from '../../widgets/export/CloudDriveNotice';
import { FileCard } from '../../widgets/export/FileCard';
import { ProgressCard } from '../../widgets/export/ProgressCard';
import { useProgress } from '../../widgets/export/useProgress';

export function CreateBackupScreen(): ReactNode {
  const { t } = useTranslation('backup');
  const runCreateBackup = useCommand(createBackup);
  const { progress, runWithProgress } = useProgress();
  const [isSaved, setIsSaved] = useState(false);
  const passphraseRef = useRef<TextInput>(null);
  const confirmationRef = useRef<TextInput>(null);
  const isIdle = progress === null;

  const form = useFormik<PassphraseForm>({
    initialValues: { passphrase: '', confirmation: '' },
    validate: validatePassphraseForm,
    async onSubmit({ passphrase }) {
      const result = await runWithProgress(onProgress => runCreateBackup(passphrase, onProgress));
      if (result.isSuccess && result.value === 'saved') {
        showToast({ message: t('create.saved') });
        setIsSaved(true);
      }
    },
  });
  const errors = form.submitCount > 0 ? form.errors : {};

  function submitForm(): Promise<unknown> {
    // Focusing the invalid field also scrolls its error into view.
    const currentErrors = validatePassphraseForm(form.values);
    if (currentErrors.passphrase) {
      passphraseRef.current?.focus();
    } else if (currentErrors.confirmation) {
      confirmationRef.current?.focus();
    }
    return form.submitForm();
  }

  return (
    <FormScreen
      title={t('create.title')}
      footer={
        isIdle ? (
          <Button label={t('create.save')} onPress={submitForm} />
        ) : (
          <ProgressCard label={t('create.progress')} progress={progress} />
        )
      }
    >
      <FileCard
        kind="backup"
        title={t('backup.title')}
        subtitle={t('create.fileType')}
        description={t('create.contents')}
      />
      <Notice tone="warning" icon={KeyRound} message={t('create.noRecovery')} />
      <Card>
        <PasswordField
          ref={passphraseRef}
          label={t('passphrase')}
          hint={t('create.hint', { count: MIN_PASSPHRASE_LENGTH })}
          error={errors.passphrase && t('create.tooShort', { count: MIN_PASSPHRASE_LENGTH })}
          value={form.values.passphrase}
          onChangeText={form.handleChange('passphrase')}
          editable={isIdle}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => confirmationRef.current?.focus()}
        />
        <PasswordField
          ref={confirmationRef}
          label={t('create.confirmation')}
          error={errors.confirmation && t('create.mismatch')}
          value={form.values.confirmation}
          onChangeText={form.handleChange('confirmation')}
          editable={isIdle}
          enterKeyHint="done"
          onSubmitEditing={() => void submitForm()}
        />
      </Card>
      <CloudDriveNotice />
      <DiscardChangesGuard hasChanges={form.dirty && isIdle} isFinished={isSaved} />
    </FormScreen>
  );
}
