import { deleteDoseEventsBefore } from '../../src/commands/doses/deleteDoseHistory';
import { cancelPlannedChange } from '../../src/commands/medicines/saveMedicine';
import {
  countDosesByDay,
  getAdherencePercent,
  sumDoseCounts,
} from '../../src/features/insights/adherence';
import { getMedicine } from '../../src/features/medicines/medicineRepository';
import { getDoseRange } from '../../src/features/medicines/schedule/doseRange';
import { HOUR_MS } from '../../src/shared/time/durations';
import {
  addMedicine,
  describeHistory,
  describePendingDoses,
  describeToday,
  editMedicine,
  formatDueTime,
  getDose,
  listAllDoses,
  moveDoseTimes,
  previewEdit,
  resolveDose,
  startOn,
  takeDoseOnTime,
} from '../support/doses';
import { listPending, listPendingTimes, pressLastDelivered } from '../support/notifications';
import { TestApp } from '../support/TestApp';

const WARFARIN = { name: 'Warfarin', doseAmount: 5, times: ['18:00'] };

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

function listVersionAmounts(medicineId) {
  return getMedicine(app.database, medicineId).versions.map(
    version => getDoseRange(version).maxDoseAmount,
  );
}

it('keeps each amount with its dose when two times move in one save', async () => {
  const insulin = { name: 'Insulin', doseUnit: 'unit' };
  const id = await addMedicine(app, {
    ...insulin,
    timeAmounts: { '08:00': 18, '12:00': 6, '18:00': 10 },
  });
  await takeDoseOnTime(app, '02-01 08:00');

  const doseTimes = moveDoseTimes(app, id, { '08:00': '10:30', '12:00': '14:00' });
  await editMedicine(app, id, { ...insulin, doseTimes });

  expect(describePendingDoses(app, 3)).toEqual([
    '02-01 14:00 6',
    '02-01 18:00 10',
    '02-02 10:30 18',
  ]);
});

describe('on Thursday, a daily medicine of which a dose was taken', () => {
  let id;

  beforeEach(async () => {
    id = await addMedicine(app, WARFARIN);
    await takeDoseOnTime(app, '02-03 18:00');
    await app.openAt('02-04 12:00');
  });

  it.each([
    ['Starts', { startDate: '2027-02-08' }, {}],
    ['the sheet', {}, startOn('02-08')],
  ])(
    'keeps the old dose through Sunday when %s dates a change to Monday',
    async (_, overrides, choices) => {
      await editMedicine(app, id, { ...WARFARIN, doseAmount: 7.5, ...overrides }, choices);

      const notifications = await listPending(app, 'dose');
      expect(
        notifications
          .slice(0, 5)
          .map(({ triggerAt, title }) => `${app.formatTime(triggerAt)} ${title}`),
      ).toEqual([
        '02-04 18:00 Warfarin 5 mg',
        '02-05 18:00 Warfarin 5 mg',
        '02-06 18:00 Warfarin 5 mg',
        '02-07 18:00 Warfarin 5 mg',
        '02-08 18:00 Warfarin 7.5 mg',
      ]);
    },
  );

  it('starts a change now when the sheet overrides a future Starts', async () => {
    await editMedicine(
      app,
      id,
      { ...WARFARIN, doseAmount: 7.5, startDate: '2027-02-08' },
      { start: 'now' },
    );

    expect(describePendingDoses(app, 1)).toEqual(['02-04 18:00 7.5']);
  });

  it('is paused until a future Starts if nothing else changed', async () => {
    await editMedicine(app, id, { ...WARFARIN, startDate: '2027-02-08' });

    expect(getMedicine(app.database, id).pauses).toMatchObject([
      { startDate: '2027-02-04', endDate: '2027-02-07' },
    ]);
  });

  it.each([
    [{ notes: 'With food' }, 'immediate'],
    [{ doseAmount: 7.5 }, 'change'],
    [{ strength: '5 mg' }, 'change'],
    [{ endDate: '2027-03-01' }, 'end'],
    [{ startDate: '2027-02-08' }, 'postpone'],
    [{ isActive: false }, 'pause'],
  ])('treats the edit %j as %s', (overrides, expectedKind) => {
    expect(previewEdit(app, id, { ...WARFARIN, ...overrides }).kind).toBe(expectedKind);
  });

  it('leaves no version of a change that is reverted at once', async () => {
    await editMedicine(app, id, { ...WARFARIN, doseAmount: 50 });

    await editMedicine(app, id, WARFARIN);

    expect(listVersionAmounts(id)).toEqual([5]);
  });

  it('runs until a planned change that extends its course', async () => {
    await editMedicine(app, id, { ...WARFARIN, endDate: '2027-02-04' });

    await editMedicine(
      app,
      id,
      { ...WARFARIN, doseAmount: 2, endDate: '2027-02-06' },
      startOn('02-06'),
    );

    expect(describePendingDoses(app, 9)).toEqual([
      '02-04 18:00 5',
      '02-05 18:00 5',
      '02-06 18:00 2',
    ]);
  });

  describe('with 7.5 mg planned from Saturday', () => {
    let plannedVersionId;

    beforeEach(async () => {
      await editMedicine(app, id, { ...WARFARIN, doseAmount: 7.5 }, startOn('02-06'));
      plannedVersionId = getMedicine(app.database, id).versions[1].id;
    });

    it('carries a new time into the planned version', async () => {
      await editMedicine(app, id, { ...WARFARIN, times: ['19:00'] });

      expect(describePendingDoses(app, 3).at(-1)).toBe('02-06 19:00 7.5');
    });

    it('keeps the planned amount through an earlier change of the amount', async () => {
      await editMedicine(app, id, { ...WARFARIN, doseAmount: 6 });

      expect(listVersionAmounts(id)).toEqual([5, 6, 7.5]);
    });

    it('keeps the planned unit through an earlier change of the unit', async () => {
      await editMedicine(app, id, { ...WARFARIN, doseAmount: 1, doseUnit: 'pill' });

      expect(getDose(app, '02-06 18:00')).toMatchObject({ doseAmount: 7.5, doseUnit: 'mg' });
    });

    it('keeps the planned amount in a later change of the time', async () => {
      await editMedicine(app, id, { ...WARFARIN, times: ['19:00'] }, startOn('02-08'));

      expect(getDose(app, '02-08 19:00').doseAmount).toBe(7.5);
    });

    it('moves the planned version to another date', async () => {
      const basis = { baseVersionId: plannedVersionId, replacesBaseVersion: true };

      await editMedicine(app, id, { ...WARFARIN, ...basis, doseAmount: 10 }, startOn('02-05'));

      expect(describePendingDoses(app, 3)).toEqual([
        '02-04 18:00 5',
        '02-05 18:00 10',
        '02-06 18:00 10',
      ]);
    });

    it('returns to the old amount when the version is cancelled', async () => {
      await cancelPlannedChange(app.context, id, plannedVersionId);

      expect(getDose(app, '02-06 18:00').doseAmount).toBe(5);
    });

    it('refuses to cancel the version once it has started', async () => {
      await app.openAt('02-06 07:00');

      await expect(cancelPlannedChange(app.context, id, plannedVersionId)).rejects.toMatchObject({
        reason: 'changeNoLongerPlanned',
      });
    });
  });
});

