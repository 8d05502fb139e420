import { cancelPlannedChange } from '../../src/commands/medicines/saveMedicine';
import { listMedicineOverviews } from '../../src/features/doses/medicineOverviews';
import { describeSavePlan } from '../../src/features/doses/saving/describeSavePlan';
import { readTodayOverview } from '../../src/features/doses/today/todayOverview';
import { getMedicine } from '../../src/features/medicines/medicineRepository';
import { describePlannedDates } from '../../src/features/medicines/regimen/describeRegimen';
import { readTimeline } from '../../src/features/medicines/regimen/timeline';
import { buildLocalization } from '../builders/buildLocalization';
import {
  addMedicine,
  describePendingDoses,
  editMedicine,
  listPendingAmounts,
  previewEdit,
  startOn,
  takeDoseOnTime,
} from '../support/doses';
import { TestApp } from '../support/TestApp';

const TIMES = ['06:00', '14:00', '22:00'];
const EXTEND_COURSE = { resumeOptionIndex: 0 };
const KEEP_END = { resumeOptionIndex: 1 };

let app;
let id;

beforeEach(async () => {
  app = await TestApp.start();
});

function getOverview() {
  return listMedicineOverviews(app.database, app.time)[0];
}

function describeSheet(overrides, choices) {
  const sentences = describeSavePlan(previewEdit(app, id, overrides, choices), buildLocalization());
  return sentences.map(text => text.replace(/\s/g, ' '));
}

describe.each([
  { unit: 'doses', count: 21 },
  { unit: 'days', count: 7 },
])('a course of %j with 11 doses left', courseLength => {
  const course = { times: TIMES, courseLength };
  const pausedCourse = { ...course, isActive: false };

  beforeEach(async () => {
    id = await addMedicine(app, course);
    await takeDoseOnTime(app, '02-04 06:00');
  });

  it('says that a pause without end leaves its continuation open', () => {
    expect(describeSheet(pausedCourse)).toContain(
      'When you resume, you choose how the course continues.',
    );
  });

  describe('that is paused without an end', () => {
    beforeEach(() => editMedicine(app, id, pausedCourse));

    it('stays paused after its last day', async () => {
      await app.openAt('02-20 12:00');

      expect(getOverview().status).toBe('paused');
    });

    it('stays on Today as paused after its last day', async () => {
      await app.openAt('02-20 12:00');

      expect(readTodayOverview(app.database, app.time).notDueMedicines).toMatchObject([
        { reason: { kind: 'paused' } },
      ]);
    });

    it('is not resumed without a choice', async () => {
      await app.openAt('02-06 12:00');

      await expect(editMedicine(app, id, course)).rejects.toMatchObject({
        reason: 'choiceRequired',
      });
    });

    it('asks nothing if no dose was left out', async () => {
      await app.openAt('02-04 12:00');

      expect(previewEdit(app, id, course).resumeOptions).toBeNull();
    });

    it('offers both ends with their doses', async () => {
      await app.openAt('02-06 12:00');

      expect(previewEdit(app, id, course).resumeOptions).toMatchObject([
        { doseCount: 11, lastDate: '2027-02-09' },
        { doseCount: 5, lastDate: '2027-02-07' },
      ]);
    });

    it.each([
      ['02-04 18:00', EXTEND_COURSE, 11],
      ['02-06 05:00', EXTEND_COURSE, 11],
      ['02-20 18:00', EXTEND_COURSE, 11],
      ['02-06 12:00', KEEP_END, 5],
      ['02-20 12:00', KEEP_END, 0],
    ])('resumed at %s with %j has %i doses', async (resumeTime, choices, expectedCount) => {
      await app.openAt(resumeTime);

      await editMedicine(app, id, course, choices);

      expect(listPendingAmounts(app)).toHaveLength(expectedCount);
    });

    it.each(['02-06 12:00', '02-20 12:00'])(
      'has 11 doses when resumed twice a day at %s',
      async resumeTime => {
        await app.openAt(resumeTime);

        await editMedicine(app, id, { courseLength }, EXTEND_COURSE);

        expect(listPendingAmounts(app)).toHaveLength(11);
      },
    );

    it('keeps its total through two changes of frequency during the pause', async () => {
      await app.openAt('02-04 18:00');
      await editMedicine(app, id, { ...pausedCourse, times: ['06:00', '22:00'] });
      await app.openAt('02-06 12:00');
      await editMedicine(app, id, pausedCourse);

      await editMedicine(app, id, course, EXTEND_COURSE);

      expect(listPendingAmounts(app)).toHaveLength(11);
    });

    it('keeps its corrected total through a second pause on its resume date', async () => {
      await app.openAt('02-06 05:00');
      await editMedicine(app, id, course, EXTEND_COURSE);
      await editMedicine(app, id, { ...course, doseAmount: 250 });
      const choices = { ...EXTEND_COURSE, resumeDate: '2027-02-09' };

      await editMedicine(app, id, { ...pausedCourse, doseAmount: 250 }, choices);

      expect(listPendingAmounts(app)).toHaveLength(11);
    });

    it('keeps its total through a second pause', async () => {
      await app.openAt('02-06 12:00');
      await editMedicine(app, id, course, EXTEND_COURSE);
      await takeDoseOnTime(app, '02-06 14:00');
      await editMedicine(app, id, pausedCourse);
      await app.openAt('02-20 05:00');

      await editMedicine(app, id, course, EXTEND_COURSE);

      expect(listPendingAmounts(app)).toHaveLength(10);
    });
  });

  describe('that is extended over a pause from 02-05 until 02-10', () => {
    beforeEach(() =>
      editMedicine(app, id, pausedCourse, {
        ...startOn('02-05'),
        resumeDate: '2027-02-10',
        ...EXTEND_COURSE,
      }),
    );

    it('has 11 doses', () => {
      expect(listPendingAmounts(app)).toHaveLength(11);
    });

    it('has 11 doses once the pause is cancelled', async () => {
      await cancelPlannedChange(app.context, id, getOverview().medicine.pauses[0].id);

      expect(listPendingAmounts(app)).toHaveLength(11);
    });

    it('continues with an amount that changes before the pause', async () => {
      await editMedicine(app, id, { ...course, doseAmount: 250 }, EXTEND_COURSE);

      expect(listPendingAmounts(app)).toEqual(Array(11).fill(250));
    });

    it('does not continue once it is stopped', async () => {
      await editMedicine(app, id, { times: TIMES, endDate: '2027-02-04' });

      expect(describePendingDoses(app, 9).at(-1)).toBe('02-04 22:00 500');
    });
  });

  it('has 11 doses after a pause that is entered afterwards', async () => {
    await app.openAt('02-07 05:00');

    await editMedicine(app, id, pausedCourse, {
      ...startOn('02-04'),
      resumeDate: '2027-02-07',
      ...EXTEND_COURSE,
    });

    expect(listPendingAmounts(app)).toHaveLength(11);
  });
});

