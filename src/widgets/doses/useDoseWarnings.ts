import { useCallback, useState } from 'react';

import type { CommandContext } from '../../commands/CommandContext';
import { useCommand } from '../../commands/useCommand';
import type { DoseEvent } from '../../features/doses/doseEvent';
import {
  type LimitViolation,
  listLimitViolations,
} from '../../features/doses/recording/asNeededUsage';
import {
  type DoseWarning,
  findEarlyWarning,
  findLimitWarning,
} from '../../features/doses/recording/doseWarnings';
import type { Medicine } from '../../features/medicines/medicine';
import { useLocalization } from '../../shared/i18n/localization';
import { useServices } from '../../shared/platform/ServicesContext';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { DoseWarningSheetProps, PendingWarning } from './DoseWarningSheet';

type Write = () => Promise<unknown>;

/** Each function runs `write` at once, or after the user has confirmed a warning. */
interface DoseWarnings {
  confirmIfEarly: (doses: DoseEvent[], write: Write) => Promise<void>;
  confirmIfOverLimit: (medicine: Medicine, takenAt: number, write: Write) => Promise<void>;
  warningSheetProps: DoseWarningSheetProps;
}

async function checkDoseLimits(
  context: CommandContext,
  medicine: Medicine,
  takenAt: number,
): Promise<LimitViolation[]> {
  return listLimitViolations(
    context.database,
    medicine,
    takenAt,
    readCurrentTime(context.services.clock).today,
  );
}

export function useDoseWarnings(): DoseWarnings {
  const { clock } = useServices();
  const localization = useLocalization();
  const checkLimits = useCommand(checkDoseLimits);
  const [pendingWarning, setPendingWarning] = useState<PendingWarning | null>(null);

  const confirmWrite = useCallback(async (warning: DoseWarning | null, write: Write) => {
    if (warning === null) {
      await write();
    } else {
      setPendingWarning({ ...warning, onConfirm: write });
    }
  }, []);

  const confirmIfEarly = useCallback(
    (doses: DoseEvent[], write: Write) =>
      confirmWrite(findEarlyWarning(doses, readCurrentTime(clock), localization), write),
    [clock, confirmWrite, localization],
  );

  const confirmIfOverLimit = useCallback(
    async (medicine: Medicine, takenAt: number, write: Write) => {
      const result = await checkLimits(medicine, takenAt);
      if (result.isSuccess) {
        await confirmWrite(findLimitWarning(medicine.name, result.value, localization), write);
      }
    },
    [checkLimits, confirmWrite, localization],
  );

  return {
    confirmIfEarly,
    confirmIfOverLimit,
    warningSheetProps: { warning: pendingWarning, onClose: () => setPendingWarning(null) },
  };
}
