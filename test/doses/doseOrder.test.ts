import { listHistoryPage } from '../../src/features/doses/history/doseHistory';
import { readTodayOverview } from '../../src/features/doses/today/todayOverview';
import { readDayDoses } from '../../src/features/insights/dayDoses';
import { addMedicine } from '../support/doses';
import { TestApp } from '../support/TestApp';

const NO_FILTER = { medicineId: null, status: null };

it.each([
  ['Today', ({ database, time }) => readTodayOverview(database, time).groups[0].doses],
  ['the next dose', ({ database, time }) => readTodayOverview(database, time).nextDose.doses],
  ['the calendar', ({ database, time }) => readDayDoses(database, time, time.today).doses],
  ['History', ({ database, time }) => listHistoryPage(database, NO_FILTER, null, time).doses],
])('sorts the doses of one time alphabetically in %s', async (_listName, listDoses) => {
  const app = await TestApp.start();
  for (const name of ['Zinc', 'Ácido fólico', 'Цинк', 'biotin', 'аспирин']) {
    await addMedicine(app, { name, times: ['08:00'] });
  }
  app.setClock('02-01 12:00');

  const names = listDoses(app).map(dose => dose.medicineName);

  expect(names).toEqual(['Ácido fólico', 'biotin', 'Zinc', 'аспирин', 'Цинк']);
});
