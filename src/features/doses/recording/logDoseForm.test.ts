import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { addMedicine, formatDueTime, takeDose } from '../../../../test/support/doses';
import { TestApp } from '../../../../test/support/TestApp';
import {
  DEFAULT_LOG_DOSE_VALUES,
  parseLogDoseEntry,
  readLogDoseSource,
  resolveLogDoseEntry,
} from './logDoseForm';

const localization = buildLocalization();

let app;
let medicineId;

function resolveEntry(changes = {}) {
  const values = { ...DEFAULT_LOG_DOSE_VALUES, medicineId, ...changes };
  return resolveLogDoseEntry(
    readLogDoseSource(app.database, app.time),
    values,
    app.time,
    localization,
  );
}

function parseValues(changes) {
  return parseLogDoseEntry(resolveEntry(changes), app.time, localization);
}

beforeEach(async () => {
  app = await TestApp.start();
  medicineId = await addMedicine(app);
});

it.each(['2.5', '2,5', ' 2.5 '])('reads the amount "%s" as 2.5', amountText => {
  expect(parseValues({ amountText }).dose.doseAmount).toBe(2.5);
});

it.each([
  [{ medicineId: null }, { medicineId: 'Choose a medicine' }],
  [{ amountText: '' }, { amountText: 'Enter a number' }],
  [{ amountText: '0' }, { amountText: 'Enter more than 0' }],
  [{ amountText: '1,000' }, { amountText: 'This could be read in two ways. Type 1000 or 1' }],
  [{ localTime: '07:01' }, { localTime: 'That time is still to come. Choose an earlier one.' }],
])('refuses %j', (changes, expectedErrors) => {
  expect(parseValues(changes)).toEqual({ dose: null, errors: expectedErrors });
});

it('proposes the amount of a medicine whose dose is constant', () => {
  expect(resolveEntry({ doseChoice: 'extra' }).amountText).toBe('500');
});

it.each([
  ['the amount of the offered dose', null, '40'],
  ['no amount for an extra dose', 'extra', ''],
])('proposes %s of a taper', async (_, doseChoice, expectedText) => {
  const steps = [40, 20].map(doseAmount => ({ doseAmount, dayCount: 3 }));
  medicineId = await addMedicine(app, { name: 'Prednisone', steps });

  expect(resolveEntry({ doseChoice }).amountText).toBe(expectedText);
});

describe('at 07:10, after a day without any record', () => {
  beforeEach(() => app.openAt('02-02 07:10'));

  it('offers the missed dose before the one that is still to come', () => {
    expect(resolveEntry().nearbyEvents.map(formatDueTime)).toEqual(['02-01 20:00', '02-02 08:00']);
  });

  it('offers the nearer of two missed doses first', () => {
    const { event } = resolveEntry({ localDate: '2027-02-01', localTime: '19:50' });

    expect(formatDueTime(event)).toBe('02-01 20:00');
  });

  it('offers no dose from before the last one taken', async () => {
    await takeDose(app, '02-02 08:00');
    app.setClock('02-02 09:00');

    expect(resolveEntry().nearbyEvents).toEqual([]);
  });
});

it('offers a dose that is almost due before one missed a day ago', async () => {
  medicineId = await addMedicine(app, { name: 'Prednisone', times: ['13:00'] });
  await app.openAt('02-02 12:42');

  expect(resolveEntry().nearbyEvents.map(formatDueTime)).toEqual(['02-02 13:00', '02-01 13:00']);
});
