import {
  addMedicine,
  describePendingDoses,
  editMedicine,
  listAllDoses,
  listPendingAmounts,
  moveDoseTimes,
  resolveDose,
  startOn,
  takeDoseOnTime,
} from '../support/doses';
import { TestApp } from '../support/TestApp';

const STEPS = [40, 20].map(doseAmount => ({ doseAmount, dayCount: 2 }));
const EIGHT_DOSES = { unit: 'doses', count: 8 };
// Each has 8 doses at two a day.
const COURSES = [
  { steps: STEPS },
  { courseLength: EIGHT_DOSES },
  { courseLength: { unit: 'days', count: 4 } },
];

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

describe('a course that starts while a taken 08:00 moves behind the pending 20:00', () => {
  async function startCourse(course) {
    const id = await addMedicine(app);
    await takeDoseOnTime(app, '02-01 08:00');
    const doseTimes = moveDoseTimes(app, id, { '08:00': '22:00' });
    await editMedicine(app, id, { ...course, doseTimes });
  }

  it.each(COURSES)('has all doses of %j', async course => {
    await startCourse(course);

    expect(listPendingAmounts(app)).toHaveLength(8);
  });

  it('has whole steps', async () => {
    await startCourse({ steps: STEPS });

    expect(listPendingAmounts(app)).toEqual([40, 40, 40, 40, 20, 20, 20, 20]);
  });

  it('begins with the pending dose', async () => {
    await startCourse({ steps: STEPS });

    expect(describePendingDoses(app, 2)).toEqual(['02-01 20:00 40', '02-02 20:00 40']);
  });
});

describe.each(COURSES)('the course %j', course => {
  it('has all doses when it starts before a dose that was skipped in advance', async () => {
    const id = await addMedicine(app);
    await resolveDose(app, '02-01 20:00', 'skipped');

    await editMedicine(app, id, course);

    expect(listPendingAmounts(app)).toHaveLength(8);
  });

  it.each([
    [['08:00', '23:00'], { '23:00': '00:00' }],
    [['00:00', '12:00'], { '00:00': '23:00' }],
    [['04:00', '20:00'], { '04:00': '22:00' }],
  ])('at %j keeps its total through the move %j', async (times, newTimes) => {
    const id = await addMedicine(app, { ...course, times });
    await app.openAt('02-02 19:00');

    await editMedicine(app, id, { ...course, doseTimes: moveDoseTimes(app, id, newTimes) });

    expect(listAllDoses(app)).toHaveLength(8);
  });

  it('keeps its total when a moved time starts with the following dose', async () => {
    const id = await addMedicine(app, course);
    const doseTimes = moveDoseTimes(app, id, { '08:00': '00:00', '20:00': '09:00' });

    await editMedicine(
      app,
      id,
      { ...course, doseTimes },
      { ...startOn('02-03'), firstDose: 'following' },
    );

    expect(listAllDoses(app)).toHaveLength(8);
  });

  describe('planned from 02-04, after the medicine is postponed to 02-06', () => {
    let id;

    function countDosesFrom(date) {
      return listAllDoses(app).filter(dose => dose.localDate >= date).length;
    }

    beforeEach(async () => {
      id = await addMedicine(app);
      await editMedicine(app, id, { ...course, strength: '10 mg' }, startOn('02-04'));
      await editMedicine(app, id, { startDate: '2027-02-06' });
    });

    it('has all doses', () => {
      expect(countDosesFrom('2027-02-06')).toBe(8);
    });

    it('has all doses once the medicine starts on 02-02 instead', async () => {
      await editMedicine(app, id, { startDate: '2027-02-02' });

      expect(countDosesFrom('2027-02-04')).toBe(8);
    });
  });
});

describe('a course of 8 doses with one a day planned from 02-03', () => {
  let id;

  beforeEach(async () => {
    id = await addMedicine(app, { courseLength: EIGHT_DOSES });
    await takeDoseOnTime(app, '02-01 08:00');
    await editMedicine(app, id, { courseLength: EIGHT_DOSES, times: ['20:00'] }, startOn('02-03'));
  });

  it.each([
    [{ courseLength: EIGHT_DOSES, times: ['08:00', '14:00', '20:00'] }, 8],
    [{ courseLength: { unit: 'doses', count: 10 } }, 10],
    [{ endDate: '2027-02-01' }, 2],
  ])('after the edit %j has %i doses', async (overrides, expectedCount) => {
    await editMedicine(app, id, overrides);

    expect(listAllDoses(app)).toHaveLength(expectedCount);
  });
});
