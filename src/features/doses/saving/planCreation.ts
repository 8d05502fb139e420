import pick from 'lodash/pick';
import { v4 as createUuid } from 'uuid';

import type { CurrentTime } from '../../../shared/time/currentTime';
import { DETAIL_FIELDS, type Medicine, type MedicineDraft } from '../../medicines/medicine';
import type { RegimenVersion } from '../../medicines/regimen/regimen';
import { assignDoseTimeIds } from '../../medicines/schedule/doseTimeIds';
import { resolveSchedule } from '../../medicines/schedule/resolveSchedule';
import { SCHEDULE_RULE_FIELDS } from '../../medicines/schedule/schedule';
import { getFillFromDateAfterChange } from '../scheduling/dosePlanRepository';
import { createAvailableDoseTest, type StoredDoses } from '../scheduling/planDoseEvents';
import { createSaveResult, type SavePlan } from './savePlan';

const NO_DOSES: StoredDoses = {
  events: [],
  deletedKeys: [],
  deletedBeforeDate: null,
  lastTakenEvent: null,
};

function createFirstVersion(draft: MedicineDraft, time: CurrentTime): RegimenVersion {
  const { startDate: pickedStartDate, firstDoseTime } = draft.schedule;
  const startDate = pickedStartDate ?? time.today;
  const firstDose = firstDoseTime ? { localDate: startDate, localTime: firstDoseTime } : null;
  const doseTimes = assignDoseTimeIds(draft.schedule.doseTimes, []);
  const schedule = resolveSchedule(
    { ...pick(draft.schedule, SCHEDULE_RULE_FIELDS), doseTimes },
    {
      previous: null,
      pickedStartDate,
      changeDate: time.today,
      lastDoseDate: null,
      firstDose,
      canBeTaken: createAvailableDoseTest(NO_DOSES, time),
    },
  );
  return {
    ...pick(draft, 'strength', 'doseUnit', 'amountPerSupplyUnit'),
    schedule,
    id: createUuid(),
    effectiveDate: startDate,
    savedAt: time.nowMs,
    // A dose before `countStart` would be one more than the course has.
    firstDose: schedule.countStart ?? firstDose,
    pauseId: null,
  };
}

export function planCreation(draft: MedicineDraft, time: CurrentTime): SavePlan {
  const { nowMs, today } = time;
  const pause = { id: createUuid(), startDate: today, endDate: null, savedAt: nowMs };
  const medicine: Medicine = {
    ...pick(draft, DETAIL_FIELDS),
    id: createUuid(),
    fillFromDate: getFillFromDateAfterChange(today),
    createdAt: nowMs,
    deletedAt: null,
    versions: [createFirstVersion(draft, time)],
    pauses: draft.isActive ? [] : [pause],
  };
  return {
    ...createSaveResult(medicine, NO_DOSES, { startDate: today, isNewMedicine: true }, time),
    kind: 'immediate',
    previous: null,
    startDate: null,
    dateBounds: null,
    resumeDate: null,
    changeDate: today,
    lastTakenEvent: null,
    firstDoseQuestion: null,
    resumeOptions: null,
    isComplete: true,
  };
}
