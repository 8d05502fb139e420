import { deleteDoseEventsBefore } from '../../src/commands/doses/deleteDoseHistory';
import { cancelPlannedChange } from '../../src/commands/medicines/saveMedicine';
import { getMedicine } from '../../src/features/medicines/medicineRepository';
import { getDoseRange } from '../../src/features/medicines/schedule/doseRange';
import {
  addMedicine,
  describePendingDoses,
  editMedicine,
  getDose,
  previewEdit,
  startOn,
  takeDoseOnTime,
} from '../support/doses';
import { listPending, pressLastDelivered } from '../support/notifications';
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
