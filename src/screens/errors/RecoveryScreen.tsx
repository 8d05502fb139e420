import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BellOff from 'lucide-react-native/icons/bell-off';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { reopenDatabase } from '../../commands/database/openDatabase';
import { useCommand } from '../../commands/useCommand';
import type { RecoveryStackParamList } from '../../shared/navigation/routes';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { Button } from '../../shared/ui/buttons/Button';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { Notice } from '../../shared/ui/feedback/Notice';
import { FieldError } from '../../shared/ui/fields/FieldError';
import { Screen } from '../../shared/ui/layout/Screen';
import { ScreenScrollView } from '../../shared/ui/layout/ScreenScrollView';
import { EraseDataSheets } from '../../widgets/lock/EraseDataSheets';

type RecoveryScreenProps = NativeStackScreenProps<RecoveryStackParamList, 'Recovery'>;

export function RecoveryScreen({ navigation }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation(['errors', 'backup', 'common', 'lock']);
  const runReopen = useCommand(reopenDatabase);
  const styles = useStyles();
  const [isEraseOpen, setIsEraseOpen] = useState(false);
  const [hasRetryFailed, setHasRetryFailed] = useState(false);

  async function retryOpen(): Promise<void> {
    setHasRetryFailed(false);
    const result = await runReopen();
    setHasRetryFailed(result.isSuccess && !result.value);
  }

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon={FileX}
          color="orange"
          title={t('recovery.title')}
          message={t('recovery.message')}
        />
        <Notice
          tone="warning"
          icon={BellOff}
          title={t('recovery.remindersTitle')}
          message={t('recovery.remindersMessage')}
        />
        <View style={styles.buttons}>
          <Button
            icon={ArchiveRestore}
            label={t('backup:restore.title')}
            onPress={() => navigation.navigate('RestoreBackup')}
          />
          <Button
            variant="danger"
            label={t('lock:erase.start')}
            onPress={() => setIsEraseOpen(true)}
          />
          <Button variant="text" label={t('common:retry')} onPress={retryOpen} />
          {hasRetryFailed && (
            <View style={styles.retryError}>
              <FieldError message={t('recovery.retryFailed')} />
            </View>
          )}
        </View>
      </ScreenScrollView>
      <EraseDataSheets isOpen={isEraseOpen} onClose={() => setIsEraseOpen(false)} />
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  buttons: { gap: spacing.sm, paddingTop: spacing.sm },
  retryError: { alignItems: 'center' },
}));
