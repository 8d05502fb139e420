import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../shared/navigation/routes';
import { ListRow } from '../../shared/ui/rows/ListRow';

interface ImportReadingsRowProps {
  isDisabled?: boolean;
}

export function ImportReadingsRow({ isDisabled = false }: ImportReadingsRowProps): ReactNode {
  const { t } = useTranslation('import');
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon={FileSpreadsheet}
      title={t('title')}
      description={t('entrySummary')}
      onPress={() => (isDisabled ? undefined : navigation.navigate('ImportReadings'))}
    />
  );
}
