import range from 'lodash/range';

import { setKindEnabled } from '../../src/commands/readings/changeReadingKinds';
import { describeTile, listReadingTiles } from '../../src/features/readings/readingTiles';
import { buildLocalization } from '../builders/buildLocalization';
import { insertReadings } from '../support/readings';
import { TestApp } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

function listTiles() {
  return listReadingTiles(app.database, app.time.today);
}

function listTileKindIds() {
  return listTiles().map(tile => tile.kind.id);
}

function getCaption() {
  const [tile] = listTiles();
  return describeTile(tile, '2027-02-01', buildLocalization()).caption;
}

it('has a tile only for the kinds with a reading', () => {
  insertReadings(app, { kindId: 'weight' }, { kindId: 'bp' });

  expect(listTileKindIds()).toEqual(['bp', 'weight']);
});

it('has no tile for a disabled kind', async () => {
  insertReadings(app, { kindId: 'weight' });

  await setKindEnabled(app.context, 'weight', false);

  expect(listTileKindIds()).toEqual([]);
});

it('draws the latest 10 values, oldest first', () => {
  insertReadings(
    app,
    ...range(10, 22).map(day => ({ localDate: `2027-01-${day}`, value1: 100 + day })),
  );

  expect(listTiles()[0].trendValues).toEqual(range(112, 122));
});

it('includes a reading that is dated tomorrow after a flight west', () => {
  insertReadings(
    app,
    {},
    { localDate: '2027-02-02', localTime: '00:45', timeZone: 'Pacific/Auckland', value1: 131 },
  );

  expect(listTiles()[0].trendValues).toEqual([120, 131]);
});

it('ignores a reading that was saved while the clock was a year ahead', () => {
  insertReadings(app, { value1: 120 }, { localDate: '2028-02-01', value1: 150 });

  expect(listTiles()).toMatchObject([{ latest: { value1: 120 }, trendValues: [120] }]);
});

it("shows the day's total of sleep", () => {
  insertReadings(
    app,
    { kindId: 'sleep', localTime: '03:00', value1: 240 },
    { kindId: 'sleep', localTime: '06:30', value1: 180 },
  );

  expect(listTiles()).toMatchObject([{ latest: { value1: 420 }, trendValues: [420] }]);
});

it.each([
  [{ kindId: 'bp' }, 'Today, 6:30 AM'],
  [{ kindId: 'bp', localDate: '2026-12-24' }, 'Dec 24, 2026'],
  [{ kindId: 'sleep' }, 'Last night'],
  [{ kindId: 'sleep', localTime: '15:00', value1: 40 }, 'Today'],
])('captions %j as "%s"', (reading, expectedCaption) => {
  insertReadings(app, reading);

  expect(getCaption()).toBe(expectedCaption);
});

it.each([
  [{ '01-24': 81, '01-25': 78.9, '01-31': 78 }, 'Today · −0.6 in 7 days'],
  [{ '01-01': 75, '01-02': 77 }, 'Today · +1.3 in 30 days'],
  [{ '01-31': 78.34 }, 'Today · ±0.0 in 1 day'],
])('compares 78.3 kg with the earlier weights %j as "%s"', (weightsByDate, expectedCaption) => {
  const weights = Object.entries({ ...weightsByDate, '02-01': 78.3 });
  insertReadings(
    app,
    ...weights.map(([date, value1]) => ({ kindId: 'weight', localDate: `2027-${date}`, value1 })),
  );

  expect(getCaption()).toBe(expectedCaption);
});
