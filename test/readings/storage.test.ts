import range from 'lodash/range';

import { undoDeleteReading } from '../../src/commands/readings/deleteReading';
import { saveReading } from '../../src/commands/readings/saveReading';
import { getDoseState, isClockBehind } from '../../src/features/doses/scheduling/doseState';
import { describeFlags, listReadingDetails } from '../../src/features/readings/describeReading';
import { listReadingPage } from '../../src/features/readings/readingPages';
import { getLastReadingKindId } from '../../src/features/readings/readingRepository';
import { buildLocalization } from '../builders/buildLocalization';
import { buildReading, buildReadingKind } from '../builders/buildReading';
import { insertReadings, listAllReadings } from '../support/readings';
import { startAppWithProfile, TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

function describeRows(kindId, describeRow) {
  const { readings } = listReadingPage(app.database, kindId, null);
  return readings.map(reading =>
    describeRow(buildReadingKind(kindId), reading, buildLocalization()),
  );
}

describe('saveReading', () => {
  it('remembers the kind of a new reading', async () => {
    await saveReading(app.context, buildReading({ id: null, kindId: 'weight' }));

    expect(getLastReadingKindId(app.database)).toBe('weight');
  });

  it('refuses a reading in the future', async () => {
    const draft = buildReading({ id: null, localTime: '07:01' });

    await expect(saveReading(app.context, draft)).rejects.toMatchObject({ reason: 'futureTime' });
  });

  it('updates a reading after the clock was set back', async () => {
    insertReadings(app, { id: 'a' });
    app.setClock('01-20 08:00');

    await saveReading(app.context, buildReading({ id: 'a', note: 'Tired' }));

    expect(listAllReadings(app)).toMatchObject([{ id: 'a', note: 'Tired' }]);
  });

  it('makes a clock that is set back afterwards detectable', async () => {
    await saveReading(app.context, buildReading({ id: null }));

    app.setClock('01-20 08:00');

    expect(isClockBehind(getDoseState(app.database), app.time.nowMs)).toBe(true);
  });

  it('names an invalid field without its value', async () => {
    await expect(saveReading(app.context, buildReading({ value1: 261 }))).rejects.toThrow(
      new RangeError('reading.value1 is invalid (number.max)'),
    );
  });
});

describe('with sleep from 23:00 to 03:00', () => {
  const SLEEP = { id: 'a', kindId: 'sleep', localTime: '03:00', value1: 240 };

  beforeEach(() => {
    insertReadings(app, SLEEP);
    app.setClock('02-01 09:00');
  });

  it.each([
    ['the same times', { localTime: '03:00', value1: 240 }],
    ['times within it', { localTime: '01:00', value1: 30 }],
    ['an end on the day before', { localDate: '2027-01-31', localTime: '23:30', value1: 60 }],
  ])('refuses another with %s', async (_, times) => {
    const draft = buildReading({ id: null, kindId: 'sleep', ...times });

    await expect(saveReading(app.context, draft)).rejects.toMatchObject({ reason: 'sleepOverlap' });
  });

  it('accepts another that starts at its end', async () => {
    await saveReading(app.context, buildReading({ ...SLEEP, id: null, localTime: '07:00' }));

    expect(listAllReadings(app)).toHaveLength(2);
  });

  it('accepts a change of its own times', async () => {
    await saveReading(app.context, buildReading({ ...SLEEP, localTime: '03:30' }));

    expect(listAllReadings(app)).toMatchObject([{ localTime: '03:30' }]);
  });

  it('accepts a note on a duplicate that is already stored', async () => {
    insertReadings(app, { ...SLEEP, id: 'b' });

    await saveReading(app.context, buildReading({ ...SLEEP, id: 'b', note: 'Restless' }));

    expect(listAllReadings(app).map(({ note }) => note)).toContain('Restless');
  });

  describe('followed by sleep from 03:30 to 07:30', () => {
    beforeEach(() => insertReadings(app, { ...SLEEP, id: 'b', localTime: '07:30' }));

    it('flags both as normal', () => {
      expect(describeRows('sleep', describeFlags)).toMatchObject([
        [{ flag: 'normal' }],
        [{ flag: 'normal' }],
      ]);
    });

    it("gives the day's total in both rows", () => {
      expect(describeRows('sleep', listReadingDetails)).toEqual([
        ['8 h in total'],
        ['8 h in total'],
      ]);
    });
  });
});

it('gives each weight its change from the one before', () => {
  insertReadings(
    app,
    { kindId: 'weight', localDate: '2027-01-20', value1: 78.6 },
    { kindId: 'weight', localTime: '05:00', value1: 78.3 },
    { kindId: 'weight', localTime: '06:00', value1: 79.3 },
  );

  expect(describeRows('weight', listReadingDetails)).toEqual([['+1.0'], ['−0.3'], []]);
});

describe('undoDeleteReading', () => {
  it('does not duplicate a reading that exists again', async () => {
    insertReadings(app, { id: 'a' });

    await undoDeleteReading(app.context, buildReading({ id: 'a' }));

    expect(listAllReadings(app)).toHaveLength(1);
  });

  it('writes nothing into an erased database', async () => {
    const erasedApp = await TestApp.start();

    await undoDeleteReading(erasedApp.context, buildReading());

    expect(listAllReadings(erasedApp)).toEqual([]);
  });
});

describe('listReadingPage', () => {
  it.each([
    [null, ['06:00', '05:00', '23:00']],
    ['bp', ['05:00', '23:00']],
  ])('lists kind %s newest first', (kindId, expectedTimes) => {
    insertReadings(
      app,
      { localTime: '05:00' },
      { localDate: '2027-01-31', localTime: '23:00' },
      { kindId: 'weight', localTime: '06:00' },
    );

    const { readings } = listReadingPage(app.database, kindId, null);

    expect(readings.map(reading => reading.localTime)).toEqual(expectedTimes);
  });

  it('lists each reading once when a page ends between equal times', () => {
    const ids = range(100, 160).map(String);
    insertReadings(app, ...ids.map(id => ({ id })));

    const firstPage = listReadingPage(app.database, null, null);
    const secondPage = listReadingPage(app.database, null, firstPage.nextCursor);

    expect([...firstPage.readings, ...secondPage.readings].map(({ id }) => id).sort()).toEqual(ids);
  });
});