describe('changing a snoozed 5 mg dose to 2.5 mg', () => {
  async function snoozeAndChange(snoozeTime, changeTime) {
    const id = await addMedicine(app, WARFARIN);
    await app.advanceTo(snoozeTime);
    await pressLastDelivered(app, 'snooze');
    app.setClock(changeTime);
    await editMedicine(app, id, { ...WARFARIN, doseAmount: 2.5 });
  }

  it.each([
    ['02-01 18:00', '02-01 18:05'],
    ['02-01 19:58', '02-01 20:03'],
  ])('updates the notification that was snoozed at %s', async (snoozeTime, changeTime) => {
    await snoozeAndChange(snoozeTime, changeTime);

    expect(await listPending(app, 'snooze')).toMatchObject([{ title: 'Warfarin 2.5 mg' }]);
  });

  it('records 2.5 mg from that notification', async () => {
    await snoozeAndChange('02-01 18:00', '02-01 18:05');

    await app.advanceTo('02-01 18:10');
    await pressLastDelivered(app, 'taken');

    expect(getDose(app, '02-01 18:00')).toMatchObject({ status: 'taken', doseAmount: 2.5 });
  });
});

it('has one event for a due dose that moves to later today', async () => {
  const id = await addMedicine(app, { times: ['08:00'] });
  await app.openAt('02-01 08:20');
  await editMedicine(app, id, { times: ['11:00'] });

  await resolveDose(app, '02-01 11:00', 'skipped');
  await app.openAt('02-01 15:00');

  expect(describeHistory(app)).toEqual(['02-01 11:00 skipped']);
});

describe('a time that moves across midnight', () => {
  it('gives one dose tonight from 23:00 to 00:00', async () => {
    const id = await addMedicine(app, { times: ['23:00'] });
    await app.openAt('02-01 19:00');

    await editMedicine(app, id, { doseTimes: moveDoseTimes(app, id, { '23:00': '00:00' }) });

    expect(listAllDoses(app).slice(0, 2).map(formatDueTime)).toEqual([
      '02-02 00:00',
      '02-03 00:00',
    ]);
  });

  it('gives one dose tonight from a taken 00:00 to 23:00', async () => {
    const id = await addMedicine(app, { times: ['00:00'] });
    await takeDoseOnTime(app, '02-02 00:00');
    await app.openAt('02-02 19:00');

    await editMedicine(app, id, { doseTimes: moveDoseTimes(app, id, { '00:00': '23:00' }) });

    expect(describePendingDoses(app, 2)).toEqual(['02-02 23:00 500', '02-03 23:00 500']);
  });
});

