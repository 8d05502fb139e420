import { type ReactNode, useState } from 'react';

import type { PastImport } from '../../features/import/importRepository';
import { useLocalization } from '../../shared/i18n/localization';
import { Button } from '../../shared/ui/buttons/Button';
import { GroupCard } from '../../shared/ui/cards/GroupCard';
import { ItemRow } from '../../shared/ui/rows/ItemRow';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';
import { FileShape } from '../../widgets/export/FileShape';
import { useUndoImport } from './useUndoImport';

interface PastImportsCardProps {
  pastImports: PastImport[];
}

export function PastImportsCard({ pastImports }: PastImportsCardProps): ReactNode {
  const { t, formatter } = useLocalization();
  const undoImport = useUndoImport();
  const [selectedImport, setSelectedImport] = useState<PastImport | null>(null);
  const hasReadings = selectedImport?.readingCount !== 0;

  return (
    <>
      <GroupCard title={t('import:past.title')} hasDividers>
        {pastImports.map(pastImport => (
          <ItemRow
            key={pastImport.id}
            leading={<FileShape kind="import" />}
            title={pastImport.fileName}
            subtitle={t('import:past.detail', {
              count: pastImport.readingCount,
              date: formatter.formatDate(pastImport.localDate, 'medium'),
            })}
            control={
              <Button
                isCompact
                variant="tinted"
                label={t('import:undo.action')}
                accessibilityLabel={t('import:undo.actionFor', { fileName: pastImport.fileName })}
                onPress={() => setSelectedImport(pastImport)}
              />
            }
          />
        ))}
      </GroupCard>
      {selectedImport && (
        <ConfirmSheet
          isOpen
          onClose={() => setSelectedImport(null)}
          title={t('import:undo.title')}
          message={t(hasReadings ? 'import:undo.message' : 'import:undo.emptyMessage', {
            count: selectedImport.readingCount,
            fileName: selectedImport.fileName,
          })}
          cancelLabel={t('import:undo.cancel')}
          actions={[
            {
              label: t(hasReadings ? 'import:undo.confirm' : 'import:undo.emptyConfirm'),
              variant: 'danger',
              onPress: () => undoImport(selectedImport.id),
            },
          ]}
        />
      )}
    </>
  );
}
