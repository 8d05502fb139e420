import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import sumBy from 'lodash/sumBy';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { savePauses } from '../../commands/medicines/savePauses';
import { useCommand } from '../../commands/useCommand';
import {
  type PauseMode,
  type PauseRequest,
  usePausePlans,
} from '../../features/doses/pausing/pauseRequest';
import {
  countRemovedDoses,
  describeEndInPause,
} from '../../features/doses/saving/describeSavePlan';
import type { SavePlan } from '../../features/doses/saving/savePlan';
import type { Medicine } from '../../features/medicines/medicine';
import { formatMedicineName } from '../../features/medicines/medicineNames';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { useLocalization } from '../../shared/i18n/localization';
import { Button } from '../../shared/ui/buttons/Button';
import { Card } from '../../shared/ui/cards/Card';
import { Notice } from '../../shared/ui/feedback/Notice';
import { FieldError } from '../../shared/ui/fields/FieldError';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { DiscardChangesGuard } from '../../shared/ui/navigation/DiscardChangesGuard';
import { showToast } from '../../shared/ui/toasts/showToast';
import { ResumeQuestion } from '../../widgets/regimenChange/ResumeQuestion';
import { MedicineChecklist } from './MedicineChecklist';
import { PauseDatesCard } from './PauseDatesCard';

interface PauseFormProps {
  mode: PauseMode;
  /** The medicines that can be selected. A single one starts selected. */
  medicines: Medicine[];
  initialMedicineId?: string;
}

export function PauseForm({ mode, medicines, initialMedicineId }: PauseFormProps): ReactNode {
  const { t } = useTranslation(['pauses', 'regimenChange']);
  const localization = useLocalization();
  const runSavePauses = useCommand(savePauses);
  const initialRequest: PauseRequest = {
    mode,
    medicineIds: medicines.length === 1 ? map(medicines, 'id') : compact([initialMedicineId]),
    start: 'now',
    resumeDate: null,
    resumeOptionIndexes: {},
  };
  const [request, setRequest] = useState(initialRequest);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const { data: plans = [] } = usePausePlans(request);
  const { medicineIds, resumeOptionIndexes } = request;
  const count = medicineIds.length;
  const removedDoseCount = sumBy(plans, countRemovedDoses);

  async function submitForm(): Promise<void> {
    if (count === 0 || plans.some(plan => !plan.isComplete)) {
      setShowsErrors(true);
    } else if ((await runSavePauses(request)).isSuccess) {
      showToast({ message: t(`${mode}.saved`, { count }) });
      setIsFinished(true);
    }
  }

  function renderCourseEnd({ medicine, resumeOptions, isComplete, time }: SavePlan): ReactNode {
    const { id } = medicine;
    const { strength } = getVersionOnDate(medicine, time.today);
    const name = formatMedicineName({ name: medicine.name, strength });
    if (resumeOptions === null) {
      const message = describeEndInPause(medicine, time.today, localization);
      return message && <Notice key={id} icon={CalendarX} title={name} message={message} />;
    }
    return (
      <Card key={id}>
        <ResumeQuestion
          medicineName={name}
          options={resumeOptions}
          value={resumeOptionIndexes[id] ?? null}
          onChange={index =>
            setRequest({ ...request, resumeOptionIndexes: { ...resumeOptionIndexes, [id]: index } })
          }
        />
        {showsErrors && !isComplete && <FieldError message={t('noOption')} />}
      </Card>
    );
  }

  return (
    <FormScreen
      title={t(`${mode}.title`)}
      footer={
        <Button
          label={count === 0 ? t(`regimenChange:save.${mode}`) : t(`${mode}.save`, { count })}
          isLoading={isFinished}
          onPress={submitForm}
        />
      }
    >
      <PauseDatesCard
        request={request}
        // `resumeOptions` depend on `dates`, so `resumeOptionIndexes` is reset.
        onChange={dates => setRequest({ ...request, ...dates, resumeOptionIndexes: {} })}
      />
      {removedDoseCount > 0 && (
        <Notice
          tone="warning"
          icon={Trash}
          message={t('regimenChange:removedDoses', { count: removedDoseCount })}
        />
      )}
      {showsErrors && count === 0 && <FieldError message={t('noSelection')} />}
      <MedicineChecklist
        medicines={medicines}
        value={medicineIds}
        onChange={selectedIds => setRequest({ ...request, medicineIds: selectedIds })}
      />
      {plans.map(renderCourseEnd)}
      <DiscardChangesGuard hasChanges={!isEqual(request, initialRequest)} isFinished={isFinished} />
    </FormScreen>
  );
}
