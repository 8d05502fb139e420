import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { FileProblem } from '../../features/import/file/readImportFile';
import { INITIAL_IMPORT_COUNT, usePastImports } from '../../features/import/importRepository';
import { Button } from '../../shared/ui/buttons/Button';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { ProgressCard } from '../../widgets/export/ProgressCard';
import { PastImportsCard } from './PastImportsCard';

const PAGE_LENGTH = 20;

interface ChooseFileStepProps {
  /** Why the previous file was refused. */
  problem: FileProblem | null;
  readProgress: number | null;
  onChooseFile: () => Promise<void>;
}

export function ChooseFileStep({
  problem,
  readProgress,
  onChooseFile,
}: ChooseFileStepProps): ReactNode {
  const { t } = useTranslation('import');
  const [maxImportCount, setMaxImportCount] = useState(INITIAL_IMPORT_COUNT);
  const pastImportsQuery = usePastImports(maxImportCount);

  useEffect(() => {
    if (problem) {
      AccessibilityInfo.announceForAccessibility(t(`fileProblem.${problem.reason}.title`));
    }
  }, [problem, t]);

  return (
    <FormScreen
      title={t('title')}
      footer={
        readProgress === null ? (
          <Button label={t(problem ? 'chooseAnother' : 'choose')} onPress={onChooseFile} />
        ) : (
          <ProgressCard label={t('progress.reading')} progress={readProgress} />
        )
      }
    >
      {problem ? (
        <EmptyState
          icon={FileX}
          color="red"
          title={t(`fileProblem.${problem.reason}.title`)}
          message={t(`fileProblem.${problem.reason}.message`, {
            rowNumber: 'rowNumber' in problem ? problem.rowNumber : 0,
          })}
        />
      ) : (
        <EmptyState
          icon={FileSpreadsheet}
          color="teal"
          title={t('intro.title')}
          message={t('intro.message')}
        />
      )}
      <QueryView query={pastImportsQuery}>
        {({ pastImports, hasMore }) => (
          <>
            {pastImports.length > 0 && <PastImportsCard pastImports={pastImports} />}
            {hasMore && (
              <Button
                variant="surface"
                color="accent"
                isCompact
                label={t('showMore')}
                onPress={() => setMaxImportCount(maxImportCount + PAGE_LENGTH)}
              />
            )}
          </>
        )}
      </QueryView>
    </FormScreen>
  );
}
