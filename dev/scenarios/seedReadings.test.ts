import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { listReadings } from '../../src/features/readings/readingRepository';
import { getRangeEndingOn } from '../../src/shared/time/localDate';
import { TestApp } from '../../test/support/TestApp';
import { FIVE_DAILY_READINGS } from './sampleReadings';
import { seedReadings } from './seedReadings';

/** Sorted by kind, since readings of one instant are listed in the order of their random ids. */
async function listYesterdayReadings(historyDayCount) {
  const { database, time } = await TestApp.start();
  seedReadings(database, FIVE_DAILY_READINGS, historyDayCount, time);
  const readings = listReadings(database, getRangeEndingOn('2027-01-31', 1));
  return sortBy(readings, 'kindId').map(reading => omit(reading, 'id', 'previousValue'));
}

it('seeds five readings a day', async () => {
  expect(await listYesterdayReadings(1)).toHaveLength(5);
});

it('seeds the same readings of a day for any length of history', async () => {
  expect(await listYesterdayReadings(30)).toEqual(await listYesterdayReadings(1));
});
