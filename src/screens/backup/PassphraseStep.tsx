import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { decryptBackup } from '../../commands/backup/decryptBackup';
import { useCommand } from '../../commands/useCommand';
import type { Backup } from '../../features/backup/parsePayload';
import type { FileContents } from '../../shared/platform/FileDialogs';
import { Button } from '../../shared/ui/buttons/Button';
import { PasswordField } from '../../shared/ui/fields/PasswordField';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { FileCard } from '../../widgets/export/FileCard';
import { ProgressCard } from '../../widgets/export/ProgressCard';
import { useProgress } from '../../widgets/export/useProgress';

interface PassphraseStepProps {
  file: FileContents;
  onChooseFile: () => Promise<void>;
  onDamaged: () => void;
  onDecrypted: (backup: Backup) => void;
}

export function PassphraseStep({
  file,
  onChooseFile,
  onDamaged,
  onDecrypted,
}: PassphraseStepProps): ReactNode {
  const { t } = useTranslation('backup');
  const runDecrypt = useCommand(decryptBackup);
  const { progress, runWithProgress } = useProgress();
  const [passphrase, setPassphrase] = useState('');
  const [error, setError] = useState<'empty' | 'wrong'>();
  const isIdle = progress === null;

  function changePassphrase(text: string): void {
    setPassphrase(text);
    setError(undefined);
  }

  async function openBackup(): Promise<void> {
    if (passphrase === '') {
      setError('empty');
      return;
    }
    setError(undefined);
    const result = await runWithProgress(onProgress => runDecrypt(file, passphrase, onProgress));
    if (!result.isSuccess) {
      return;
    }
    if (result.value.status === 'decrypted') {
      onDecrypted(result.value.backup);
    } else if (result.value.status === 'damaged') {
      onDamaged();
    } else {
      setError('wrong');
    }
  }

  return (
    <FormScreen
      title={t('restore.title')}
      footer={
        isIdle ? (
          <Button label={t('restore.open')} onPress={openBackup} />
        ) : (
          <ProgressCard label={t('restore.checking')} progress={progress} />
        )
      }
    >
      <FileCard kind="backup" title={t('restore.fileType')} subtitle={file.fileName}>
        <PasswordField
          label={t('passphrase')}
          hint={t('restore.passphraseHint')}
          error={error && t(`passphraseError.${error}`)}
          value={passphrase}
          onChangeText={changePassphrase}
          editable={isIdle}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => void openBackup()}
        />
      </FileCard>
      <Button
        variant="text"
        label={t('restore.chooseAnother')}
        isDisabled={!isIdle}
        onPress={onChooseFile}
      />
    </FormScreen>
  );
}
