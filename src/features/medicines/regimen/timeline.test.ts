import { buildLocalization } from '../../../../test/builders/buildLocalization';
import releasedView from '../../../../test/migration/fixtures/schema-1.expected.json';
import { createSchema1Device } from '../../../../test/migration/schema1Device';
import { addMedicine, editMedicine, startOn } from '../../../../test/support/doses';
import { TestApp } from '../../../../test/support/TestApp';
import { describeTimelineEntry } from './describeTimelineEntry';
import { readTimeline } from './timeline';

function describeTimeline(app, id, dateCount = 5) {
  return readTimeline(app.database, app.time, id, dateCount).entries.map(entry => {
    const { title, date, details } = describeTimelineEntry(
      entry,
      app.time.today,
      buildLocalization(),
    );
    return [title, date, ...details].join(' | ');
  });
}

describe('a medicine that changed on three days', () => {
  const times = ['08:00'];
  let app;
  let id;

  beforeEach(async () => {
    app = await TestApp.start();
    id = await addMedicine(app, { times });
    for (const day of [3, 5, 7]) {
      await app.openAt(`02-0${day} 07:00`);
      await editMedicine(app, id, { times, doseAmount: day });
    }
  });

  it('lists its versions, latest first', () => {
    expect(describeTimeline(app, id)).toEqual([
      '7 mg | since Feb 7 | Every day at 8:00 AM',
      '5 mg | Feb 5 | Every day at 8:00 AM',
      '3 mg | Feb 3 | Every day at 8:00 AM',
      '500 mg | Feb 1 | Every day at 8:00 AM | Added to Doselight',
    ]);
  });

  it('lists only the latest dates', () => {
    expect(describeTimeline(app, id, 2)).toHaveLength(2);
  });

  it.each([
    [3, true],
    [4, false],
  ])('with a dateCount of %i has hasEarlierEntries %s', (dateCount, expected) => {
    expect(readTimeline(app.database, app.time, id, dateCount).hasEarlierEntries).toBe(expected);
  });

  it('lists the version in force under a later pause, beyond dateCount', async () => {
    const choices = { ...startOn('02-08'), resumeDate: '2027-02-10' };
    await editMedicine(app, id, { times, doseAmount: 7, isActive: false }, choices);

    await app.openAt('02-12 07:00');

    expect(describeTimeline(app, id, 1)).toEqual([
      'Paused | Feb 8 | Resumed on Feb 10',
      '7 mg | since Feb 7 | Every day at 8:00 AM',
    ]);
  });

  it('lists the last day of its course', async () => {
    await editMedicine(app, id, { times, doseAmount: 7, endDate: '2027-02-20' });

    expect(describeTimeline(app, id)[0]).toBe('Last day | Feb 20');
  });
});

it('has no last day in the pause of a taper', async () => {
  const app = await TestApp.start();
  const steps = [40, 20].map(doseAmount => ({ doseAmount, dayCount: 2 }));
  const id = await addMedicine(app, { steps });

  await editMedicine(app, id, { steps, isActive: false });

  expect(describeTimeline(app, id)[0]).toBe('Paused | since Feb 1 | Until you resume');
});

describe('before the upgrade', () => {
  async function describeUpgradedTimeline(namePrefix) {
    const app = await TestApp.startWithServices(await createSchema1Device());
    const { id } = releasedView.medicines.find(({ name }) => name.startsWith(namePrefix));
    return describeTimeline(app, id, 100);
  }

  it('has only the amount of a version', async () => {
    const lines = await describeUpgradedTimeline('Insulin');

    expect(lines[1]).toBe('6–18 units | Feb 1 | Schedule not stored | Added to Doselight');
  });

  it('has one entry for an amount that stayed the same', async () => {
    const lines = await describeUpgradedTimeline('Levo');

    expect(lines.filter(line => line.includes('Schedule not stored'))).toHaveLength(1);
  });
});

it('lists a counted course once across its pause', async () => {
  const app = await TestApp.start();
  const course = { times: ['08:00'], courseLength: { unit: 'doses', count: 3 } };
  const choices = { ...startOn('02-02'), resumeDate: '2027-02-05', resumeOptionIndex: 0 };
  const id = await addMedicine(app, course);
  await editMedicine(app, id, { ...course, isActive: false }, choices);

  await app.openAt('02-05 07:00');

  expect(describeTimeline(app, id)).toEqual([
    'Last day | Feb 6',
    'Paused | Feb 2 | Resumed on Feb 5',
    '500 mg | since Feb 1 | Every day at 8:00 AM | Added to Doselight',
  ]);
});

it('names the weekday of a weekly medicine', async () => {
  const app = await TestApp.start();
  const days = { kind: 'weekly', intervalWeeks: 2 };

  const id = await addMedicine(app, { times: ['08:00'], days, startDate: '2027-02-04' });

  expect(describeTimeline(app, id)).toEqual([
    'Planned: 500 mg | from Feb 4 | Every 2 weeks (Thu) at 8:00 AM',
  ]);
});
