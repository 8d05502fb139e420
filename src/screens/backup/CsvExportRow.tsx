import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CsvKind, useHasCsvRows } from '../../features/export/csv/csvAvailability';
import { Notice } from '../../shared/ui/feedback/Notice';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';
import { CloudDriveNotice } from '../../widgets/export/CloudDriveNotice';
import { ExportRow } from './ExportRow';

interface CsvExportRowProps {
  kind: CsvKind;
  isDisabled: boolean;
  onConfirm: (kind: CsvKind) => Promise<void>;
}

export function CsvExportRow({ kind, isDisabled, onConfirm }: CsvExportRowProps): ReactNode {
  const { t } = useTranslation('backup');
  const isEmpty = useHasCsvRows(kind).data === false;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ExportRow
        kind={kind}
        isEmpty={isEmpty}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t(`export.${kind}.title`)}
        message={t(`export.${kind}.contents`)}
        actions={[{ label: t('export.save'), onPress: () => onConfirm(kind) }]}
      >
        <Notice tone="warning" icon={LockKeyholeOpen} message={t('export.notEncrypted')} />
        <CloudDriveNotice />
      </ConfirmSheet>
    </>
  );
}
