import assert from 'node:assert/strict';

import fc from 'fast-check';
import pull from 'lodash/pull';

import { deleteMedicine } from '../../../src/commands/medicines/deleteMedicine';
import { cancelPlannedChange } from '../../../src/commands/medicines/saveMedicine';
import { findFirstDoseFrom } from '../../../src/features/doses/saving/saveQuestions';
import {
  getMedicine,
  listMedicineRecords,
} from '../../../src/features/medicines/medicineRepository';
import { listPlannedVersions } from '../../../src/features/medicines/regimen/regimenHistory';
import type { ReminderActionType } from '../../../src/shared/platform/ReminderScheduler';
import { assertSaveInvariants } from '../invariants/saveInvariants';
import { MINUTE_MS } from '../model/calendar';
import { EnteredMedicine } from '../model/EnteredMedicine';
import { allowRemovalFrom, rereadVersions, trackChangeTime, trackSave } from '../model/trackSave';
import { runStep } from '../runStep';
import type { Simulation } from '../Simulation';
import { confirmClockIfAsked } from './confirmClockIfAsked';
import { pressNotification } from './doseSteps';
import {
  defineActiveEdit,
  dueDoseEditArbitrary,
  type FieldEdit,
  fieldEditArbitrary,
  timePreset,
} from './fieldEdits';
import { type Save, saveInEditor, sheetAnswersArbitrary } from './saveInEditor';
import { defineStep, indexArbitrary, selectItem } from './step';

const MAX_MEDICINE_COUNT = 3;

const editsArbitrary = fc.array(fieldEditArbitrary, { minLength: 1, maxLength: 4 });

/** `firstEdit`, half of the time together with others. */
function combineEdits(firstEdit: fc.Arbitrary<FieldEdit>): fc.Arbitrary<FieldEdit[]> {
  return fc
    .tuple(firstEdit, fc.oneof(fc.constant([]), editsArbitrary))
    .map(([edit, otherEdits]) => [edit, ...otherEdits]);
}

function handleSave(simulation: Simulation, medicine: EnteredMedicine, save: Save | null): void {
  if (save) {
    assertSaveInvariants(simulation, medicine, save);
    trackSave(simulation, medicine, save);
    medicine.previewedDose = findFirstDoseFrom(save.sheet, save.sheet.changeDate);
  }
}

/** The step acts on one of the medicines, once the app allows changes. */
function defineMedicineStep<Input>(
  name: string,
  inputArbitrary: fc.Arbitrary<Input>,
  run: (simulation: Simulation, medicine: EnteredMedicine, input: Input) => Promise<void>,
) {
  const arbitraries = { index: indexArbitrary, input: inputArbitrary };
  return defineStep(name, arbitraries, async (simulation, { index, input }) => {
    await confirmClockIfAsked(simulation);
    const medicine = selectItem(simulation.editableMedicines, index);
    if (medicine) {
      await run(simulation, medicine, input);
    }
  });
}

export const addStep = defineStep(
  'add',
  { edits: combineEdits(timePreset), answers: sheetAnswersArbitrary },
  async (simulation, input) => {
    if (simulation.editableMedicines.length === MAX_MEDICINE_COUNT) {
      return;
    }
    await confirmClockIfAsked(simulation);
    const name = `Medicine ${simulation.log.length}`;
    const save = await saveInEditor(simulation, null, { name, ...input });
    if (save) {
      const record = listMedicineRecords(simulation.app.database).find(row => row.name === name);
      assert.ok(record);
      const medicine = new EnteredMedicine(record.id, name);
      simulation.medicines.push(medicine);
      handleSave(simulation, medicine, save);
    }
  },
);

function defineEditStep(
  stepName: string,
  edits: fc.Arbitrary<FieldEdit[]>,
  { plansChange = false } = {},
) {
  const inputArbitrary = fc.record({ edits, answers: sheetAnswersArbitrary });
  return defineMedicineStep(stepName, inputArbitrary, async (simulation, medicine, input) => {
    const { id: medicineId, name } = medicine;
    const save = await saveInEditor(simulation, { medicineId, plansChange }, { name, ...input });
    handleSave(simulation, medicine, save);
  });
}

