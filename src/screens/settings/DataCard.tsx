import Archive from 'lucide-react-native/icons/archive';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLastBackupDate } from '../../features/settings/settingsRepository';
import { useFormatter } from '../../shared/i18n/localization';
import { useRootNavigation } from '../../shared/navigation/routes';
import { useToday } from '../../shared/time/useClock';
import { Card } from '../../shared/ui/cards/Card';
import { ListRow } from '../../shared/ui/rows/ListRow';
import { EraseDataSheets } from '../../widgets/lock/EraseDataSheets';

export function DataCard(): ReactNode {
  const { t } = useTranslation('settings');
  const { formatInlineRelativeDate } = useFormatter();
  const navigation = useRootNavigation();
  const lastBackupDate = useLastBackupDate();
  const today = useToday();
  const [isEraseOpen, setIsEraseOpen] = useState(false);

  function describeLastBackup(): string {
    return lastBackupDate === null
      ? t('backup.never')
      : t('backup.last', { date: formatInlineRelativeDate(lastBackupDate, today) });
  }

  return (
    <>
      <Card variant="list">
        <ListRow
          icon={Archive}
          title={t('backup.title')}
          description={describeLastBackup()}
          onPress={() => navigation.navigate('BackupAndExport')}
        />
        <ListRow
          icon={Info}
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow icon={Trash} title={t('erase')} isDanger onPress={() => setIsEraseOpen(true)} />
      </Card>
      <EraseDataSheets isOpen={isEraseOpen} onClose={() => setIsEraseOpen(false)} />
    </>
  );
}