describe("at 00:10, with yesterday's 23:30 dose pending", () => {
  let id;

  beforeEach(async () => {
    id = await addMedicine(app, { times: ['08:00', '23:30'] });
    await app.openAt('02-03 00:10');
  });

  it('applies a new amount to that dose', async () => {
    await editMedicine(app, id, { times: ['08:00', '23:30'], doseAmount: 250 });

    expect(describePendingDoses(app, 1)).toEqual(['02-02 23:30 250']);
  });

  it("leaves yesterday's missed dose alone", async () => {
    await editMedicine(app, id, { times: ['08:00', '23:30'], doseAmount: 250 });

    expect(getDose(app, '02-02 08:00').doseAmount).toBe(500);
  });

  it('removes that dose with a pause', async () => {
    await editMedicine(app, id, { times: ['08:00', '23:30'], isActive: false });

    expect(describePendingDoses(app, 1)).toEqual([]);
  });
});

describe('a weekly dose, taken on Monday, that moves to Tuesday', () => {
  const onTuesdays = { times: ['08:00'], days: { kind: 'weekdays', weekdays: [2] } };
  let id;

  beforeEach(async () => {
    id = await addMedicine(app, { times: ['08:00'], days: { kind: 'weekdays', weekdays: [1] } });
    await takeDoseOnTime(app, '02-01 08:00');
  });

  it('offers tomorrow or the Tuesday after it', () => {
    expect(previewEdit(app, id, onTuesdays).firstDoseQuestion).toMatchObject({
      first: { localDate: '2027-02-02' },
      following: { localDate: '2027-02-09' },
    });
  });

  it('is not saved without a choice', async () => {
    await expect(editMedicine(app, id, onTuesdays)).rejects.toMatchObject({
      reason: 'choiceRequired',
    });
  });

  it.each([
    ['first', '02-02 08:00'],
    ['following', '02-09 08:00'],
  ])('with the choice %s has its next notification on %s', async (firstDose, expectedTime) => {
    await editMedicine(app, id, onTuesdays, { firstDose });

    expect((await listPendingTimes(app, 'dose'))[0]).toBe(expectedTime);
  });

  it('keeps the choice through a correction of the amount', async () => {
    await editMedicine(app, id, onTuesdays, { firstDose: 'following' });

    await editMedicine(app, id, { ...onTuesdays, doseAmount: 250 });

    expect(describePendingDoses(app, 1)).toEqual(['02-09 08:00 250']);
  });
});

it('asks about a planned first dose that is too close to one still scheduled', async () => {
  const id = await addMedicine(app, { times: ['22:00'] });

  const plan = previewEdit(app, id, { times: ['06:00'] }, startOn('02-05'));

  expect(plan.firstDoseQuestion).toMatchObject({ gapMs: 8 * HOUR_MS, usualGapMs: 24 * HOUR_MS });
});

describe('adding Metformin at 22:30', () => {
  beforeEach(async () => {
    app.setClock('02-01 22:30');
    await addMedicine(app);
  });

  function countDoses() {
    const range = { startDate: '2027-02-01', endDate: '2027-02-01' };
    return sumDoseCounts(countDosesByDay(app.database, range, app.time.nowMs));
  }

  it('lists both doses as earlier', () => {
    expect(describeToday(app)).toEqual(['08:00 earlier', '20:00 earlier']);
  });

  it('gives no adherence', () => {
    expect(getAdherencePercent(countDoses())).toBeNull();
  });

  it.each([
    ['taken', ['02-01 20:00 taken']],
    ['skipped', []],
  ])('with a dose %s, gives the history %j', async (resolution, expectedHistory) => {
    await resolveDose(app, '02-01 20:00', resolution);

    expect(describeHistory(app)).toEqual(expectedHistory);
  });
});

describe('a correction of the amount', () => {
  it('changes the version in place while no dose was taken under it', async () => {
    const id = await addMedicine(app, { doseAmount: 50 });

    await editMedicine(app, id, { doseAmount: 5 });

    expect(listVersionAmounts(id)).toEqual([5]);
  });

  it('adds a version once a dose was missed', async () => {
    const id = await addMedicine(app, { doseAmount: 50 });
    await app.openAt('02-01 10:00');

    await editMedicine(app, id, { doseAmount: 5 });

    expect(listVersionAmounts(id)).toEqual([50, 5]);
  });

  it('adds a version after the history was deleted', async () => {
    const id = await addMedicine(app, { doseAmount: 50 });
    await app.openAt('02-10 07:00');
    await deleteDoseEventsBefore(app.context, '2027-02-10');

    await editMedicine(app, id, { doseAmount: 5 });

    expect(listVersionAmounts(id)).toEqual([50, 5]);
  });
});
