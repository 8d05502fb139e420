import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changePauseEnd } from '../../../commands/medicines/savePauses';
import { useCommand } from '../../../commands/useCommand';
import {
  getEarliestResumeDate,
  type PauseEndRequest,
  usePauseEndPlan,
} from '../../../features/doses/pausing/pauseEnd';
import { describeEndInPause } from '../../../features/doses/saving/describeSavePlan';
import type { Medicine } from '../../../features/medicines/medicine';
import { getResumeDate } from '../../../features/medicines/regimen/historyEdits';
import type { Pause } from '../../../features/medicines/regimen/regimen';
import { useLocalization } from '../../../shared/i18n/localization';
import { useToday } from '../../../shared/time/useClock';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { ConfirmSheet } from '../../../shared/ui/sheets/ConfirmSheet';
import { showToast } from '../../../shared/ui/toasts/showToast';
import { ResumeDateRow } from '../../../widgets/regimenChange/ResumeDateRow';
import { ResumeQuestion } from '../../../widgets/regimenChange/ResumeQuestion';

interface PauseEndSheetProps {
  medicine: Medicine;
  /** A pause that is not over. */
  pause: Pause;
  onClose: () => void;
}

/** Open while it is mounted. */
export function PauseEndSheet({ medicine, pause, onClose }: PauseEndSheetProps): ReactNode {
  const { t } = useTranslation(['pauses', 'regimenChange']);
  const localization = useLocalization();
  const today = useToday();
  const runChangeEnd = useCommand(changePauseEnd);
  const [request, setRequest] = useState<PauseEndRequest>({
    medicineId: medicine.id,
    pauseId: pause.id,
    resumeDate: getResumeDate(pause),
    resumeOptionIndex: null,
  });
  const { data: plan } = usePauseEndPlan(request);
  const isIncomplete = plan?.isComplete === false;
  const endText = plan?.isComplete && describeEndInPause(plan.medicine, today, localization);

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
        onChange={resumeDate => setRequest({ ...request, resumeDate, resumeOptionIndex: null })}
      />
      {plan?.resumeOptions && (
        <ResumeQuestion
          options={plan.resumeOptions}

          value={request.resumeOptionIndex}
          onChange={resumeOptionIndex => setRequest({ ...request, resumeOptionIndex })}
        />
      )}
      {endText && <Notice icon={CalendarX} message={endText} />}
    </ConfirmSheet>
  );
}