/** The next dose becomes due, and the user changes its medicine from now on a few minutes later. */
const editDueDoseStep = defineStep(
  'editDueDose',
  {
    action: fc.constantFrom<ReminderActionType>('taken', 'snooze', 'open'),
    edits: combineEdits(dueDoseEditArbitrary),
    answers: sheetAnswersArbitrary.map(answers => ({ ...answers, startOffset: null })),
  },
  async (simulation, { action, ...input }) => {
    await confirmClockIfAsked(simulation);
    const pending = await simulation.scheduler.listPending();
    const notification = pending.find(({ kind }) => kind === 'dose');
    const dose = simulation.listEvents().find(({ id }) => id === notification?.doseEventIds[0]);
    const medicine = simulation.editableMedicines.find(({ id }) => id === dose?.medicineId);
    if (!notification || !medicine || !simulation.areNotificationsAllowed) {
      return;
    }
    await runStep(simulation, {
      description: 'wait',
      run: () => simulation.setClock(notification.triggerAt + 5 * MINUTE_MS),
    });
    await runStep(simulation, {
      description: action,
      run: () => pressNotification(simulation, notification, action),
    });
    const { id: medicineId, name } = medicine;
    const save = await saveInEditor(simulation, { medicineId }, { name, ...input });
    handleSave(simulation, medicine, save);
  },
);

/** The planned changes that the medicine's overview offers to edit or cancel. */
function readPlannedChanges({ app, clock }: Simulation, { id }: EnteredMedicine) {
  const stored = getMedicine(app.database, id);
  return {
    versions: listPlannedVersions(stored, clock.today).filter(({ pauseId }) => pauseId === null),
    pauses: stored.pauses.filter(pause => pause.startDate > clock.today),
  };
}

const editPlannedStep = defineMedicineStep(
  'editPlanned',
  fc.record({ versionIndex: fc.nat(2), edits: editsArbitrary, answers: sheetAnswersArbitrary }),
  async (simulation, medicine, { versionIndex, ...input }) => {
    const version = selectItem(readPlannedChanges(simulation, medicine).versions, versionIndex);
    if (version) {
      const target = { medicineId: medicine.id, plannedVersionId: version.id };
      const save = await saveInEditor(simulation, target, { name: medicine.name, ...input });
      handleSave(simulation, medicine, save);
    }
  },
);

const cancelVersionStep = defineMedicineStep(
  'cancelVersion',
  fc.nat(2),
  async (simulation, medicine, versionIndex) => {
    const version = selectItem(readPlannedChanges(simulation, medicine).versions, versionIndex);
    if (version) {
      simulation.log.push(`  ${medicine.name} ${version.effectiveDate}`);
      await cancelPlannedChange(simulation.app.context, medicine.id, version.id);
      rereadVersions(simulation, medicine, version.effectiveDate);
      trackChangeTime(simulation, medicine);
    }
  },
);

const cancelPauseStep = defineMedicineStep(
  'cancelPause',
  fc.nat(2),
  async (simulation, medicine, pauseIndex) => {
    const pause = selectItem(readPlannedChanges(simulation, medicine).pauses, pauseIndex);
    if (pause) {
      simulation.log.push(`  ${medicine.name} ${pause.startDate}`);
      await cancelPlannedChange(simulation.app.context, medicine.id, pause.id);
      medicine.pauses = medicine.pauses.filter(({ startDate }) => startDate !== pause.startDate);
      rereadVersions(simulation, medicine, pause.startDate);
      trackChangeTime(simulation, medicine);
    }
  },
);

const deleteStep = defineMedicineStep(
  'deleteMedicine',
  fc.record({ keepsHistory: fc.boolean() }),
  async (simulation, medicine, options) => {
    await deleteMedicine(simulation.app.context, medicine.id, options);
    medicine.isDeleted = true;
    trackChangeTime(simulation, medicine);
    if (options.keepsHistory) {
      allowRemovalFrom(simulation, medicine, simulation.clock.today);
    } else {
      simulation.allowRemoval(dose => dose.medicineId === medicine.id);
      pull(simulation.medicines, medicine);
    }
  },
);

export const MEDICINE_STEPS = [
  { weight: 3, arbitrary: addStep },
  { weight: 18, arbitrary: defineEditStep('edit', editsArbitrary) },
  { weight: 12, arbitrary: editDueDoseStep },
  { weight: 2, arbitrary: defineEditStep('planChange', editsArbitrary, { plansChange: true }) },
  { weight: 2, arbitrary: defineEditStep('pause', combineEdits(defineActiveEdit(false))) },
  { weight: 5, arbitrary: defineEditStep('resume', combineEdits(defineActiveEdit(true))) },
  { weight: 3, arbitrary: editPlannedStep },
  { weight: 2, arbitrary: cancelVersionStep },
  { weight: 1, arbitrary: cancelPauseStep },
  { weight: 1, arbitrary: deleteStep },
];
