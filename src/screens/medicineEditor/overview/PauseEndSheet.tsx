import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changePauseEnd } from '../../../commands/medicines/savePauses';
import { useCommand } from '../../../commands/useCommand';
import {
  getEarliestResumeDate,
  type PauseEndRequest,
  usePauseEndPlan,
} from '../../../features/doses/pausing/pauseEnd';
import type { Medicine } from '../../../features/medicines/medicine';
import { getResumeDate } from '../../../features/medicines/regimen/historyEdits';
import type { Pause } from '../../../features/medicines/regimen/regimen';
import { getVersionOnDate } from '../../../features/medicines/regimen/regimenHistory';
import { useToday } from '../../../shared/time/useClock';
import { ConfirmSheet } from '../../../shared/ui/sheets/ConfirmSheet';
import { showToast } from '../../../shared/ui/toasts/showToast';
import { ResumeDateRow } from '../../../widgets/regimenChange/ResumeDateRow';
import { StepQuestion } from '../../../widgets/regimenChange/StepQuestion';

interface PauseEndSheetProps {
  medicine: Medicine;
  /** A pause that is not over. */
  pause: Pause;
  onClose: () => void;
}

/** Open while it is mounted. */
export function PauseEndSheet({ medicine, pause, onClose }: PauseEndSheetProps): ReactNode {
  const { t } = useTranslation(['pauses', 'regimenChange']);
  const today = useToday();
  const runChangeEnd = useCommand(changePauseEnd);
  const [request, setRequest] = useState<PauseEndRequest>({
    medicineId: medicine.id,
    pauseId: pause.id,
    resumeDate: getResumeDate(pause),
    stepIndex: null,
  });
  const { data: plan } = usePauseEndPlan(request);
  const isIncomplete = plan?.isComplete === false;

  async function saveEnd(): Promise<void> {
    if ((await runChangeEnd(request)).isSuccess) {
      showToast({ message: t('end.saved') });
    }
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('end.title')}
      actions={[
        {
          label: t(isIncomplete ? 'regimenChange:save.incomplete' : 'regimenChange:save.change'),
          isDisabled: isIncomplete,
          onPress: saveEnd,
        },
      ]}
    >
      <ResumeDateRow
        value={request.resumeDate}
        minimumDate={getEarliestResumeDate(pause, today)}
        onChange={resumeDate => setRequest({ ...request, resumeDate, stepIndex: null })}
      />
      {plan?.stepOptions && (
        <StepQuestion
          title={t('regimenChange:stepQuestion')}
          options={plan.stepOptions}
          doseUnit={getVersionOnDate(medicine, request.resumeDate ?? today).doseUnit}
          value={request.stepIndex}
          onChange={stepIndex => setRequest({ ...request, stepIndex })}
        />
      )}
    </ConfirmSheet>
  );
}
