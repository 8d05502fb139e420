import { cancelPlannedChange } from '../../src/commands/medicines/saveMedicine';
import { changePauseEnd } from '../../src/commands/medicines/savePauses';
import { getMedicine } from '../../src/features/medicines/medicineRepository';
import {
  addMedicine,
  editMedicine,
  listPendingAmounts,
  previewEdit,
  startOn,
  takeDoseOnTime,
} from '../support/doses';
import { TestApp } from '../support/TestApp';

const COUNTED = { times: ['08:00'], doseAmount: 5, courseLength: { unit: 'doses', count: 8 } };
const TAPER = {
  times: ['08:00'],
  steps: [
    { doseAmount: 4, dayCount: 6 },
    { doseAmount: 2, dayCount: 2 },
  ],
};

let app;
let id;

beforeEach(async () => {
  app = await TestApp.start();
});

/** The `resumeOptionIndex` 0 continues both courses where they were interrupted. */
function buildPauseChoices(startDay, resumeDay, resumeOptionIndex = 0) {
  return { ...startOn(startDay), resumeDate: `2027-${resumeDay}`, resumeOptionIndex };
}

function pauseCourse(course, ...choices) {
  return editMedicine(app, id, { ...course, isActive: false }, buildPauseChoices(...choices));
}

function getFirstPauseId() {
  return getMedicine(app.database, id).pauses[0].id;
}

describe.each([
  ['a counted course', COUNTED, [5, 5, 5, 5, 5, 5, 5, 5]],
  ['a taper', TAPER, [4, 4, 4, 4, 4, 4, 2, 2]],
])('%s', (_, course, expectedAmounts) => {
  beforeEach(async () => {
    id = await addMedicine(app, course);
  });

  describe('that is paused again before a planned pause', () => {
    beforeEach(async () => {
      await pauseCourse(course, '02-06', '02-08');
      await pauseCourse(course, '02-02', '02-04');
    });

    it('has all doses', () => {
      expect(listPendingAmounts(app)).toEqual(expectedAmounts);
    });

    it('has all doses once the first pause is cancelled', async () => {
      await cancelPlannedChange(app.context, id, getFirstPauseId());

      expect(listPendingAmounts(app)).toEqual(expectedAmounts);
    });

    it.each(['2027-02-03', '2027-02-06'])(
      'has all doses once the first pause lasts until %s',
      async resumeDate => {
        const request = { medicineId: id, pauseId: getFirstPauseId(), resumeOptionIndex: 0 };

        await changePauseEnd(app.context, { ...request, resumeDate });

        expect(listPendingAmounts(app)).toEqual(expectedAmounts);
      },
    );
  });

  it('has all doses when a pause extends it into a later one', async () => {
    await pauseCourse(course, '02-09', '02-11');

    await pauseCourse(course, '02-02', '02-04');

    expect(listPendingAmounts(app)).toEqual(expectedAmounts);
  });
});

describe('a counted course with a planned pause', () => {
  beforeEach(async () => {
    id = await addMedicine(app, COUNTED);
  });

  it('offers the last day after both pauses for an earlier one', async () => {
    await pauseCourse(COUNTED, '02-06', '02-08');
    const choices = buildPauseChoices('02-02', '02-04');

    const plan = previewEdit(app, id, { ...COUNTED, isActive: false }, choices);

    expect(plan.resumeOptions[0]).toMatchObject({ doseCount: 7, lastDate: '2027-02-12' });
  });

  it('still omits the doses of a pause that the user chose not to add', async () => {
    await pauseCourse(COUNTED, '02-06', '02-08', 1);

    await pauseCourse(COUNTED, '02-02', '02-04');

    expect(listPendingAmounts(app)).toHaveLength(6);
  });

  it('has all doses once an earlier change of frequency is cancelled', async () => {
    const twiceDaily = { ...COUNTED, times: ['08:00', '20:00'] };
    await editMedicine(app, id, twiceDaily, startOn('02-02'));
    await pauseCourse(COUNTED, '02-04', '02-06');

    await cancelPlannedChange(app.context, id, getMedicine(app.database, id).versions[1].id);

    expect(listPendingAmounts(app)).toHaveLength(8);
  });
});

it('keeps the total of a course in days through a second pause on the afternoon of its resumption', async () => {
  const course = { times: ['08:00'], courseLength: { unit: 'days', count: 7 } };
  id = await addMedicine(app, course);
  await takeDoseOnTime(app, '02-01 08:00');
  await editMedicine(app, id, { ...course, isActive: false });
  await app.openAt('02-02 16:00');
  await editMedicine(app, id, course, { resumeOptionIndex: 0 });
  const choices = { resumeOptionIndex: 0, resumeDate: '2027-02-05' };

  await editMedicine(app, id, { ...course, isActive: false }, choices);

  expect(listPendingAmounts(app)).toHaveLength(6);
});
