import range from 'lodash/range';

import { undoDeleteReading } from '../../src/commands/readings/deleteReading';
import { saveReading } from '../../src/commands/readings/saveReading';
import { listReadingPage } from '../../src/features/readings/readingPages';
import { getLastReadingKindId } from '../../src/features/readings/readingRepository';
import { buildReading } from '../builders/buildReading';
import { insertReadings, listAllReadings } from '../support/readings';
import { startAppWithProfile } from '../support/renderApp';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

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

  it('names an invalid field without its value', async () => {
    await expect(saveReading(app.context, buildReading({ value1: 261 }))).rejects.toThrow(
      new RangeError('reading.value1 is invalid (number.max)'),
    );
  });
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
