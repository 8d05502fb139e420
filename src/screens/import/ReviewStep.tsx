import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { importReadings } from '../../commands/import/importReadings';
import { useCommand } from '../../commands/useCommand';
import type { ImportFile } from '../../features/import/file/readImportFile';
import { type ImportPlan, NO_CHOICES } from '../../features/import/plan/importPlan';
import { useImportPlan } from '../../features/import/plan/useImportPlan';
import { useRootNavigation } from '../../shared/navigation/routes';
import { Button } from '../../shared/ui/buttons/Button';
import { QueryView } from '../../shared/ui/feedback/QueryView';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { showToast } from '../../shared/ui/toasts/showToast';
import { ProgressCard } from '../../widgets/export/ProgressCard';
import { useProgress } from '../../widgets/export/useProgress';
import { ReviewContent } from './ReviewContent';
import { useUndoImport } from './useUndoImport';

interface ReviewStepProps {
  file: ImportFile;
  /** The progress of reading another file, which will replace `file`. */
  readProgress: number | null;
  onChooseFile: () => Promise<void>;
}

export function ReviewStep({ file, readProgress, onChooseFile }: ReviewStepProps): ReactNode {
  const { t } = useTranslation('import');
  const navigation = useRootNavigation();
  const runImport = useCommand(importReadings);
  const undoImport = useUndoImport();
  const { progress: importProgress, runWithProgress } = useProgress();
  const [choices, setChoices] = useState(NO_CHOICES);
  const [status, setStatus] = useState<'reviewing' | 'importing' | 'imported'>('reviewing');
  const { query, progress: planProgress } = useImportPlan(file, choices, status === 'reviewing');
  const plan = query.data;
  const hasNothingToImport =
    query.isError || (plan?.blocker === null && plan.readings.length === 0);

  // In an effect, since `useProgress` blocks leaving until the next render.
  useEffect(() => {
    if (status === 'imported') {
      navigation.popTo('Tabs', { screen: 'Health' });
    }
  }, [status, navigation]);

  async function importPlan(confirmedPlan: ImportPlan): Promise<void> {
    const { id, readings } = confirmedPlan;
    setStatus('importing');
    const result = await runWithProgress(onProgress => runImport(confirmedPlan, onProgress));
    setStatus(result.isSuccess ? 'imported' : 'reviewing');
    if (result.isSuccess) {
      showToast({
        message: t('done', { count: readings.length }),
        action: { label: t('undo.action'), onPress: () => undoImport(id) },
      });
    }
  }

  function renderFooter(): ReactNode {
    if (readProgress !== null) {
      return <ProgressCard label={t('progress.reading')} progress={readProgress} />;
    }
    if (status !== 'reviewing') {
      return <ProgressCard label={t('progress.importing')} progress={importProgress ?? 1} />;
    }
    if (planProgress !== null) {
      return <ProgressCard label={t('progress.checking')} progress={planProgress} />;
    }
    if (hasNothingToImport) {
      return <Button label={t('chooseAnother')} onPress={onChooseFile} />;
    }
    const isReady = plan?.blocker === null;
    return (
      <Button
        label={isReady ? t('confirm', { count: plan.readings.length }) : t('title')}
        isDisabled={!isReady || query.isFetching}
        onPress={() => plan && importPlan(plan)}
      />
    );
  }

  return (
    <FormScreen title={t('title')} footer={renderFooter()}>
      <QueryView query={query}>
        {loadedPlan => (
          <ReviewContent
            plan={loadedPlan}
            choices={choices}
            isDisabled={status !== 'reviewing'}
            onChangeChoices={setChoices}
          />
        )}
      </QueryView>
      {plan && !hasNothingToImport && (
        <Button
          variant="text"
          label={t('chooseAnother')}
          isDisabled={status !== 'reviewing'}
          onPress={onChooseFile}
        />
      )}
    </FormScreen>
  );
}
