import fc from 'fast-check';
import pull from 'lodash/pull';
import uniqueId from 'lodash/uniqueId';

import { addRefill, correctSupplyCount } from '../../../src/commands/medicines/changeSupplyCount';
import { deleteMedicine } from '../../../src/commands/medicines/deleteMedicine';
import { saveMedicine } from '../../../src/commands/medicines/saveMedicine';
import type { MedicineDraft } from '../../../src/features/medicines/medicine';
import { buildMedicineDraft, type MedicineOverrides } from '../../builders/buildMedicineDraft';
import { MedicineModel } from '../model/MedicineModel';
import {
  amountArbitrary,
  courseArbitrary,
  doseTimesArbitrary,
  getCourseDates,
  normalizeSchedule,
  repeatArbitrary,
  timeArbitrary,
} from './regimens';
import { defineStep, indexArbitrary, selectItem } from './step';

const MAX_MEDICINE_COUNT = 4;

function buildValidDraft(overrides: MedicineOverrides): MedicineDraft {
  const draft = buildMedicineDraft(overrides);
  return { ...draft, schedule: normalizeSchedule(draft.schedule) };
}

export const addStep = defineStep(
  'add',
  {
    repeat: repeatArbitrary,
    doseTimes: doseTimesArbitrary,
    course: courseArbitrary,
    supply: fc.option(
      fc.record({
        remainingUnits: fc.nat(90),
        unitsPerDose: fc.constantFrom(1, 2),
        refillLeadDays: fc.constant(7),
      }),
    ),
  },
  async (simulation, { course, ...overrides }) => {
    const { app, clock, editableMedicines, medicines } = simulation;
    if (editableMedicines.length === MAX_MEDICINE_COUNT) {
      return;
    }
    const name = uniqueId('Medicine ');
    const draft = buildValidDraft({ name, ...overrides, ...getCourseDates(course, clock.today) });
    const id = await saveMedicine(app.context, draft);
    const medicine = new MedicineModel({ ...draft, id }, clock);
    medicines.push(medicine);
    editableMedicines.push(medicine);
    simulation.updateModel();
  },
);

function defineEditStep<Value>(
  name: string,
  valueArbitrary: fc.Arbitrary<Value>,
  getOverrides: (value: Value, draft: MedicineDraft, today: string) => MedicineOverrides,
) {
  const arbitraries = { index: indexArbitrary, value: valueArbitrary };
  return defineStep(name, arbitraries, async (simulation, { index, value }) => {
    const medicine = selectItem(simulation.editableMedicines, index);
    if (medicine) {
      const { id, schedule, ...details } = medicine.draft;
      const overrides = getOverrides(value, medicine.draft, simulation.clock.today);
      const draft = { ...buildValidDraft({ ...details, ...schedule, ...overrides }), id };
      await saveMedicine(simulation.app.context, draft);
      simulation.updateModel(() => medicine.save(draft));
    }
  });
}

const moveTimeStep = defineEditStep(
  'moveTime',
  fc.record({ timeIndex: indexArbitrary, localTime: timeArbitrary }),
  ({ timeIndex, localTime }, { schedule: { doseTimes } }) => ({
    doseTimes: doseTimes.map(time =>
      time === selectItem(doseTimes, timeIndex) ? { ...time, localTime } : time,
    ),
  }),
);
const setTimesStep = defineEditStep('setTimes', doseTimesArbitrary, doseTimes => ({ doseTimes }));
const setAmountStep = defineEditStep('setAmount', amountArbitrary, doseAmount => ({ doseAmount }));
const setRepeatStep = defineEditStep('setRepeat', repeatArbitrary, repeat => ({ repeat }));
const setCourseStep = defineEditStep('setCourse', courseArbitrary, (course, _, today) =>
  getCourseDates(course, today),
);
const pauseStep = defineEditStep('pause', fc.constant(false), isActive => ({ isActive }));
const resumeStep = defineEditStep('resume', fc.constant(true), isActive => ({ isActive }));

const deleteStep = defineStep(
  'deleteMedicine',
  { index: indexArbitrary, keepsHistory: fc.boolean() },
  async (simulation, { index, keepsHistory }) => {
    const medicine = selectItem(simulation.editableMedicines, index);
    if (medicine) {
      await deleteMedicine(simulation.app.context, medicine.draft.id, { keepsHistory });
      simulation.updateModel(() => medicine.save({ ...medicine.draft, isActive: false }));
      medicine.remainingUnits = null;
      pull(simulation.editableMedicines, medicine);
      if (!keepsHistory) {
        pull(simulation.medicines, medicine);
      }
    }
  },
);

const changeSupplyStep = defineStep(
  'changeSupply',
  { index: indexArbitrary, isRefill: fc.boolean(), units: fc.integer({ min: 1, max: 60 }) },
  async (simulation, { index, isRefill, units }) => {
    const medicine = selectItem(simulation.editableMedicines, index);
    if (medicine && medicine.remainingUnits !== null) {
      const changeCount = isRefill ? addRefill : correctSupplyCount;
      await changeCount(simulation.app.context, medicine.draft.id, units);
      medicine.remainingUnits = isRefill ? medicine.remainingUnits + units : units;
      simulation.updateModel();
    }
  },
);

export const MEDICINE_STEPS = [
  { weight: 3, arbitrary: addStep },
  { weight: 10, arbitrary: moveTimeStep },
  { weight: 3, arbitrary: setTimesStep },
  { weight: 2, arbitrary: setAmountStep },
  { weight: 3, arbitrary: setRepeatStep },
  { weight: 2, arbitrary: setCourseStep },
  { weight: 1, arbitrary: pauseStep },
  { weight: 4, arbitrary: resumeStep },
  { weight: 1, arbitrary: deleteStep },
  { weight: 1, arbitrary: changeSupplyStep },
];
