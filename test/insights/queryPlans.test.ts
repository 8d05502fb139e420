import { readTodayOverview } from '../../src/features/doses/today/todayOverview';
import { readReportData } from '../../src/features/export/report/reportData';
import { readDayDoses } from '../../src/features/insights/dayDoses';
import { listMedicineDays } from '../../src/features/insights/medicineDays';
import { readPeriodAdherence } from '../../src/features/insights/periodAdherence';
import { readPeriodReadings } from '../../src/features/insights/periodReadings';
import { listReadingPage } from '../../src/features/readings/readingPages';
import { getRangeEndingOn } from '../../src/shared/time/localDate';
import { buildReading } from '../builders/buildReading';
import { insertReadings } from '../support/readings';
import { TestApp } from '../support/TestApp';

const range = getRangeEndingOn('2027-02-01', 30);
const LARGE_TABLE_PATTERN = /^(SCAN|SEARCH) (readings?|dose_events|event|other)\b/;

it.each([
  ['a later page of all readings', database => listReadingPage(database, null, buildReading())],
  ['a later page of one kind', database => listReadingPage(database, 'bp', buildReading())],
  ['a day', (database, time) => readDayDoses(database, time, time.today)],
  ['Today', readTodayOverview],
  ['the days of a medicine', (database, time) => listMedicineDays(database, time, 'id', range)],
  ['adherence', (database, time) => readPeriodAdherence(database, time, range)],
  ['a trend', (database, time) => readPeriodReadings(database, time, { kindId: 'sugar' })],
  ['the report', (database, time) => readReportData(database, time, { range })],
])('reads %s through date ranges of an index', async (_, readData) => {
  const app = await TestApp.start();
  const { database, time } = app;
  insertReadings(app, {}, { kindId: 'sugar' }, { kindId: 'sleep' });
  const execute = jest.fn((sql, parameters) => database.execute(sql, parameters));

  readData({ execute }, time);

  const steps = execute.mock.calls
    .flatMap(([sql, parameters]) => database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters))
    .map(step => step.detail)
    .filter(detail => LARGE_TABLE_PATTERN.test(detail));
  expect(steps).not.toEqual([]);
  expect(steps.filter(detail => !/^SEARCH .*localDate/.test(detail))).toEqual([]);
});
