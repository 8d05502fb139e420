import { HOUR_MS } from '../../src/shared/time/durations';
import {
  addMedicine,
  describePendingDoses,
  editMedicine,
  previewEdit,
  startOn,
  takeDoseOnTime,
} from '../support/doses';
import { listPendingTimes } from '../support/notifications';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start();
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
