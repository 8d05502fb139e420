import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '../../shared/ui/rows/LinkRow';
import { type FileKind, FileShape } from '../../widgets/export/FileShape';

interface ExportRowProps {
  kind: Exclude<FileKind, 'backup' | 'import'>;
  /** Disables the row, and gives the reason in place of the summary. */
  isEmpty?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ExportRow({
  kind,
  isEmpty = false,
  isDisabled,
  onPress,
}: ExportRowProps): ReactNode {
  const { t } = useTranslation('backup');

  return (
    <LinkRow
      leading={<FileShape kind={kind} />}
      title={t(`export.${kind}.title`)}
      description={isEmpty ? t('export.empty') : t(`export.${kind}.summary`)}
      isDisabled={isDisabled}
      isUnavailable={isEmpty}
      onPress={onPress}
    />
  );
}
