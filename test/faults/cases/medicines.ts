import { confirmClock } from '../../../src/commands/doses/refreshDoseEvents';
import { addRefill, correctSupplyCount } from '../../../src/commands/medicines/changeSupplyCount';
import { deleteMedicine } from '../../../src/commands/medicines/deleteMedicine';
import {
  cancelPlannedChange,
  saveMedicine,
  submitMedicine,
} from '../../../src/commands/medicines/saveMedicine';
import { changePauseEnd, savePauses } from '../../../src/commands/medicines/savePauses';
import { getMedicine } from '../../../src/features/medicines/medicineRepository';
import { buildMedicineDraft } from '../../builders/buildMedicineDraft';
import { editMedicine, startOn } from '../../support/doses';
import { getMedicineId, SHORT_COURSE } from '../fixture';
import type { CommandCase } from '../runCase';

const buildPauseRequest = app => ({
  mode: 'pause',
  medicineIds: [getMedicineId(app)],
  start: 'now',
  resumeDate: null,
  resumeOptionIndexes: {},
});

export const MEDICINE_CASES: CommandCase[] = [
  {
    command: saveMedicine,
    variant: 'create',
    arrange: () => [buildMedicineDraft({ ...SHORT_COURSE, name: 'Aspirin' })],
  },
  {
    command: saveMedicine,
    variant: 'edit',
    arrange: app => [
      buildMedicineDraft({ ...SHORT_COURSE, id: getMedicineId(app), times: ['09:00'] }),
    ],
  },
  ...[true, false].map(keepsHistory => ({
    command: deleteMedicine,
    variant: `keepsHistory ${keepsHistory}`,
    arrange: app => [getMedicineId(app), { keepsHistory }],
  })),
  {
    command: submitMedicine,
    arrange: () => [buildMedicineDraft({ ...SHORT_COURSE, name: 'Aspirin' })],
  },
  {
    command: cancelPlannedChange,
    async arrange(app) {
      const id = getMedicineId(app);
      await editMedicine(app, id, { ...SHORT_COURSE, doseAmount: 850 }, startOn('02-03'));
      return [id, getMedicine(app.database, id).versions[1].id];
    },
  },
  { command: savePauses, arrange: app => [buildPauseRequest(app)] },
  {
    command: changePauseEnd,
    async arrange(app) {
      const medicineId = getMedicineId(app);
      await savePauses(app.context, buildPauseRequest(app));
      const pauseId = getMedicine(app.database, medicineId).pauses[0].id;
      return [{ medicineId, pauseId, resumeDate: '2027-02-03', resumeOptionIndex: null }];
    },
  },
  {
    command: confirmClock,
    async arrange(app) {
      app.setClock('02-03 07:00');
      await editMedicine(app, getMedicineId(app), { ...SHORT_COURSE, times: ['09:00'] });
      await app.openAt('02-02 08:30');
    },
  },
  { command: addRefill, arrange: app => [getMedicineId(app), 60] },
  { command: correctSupplyCount, arrange: app => [getMedicineId(app), 12] },
];
