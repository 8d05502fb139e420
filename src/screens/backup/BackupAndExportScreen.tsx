import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { exportCsv } from '../../commands/export/exportCsv';
import { useCommand } from '../../commands/useCommand';
import type { CsvKind } from '../../features/export/csv/csvAvailability';
import { useRootNavigation } from '../../shared/navigation/routes';
import { Card } from '../../shared/ui/cards/Card';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { showToast } from '../../shared/ui/toasts/showToast';
import { ProgressCard } from '../../widgets/export/ProgressCard';
import { useProgress } from '../../widgets/export/useProgress';
import { ImportReadingsRow } from '../../widgets/import/ImportReadingsRow';
import { BackupCard } from './BackupCard';
import { CsvExportRow } from './CsvExportRow';
import { ExportRow } from './ExportRow';

export function BackupAndExportScreen(): ReactNode {
  const { t } = useTranslation('backup');
  const navigation = useRootNavigation();
  const runExport = useCommand(exportCsv);
  const { progress, runWithProgress } = useProgress();
  const isExporting = progress !== null;

  async function saveCsv(kind: CsvKind): Promise<void> {
    const result = await runWithProgress(onProgress => runExport(kind, onProgress));
    if (result.isSuccess && result.value === 'saved') {
      showToast({ message: t('export.saved') });
    }
  }

  return (
    <FormScreen
      title={t('title')}
      footer={isExporting && <ProgressCard label={t('export.progress')} progress={progress} />}
    >
      <BackupCard isDisabled={isExporting} />
      <GroupCard title={t('export.title')} hasDividers>
        <ExportRow
          kind="report"
          isDisabled={isExporting}
          onPress={() => navigation.navigate('DoctorReport')}
        />
        <CsvExportRow kind="doses" isDisabled={isExporting} onConfirm={saveCsv} />
        <CsvExportRow kind="readings" isDisabled={isExporting} onConfirm={saveCsv} />
      </GroupCard>
      <Card variant="list">
        <ImportReadingsRow isDisabled={isExporting} />
      </Card>
    </FormScreen>
  );
}
