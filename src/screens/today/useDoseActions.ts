import { useMemo } from 'react';

import { logDose } from '../../commands/doses/logDose';
import { type DoseChange, recordDoses } from '../../commands/doses/recordDoses';
import { type CommandResult, useCommand } from '../../commands/useCommand';
import type { DoseEvent } from '../../features/doses/doseEvent';
import { formatMedicineNames } from '../../features/doses/formatMedicineNames';
import { formatDose } from '../../features/medicines/formatDose';
import type { Medicine } from '../../features/medicines/medicine';
import { getVersionOnDate } from '../../features/medicines/regimen/regimenHistory';
import { getLargestDose } from '../../features/medicines/schedule/doseRange';
import { useLocalization } from '../../shared/i18n/localization';
import { useServices } from '../../shared/platform/ServicesContext';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { DoseWarningSheetProps } from '../../widgets/doses/DoseWarningSheet';
import { useDoseWarnings } from '../../widgets/doses/useDoseWarnings';
import { useUndoToast } from '../../widgets/doses/useUndoToast';

/** Keeps its identity between renders, so that rows can be memoized. */
export interface DoseActions {
  openDose: (doseEventId: string) => void;
  takeDoses: (doses: DoseEvent[]) => Promise<void>;
  skipDose: (dose: DoseEvent) => Promise<void>;
  logAsNeededDose: (medicine: Medicine) => Promise<void>;
}

interface DoseActionsState {
  actions: DoseActions;
  warningSheetProps: DoseWarningSheetProps;
}

export function useDoseActions(openDose: DoseActions['openDose']): DoseActionsState {
  const { clock, haptics } = useServices();
  const localization = useLocalization();
  const record = useCommand(recordDoses);
  const log = useCommand(logDose);
  const showUndoToast = useUndoToast();
  const { confirmIfEarly, confirmIfOverLimit, warningSheetProps } = useDoseWarnings();

  const actions = useMemo(() => {
    const { t } = localization;

    async function finishWrite(
      write: Promise<CommandResult<DoseChange[]>>,
      message: string,
    ): Promise<void> {
      const result = await write;
      if (result.isSuccess) {
        showUndoToast(message, result.value);
      }
    }

    function takeDoses(doses: DoseEvent[]): Promise<void> {
      const changes = doses.map((dose): DoseChange => ({
        doseEventId: dose.id,
        resolution: 'taken',
      }));
      const message =
        doses.length === 1
          ? t('today:toast.taken', { name: formatMedicineNames(doses) })
          : t('today:toast.groupTaken', { count: doses.length });
      return confirmIfEarly(doses, () => {
        haptics.playLightImpact();
        return finishWrite(record(changes), message);
      });
    }

    function skipDose({ id, medicineName }: DoseEvent): Promise<void> {
      const message = t('today:toast.skipped', { name: medicineName });
      return finishWrite(record([{ doseEventId: id, resolution: 'skipped' }]), message);
    }

    function logAsNeededDose(medicine: Medicine): Promise<void> {
      const { id: medicineId, name } = medicine;
      const dose = getLargestDose(getVersionOnDate(medicine, readCurrentTime(clock).today));
      const { doseAmount } = dose;
      const message = t('doses:logged', { name, dose: formatDose(dose, localization) });
      return confirmIfOverLimit(medicine, clock.getNowMs(), () => {
        haptics.playLightImpact();
        return finishWrite(log({ medicineId, doseAmount }), message);
      });
    }

    return { openDose, takeDoses, skipDose, logAsNeededDose };
  }, [
    clock,
    confirmIfEarly,
    confirmIfOverLimit,
    haptics,
    localization,
    log,
    openDose,
    record,
    showUndoToast,
  ]);

  return { actions, warningSheetProps };
}
