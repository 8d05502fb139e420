import uniqBy from 'lodash/uniqBy';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type DoseChange, logDose, recordDoses } from '../../commands/doses/recordDoses';
import { type CommandResult, useCommand } from '../../commands/useCommand';
import { formatDayAndTime, formatMedicineNames } from '../../features/doses/describeDose';
import type { DoseEvent } from '../../features/doses/doseEvent';
import type { AsNeededUsage } from '../../features/doses/recording/asNeededUsage';
import { findIntakeWarning, findSkipWarning } from '../../features/doses/recording/doseWarnings';
import { findLoggedDoseWarning } from '../../features/doses/recording/loggedDoseWarnings';
import { needsTakenTime } from '../../features/doses/recording/takenTime';
import { formatDose } from '../../features/medicines/formatDose';
import { formatMedicineName } from '../../features/medicines/medicineNames';
import { useLocalization } from '../../shared/i18n/localization';
import { useServices } from '../../shared/platform/PlatformServices';
import { type CurrentTime, readCurrentTime } from '../../shared/time/currentTime';
import { showToast } from '../../shared/ui/toasts/showToast';
import { type DoseQuestionSheetProps, useDoseQuestions } from './DoseQuestionSheet';

/** Each action first opens any `DoseQuestion` that applies. Stable between renders. */
export interface DoseActions {
  takeDoses: (doses: DoseEvent[]) => Promise<void>;
  skipDose: (dose: DoseEvent) => Promise<void>;
  logAsNeededDose: (usage: AsNeededUsage) => Promise<void>;
}

interface DoseActionsState {
  actions: DoseActions;
  questionProps: DoseQuestionSheetProps;
}

/** `offersUndo` shows a toast after each write. Leave it off in a sheet, which the toast covers. */
export function useDoseActions({ offersUndo }: { offersUndo: boolean }): DoseActionsState {
  const { clock, haptics } = useServices();
  const localization = useLocalization();
  const runRecordDoses = useCommand(recordDoses);
  const runLogDose = useCommand(logDose);
  const showUndoToast = useUndoToast();
  const { askQuestion, confirmWarning, questionProps } = useDoseQuestions();

  const actions = useMemo((): DoseActions => {
    const { t, formatter } = localization;

    function reportResult(result: CommandResult<DoseChange[]>, message: string): void {
      if (result.isSuccess && offersUndo) {
        showUndoToast(message, result.value);
      }
    }

    /** A result of `undefined` from `getTakenAt` stands for the instant of the write. */
    function takeDosesAt(
      doses: DoseEvent[],
      getTakenAt: (dose: DoseEvent) => number | undefined,
    ): Promise<void> {
      const intakes = doses.map(event => ({ event, takenAt: getTakenAt(event) }));
      const changes = intakes.map(({ event, takenAt }): DoseChange => ({
        doseEventId: event.id,
        resolution: 'taken',
        actedAt: takenAt,
      }));
      const message =
        doses.length === 1
          ? t('today:toast.taken', { name: formatMedicineNames(doses) })
          : t('today:toast.groupTaken', { count: doses.length });

      return confirmWarning(
        context => findIntakeWarning(context, intakes),
        async () => {
          haptics.playLightImpact();
          reportResult(await runRecordDoses(changes), message);
        },
      );
    }

    function askWhenTaken(doses: DoseEvent[], overdueDose: DoseEvent, time: CurrentTime): void {
      const hasOneDueTime = doses.every(dose => dose.scheduledAt === overdueDose.scheduledAt);
      const { day } = formatDayAndTime(overdueDose, time.today, localization);
      const dueTime = formatter.formatTime(overdueDose.localTime);

      askQuestion({
        kind: 'choice',
        title: t(doses.length === 1 ? 'doses:when.title' : 'doses:when.groupTitle'),
        message: t('doses:when.message', {
          names: formatMedicineNames(uniqBy(doses, 'medicineId')),
          due: hasOneDueTime ? t('doses:dayAndTime', { day, time: dueTime }) : day,
        }),
        answers: [
          {
            label: t('doses:when.onTime'),
            onPress: () => takeDosesAt(doses, dose => Math.min(dose.scheduledAt, time.nowMs)),
          },
          { label: t('doses:when.justNow'), onPress: () => takeDosesAt(doses, () => undefined) },
          {
            label: t('doses:when.otherTime'),
            onPress: () =>
              askQuestion({
                kind: 'time',
                dose: overdueDose,
                onPick: takenAt => takeDosesAt(doses, () => takenAt),
              }),
          },
        ],
      });
    }

    return {
      async takeDoses(doses) {
        const time = readCurrentTime(clock);
        const overdueDose = doses.find(dose => needsTakenTime(dose, time.nowMs));
        if (overdueDose) {
          askWhenTaken(doses, overdueDose, time);
        } else {
          await takeDosesAt(doses, () => undefined);
        }
      },

      skipDose(dose) {
        const change: DoseChange = { doseEventId: dose.id, resolution: 'skipped' };
        const message = t('today:toast.skipped', { name: formatMedicineNames([dose]) });
        return confirmWarning(
          context => findSkipWarning(context, dose),
          async () => reportResult(await runRecordDoses([change]), message),
        );
      },

      logAsNeededDose({ medicine, strength, usualDose }) {
        const loggedDose = { medicineId: medicine.id, doseAmount: usualDose.doseAmount };
        const name = formatMedicineName({ name: medicine.name, strength });
        const dose = formatDose(usualDose, localization);
        const message = t('doses:logged', { name, dose });
        return confirmWarning(
          context => findLoggedDoseWarning(context, loggedDose),
          async () => {
            haptics.playLightImpact();
            reportResult(await runLogDose(loggedDose), message);
          },
        );
      },
    };
  }, [
    askQuestion,
    clock,
    confirmWarning,
    haptics,
    localization,
    offersUndo,
    runLogDose,
    runRecordDoses,
    showUndoToast,
  ]);

  return { actions, questionProps };
}

export function useUndoToast(): (message: string, undoChanges: DoseChange[]) => void {
  const { t } = useTranslation();
  const runRecordDoses = useCommand(recordDoses);

  return useCallback(
    (message, undoChanges) =>
      showToast({
        message,
        action: { label: t('undo'), onPress: () => runRecordDoses(undoChanges) },
      }),
    [runRecordDoses, t],
  );
}