it('has all doses of a course that is entered during a pause with an end', async () => {
  id = await addMedicine(app);
  await editMedicine(app, id, { isActive: false }, { resumeDate: '2027-02-08' });

  await editMedicine(
    app,
    id,
    { isActive: false, courseLength: { unit: 'doses', count: 4 } },
    EXTEND_COURSE,
  );

  expect(listPendingAmounts(app)).toHaveLength(4);
});

it('corrects the amount of a paused course that has no record', async () => {
  const pausedCourse = { courseLength: { unit: 'doses', count: 8 }, isActive: false };
  id = await addMedicine(app, pausedCourse);
  await app.openAt('02-02 07:00');

  await editMedicine(app, id, { ...pausedCourse, doseAmount: 50 });

  expect(getMedicine(app.database, id).versions).toHaveLength(1);
});

describe('a course of 8 doses that is extended over a planned pause', () => {
  const course = { courseLength: { unit: 'doses', count: 8 } };

  beforeEach(async () => {
    const choices = { ...startOn('02-02'), resumeDate: '2027-02-04', ...EXTEND_COURSE };
    id = await addMedicine(app, course);
    await editMedicine(app, id, { ...course, isActive: false }, choices);
  });

  it('counts the doses on both sides of the pause as remaining', () => {
    expect(getOverview().remainingDoseCount).toBe(8);
  });

  it('keeps its total through a change of frequency after the pause', async () => {
    await editMedicine(app, id, { ...course, times: ['20:00'] }, startOn('02-05'));

    expect(listPendingAmounts(app)).toHaveLength(8);
  });
});

it('continues a paused taper with the steps that were edited during its pause', async () => {
  const buildTaper = doseAmount => ({ times: ['08:00'], steps: [{ doseAmount, dayCount: 3 }] });
  const choices = { resumeDate: '2027-02-08', resumeOptionIndex: 0 };
  id = await addMedicine(app, buildTaper(40));
  await takeDoseOnTime(app, '02-01 08:00');
  await editMedicine(app, id, { ...buildTaper(40), isActive: false }, choices);

  await editMedicine(app, id, { ...buildTaper(30), isActive: false }, { resumeOptionIndex: 0 });

  expect(listPendingAmounts(app)).toEqual([30, 30]);
});

describe('a medicine that ends on 02-05', () => {
  const paused = { endDate: '2027-02-05', isActive: false };
  const END_IN_PAUSE_TEXT =
    'The last day (Fri, Feb 5) falls in the pause, so the reminders don’t start again.';

  beforeEach(async () => {
    id = await addMedicine(app, { endDate: '2027-02-05' });
  });

  it.each([
    [null, 'The pause doesn’t move the last day (Fri, Feb 5).'],
    ['2027-02-08', END_IN_PAUSE_TEXT],
    ['2027-02-03', 'Last day: Fri, Feb 5.'],
  ])('describes a pause until %s with "%s"', (resumeDate, expectedText) => {
    expect(describeSheet(paused, { resumeDate }).at(-1)).toBe(expectedText);
  });

  it('says so when it is resumed after that date', async () => {
    await editMedicine(app, id, paused);

    expect(describeSheet({ ...paused, isActive: true }, startOn('02-08'))).toEqual([
      END_IN_PAUSE_TEXT,
    ]);
  });

  it('has no resumption after that date in its timeline', async () => {
    await editMedicine(app, id, paused, { resumeDate: '2027-02-08' });

    const { entries } = readTimeline(app.database, app.time, id, 5);

    expect(entries.find(entry => entry.kind === 'pause').resumeDate).toBeNull();
  });

  it('announces no resumption after that date', async () => {
    await editMedicine(app, id, paused, { resumeDate: '2027-02-08' });

    expect(describePlannedDates(getOverview().medicine, '2027-02-01', buildLocalization())).toEqual(
      [],
    );
  });
});
