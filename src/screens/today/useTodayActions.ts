import union from 'lodash/union';
import { useMemo, useState } from 'react';

import type { DoseEvent } from '../../features/doses/doseEvent';
import { useToday } from '../../shared/time/useClock';
import type { DoseQuestionSheetProps } from '../../widgets/doses/DoseQuestionSheet';
import type { DoseSheetProps } from '../../widgets/doses/DoseSheet';
import { type DoseActions, useDoseActions } from '../../widgets/doses/useDoseActions';

/** Keeps its identity between renders, so that rows can be memoized. */
export interface TodayActions extends DoseActions {
  openDose: (dose: DoseEvent) => void;
}

interface TodayActionsState {
  actions: TodayActions;
  /** Yesterday's doses that the user has handled here. They stay listed after being resolved. */
  retainedIds: string[];
  sheetProps: DoseSheetProps;
  questionProps: DoseQuestionSheetProps;
}

export function useTodayActions(): TodayActionsState {
  const today = useToday();
  const { actions: doseActions, questionProps } = useDoseActions({ offersUndo: true });
  const [openDoseId, setOpenDoseId] = useState<string | null>(null);
  const [retainedIds, setRetainedIds] = useState<string[]>([]);

  const actions = useMemo((): TodayActions => {
    function retainDoses(doses: DoseEvent[]): void {
      const pastIds = doses.filter(dose => dose.localDate < today).map(dose => dose.id);
      if (pastIds.length > 0) {
        setRetainedIds(ids => union(ids, pastIds));
      }
    }

    return {
      ...doseActions,
      openDose(dose) {
        retainDoses([dose]);
        setOpenDoseId(dose.id);
      },
      takeDoses(doses) {
        retainDoses(doses);
        return doseActions.takeDoses(doses);
      },
    };
  }, [doseActions, today]);

  return {
    actions,
    retainedIds,
    sheetProps: { doseEventId: openDoseId, onClose: () => setOpenDoseId(null) },
    questionProps,
  };
}
