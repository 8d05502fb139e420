import { buildEditorValues, buildSavedMedicine } from '../../../../test/builders/buildEditorValues';
import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { buildMedicineDraft } from '../../../../test/builders/buildMedicineDraft';
import { createSavedValues } from './editorValues';
import { parseEditorValues } from './parseEditorValues';

const LOCALES = [
  { language: 'en', region: 'US' },
  { language: 'es', region: 'ES' },
  { language: 'de', region: 'DE' },
  { language: 'fr', region: 'FR' },
  { language: 'pt', region: 'BR' },
  { language: 'ru', region: 'RU' },
];
const SUPPLY = { remainingUnits: 30, unitsPerDose: 1, refillLeadDays: 7 };

function buildSteps(...amounts) {
  return amounts.map(doseAmount => ({ doseAmount, dayCount: 3 }));
}

function parseNewMedicine(overrides, locale) {
  return parseEditorValues(buildEditorValues(overrides), null, buildLocalization(locale));
}

function parseEdit(savedOverrides, changes) {
  const saved = buildSavedMedicine(savedOverrides);
  const values = { ...createSavedValues(saved, '2027-02-10'), ...changes };
  return parseEditorValues(values, saved, buildLocalization());
}

describe.each(LOCALES)('a dose typed in $language', locale => {
  const { t, formatter } = buildLocalization(locale);

  it.each([
    ['0,075', 0.075],
    ['.5', 0.5],
  ])('reads %s as %d', (doseAmount, expectedAmount) => {
    expect(parseNewMedicine({ doseAmount }, locale).draft.doseAmount).toBe(expectedAmount);
  });

  it.each([
    ['1.000', 1000, 1],
    ['1,000', 1000, 1],
    ['2.500', 2500, 2.5],
  ])('refuses %s with both readings', (doseAmount, asThousands, decimalValue) => {
    const asDecimal = formatter.formatNumber(decimalValue);

    expect(parseNewMedicine({ doseAmount }, locale).errors).toEqual({
      doseAmount: t('units:decimalError.ambiguous', { asThousands, asDecimal }),
    });
  });

  it.each(['5abc', '1e3'])('refuses %s as malformed', doseAmount => {
    expect(parseNewMedicine({ doseAmount }, locale).errors).toEqual({
      doseAmount: t('units:decimalError.malformed', { example: formatter.formatNumber(2.5) }),
    });
  });
});

it.each([
  ['3.125', { language: 'en', region: 'US' }],
  ['3,125', { language: 'fr', region: 'FR' }],
])('does not round the dose %s in %j', (doseAmount, locale) => {
  expect(parseNewMedicine({ doseAmount }, locale).draft.doseAmount).toBe(3.125);
});

it.each([
  ['name', 'Enter the medicine’s name', { name: ' ' }],
  ['name', 'Use at most 60 characters', { name: 'x'.repeat(61) }],
  ['notes', 'Use at most 200 characters', { notes: 'x'.repeat(201) }],
  ['doseAmount', 'Enter a number', { doseAmount: '' }],
  ['doseAmount', 'Enter more than 0', { doseAmount: '0' }],
  ['endDate', 'The end can’t be before the start', { endDate: '2027-01-31' }],
  ['weekdays', 'Choose at least one day', { repeatKind: 'weekdays' }],
  ['intervalDays', 'Enter at least 2', { repeatKind: 'interval', intervalDays: '1' }],
  ['intervalDays', 'Enter at most 30', { repeatKind: 'interval', intervalDays: '31' }],
  ['intervalDays', 'Enter a whole number', { repeatKind: 'interval', intervalDays: '2.5' }],
  ['dayOfMonth', 'Enter a whole number', { repeatKind: 'monthly', dayOfMonth: '1st' }],
  ['dayOfMonth', 'Enter at most 31', { repeatKind: 'monthly', dayOfMonth: '32' }],
  ['offDayCount', 'Enter at least 1', { repeatKind: 'cycle', offDayCount: '0' }],
  ['minGapHours', 'Enter at most 72 h', { repeatKind: 'asNeeded', minGapHours: '73' }],
  ['steps.1.doseAmount', 'Enter more than 0', { repeatKind: 'taper', steps: buildSteps('5', '0') }],
  ['remainingUnits', 'Enter a number', { isSupplyTracked: true, unitsPerDose: '1' }],
  [
    'doseTimes',
    'The same time is listed twice. Change or remove one',
    { doseTimes: ['08:00', '08:00'].map(localTime => ({ localTime, doseAmount: '' })) },
  ],
  [
    'doseTimes.0.doseAmount',
    'Enter more than 0',
    { hasTimeAmounts: true, doseTimes: [{ localTime: '08:00', doseAmount: '0' }] },
  ],
  [
    'weekdayAmounts.2',
    'Enter a number',
    { repeatKind: 'weekdayAmounts', weekdayAmounts: ['0', '5', '', '5', '5', '5', '5'] },
  ],
  [
    'weekdayAmounts',
    'Choose at least one day',
    { repeatKind: 'weekdayAmounts', weekdayAmounts: Array(7).fill('0') },
  ],
])('reports on %s: %s', (field, message, overrides) => {
  expect(parseNewMedicine(overrides).errors).toEqual({ [field]: message });
});

it('ignores the fields of a kind that is not chosen', () => {
  expect(parseNewMedicine({ repeatKind: 'daily', intervalDays: 'x' }).errors).toEqual({});
});

it('reads a weekday amount of 0 as a day without a dose', () => {
  const weekdayAmounts = ['5', '0', '2,5', '0', '0', '0', '0'];

  const { draft } = parseNewMedicine({ repeatKind: 'weekdayAmounts', weekdayAmounts });

  expect(draft.schedule.repeat.amounts).toEqual([
    { weekday: 1, doseAmount: 5 },
    { weekday: 3, doseAmount: 2.5 },
  ]);
});

it.each([
  [{ name: '' }, true],
  [{ doseAmount: '' }, false],
  [{ repeatKind: 'weekdays' }, false],
  [{ repeatKind: 'taper' }, false],
])('with %j, sets isRegimenValid to %s', (overrides, expected) => {
  expect(parseNewMedicine(overrides).isRegimenValid).toBe(expected);
});

it.each([
  { doseAmount: 0.0000005 },
  { startDate: '2026-01-01', endDate: '2026-02-01', isActive: false, notes: 'With food' },
  { repeat: { kind: 'weekdays', weekdays: [1, 7] } },
  { repeat: { kind: 'interval', intervalDays: 3 } },
  { repeat: { kind: 'monthly', dayOfMonth: 31 } },
  { repeat: { kind: 'cycle', onDayCount: 24, offDayCount: 4 } },
  { repeat: { kind: 'asNeeded', minGapMinutes: 100, maxDosesPer24Hours: null } },
  { repeat: { kind: 'taper', steps: buildSteps(40, 20) }, doseAmount: 20 },
  { repeat: { kind: 'weekdayAmounts', amounts: [{ weekday: 7, doseAmount: 500 }] } },
  { doseTimes: [{ localTime: '07:00', doseAmount: 500 }] },
  { supply: { remainingUnits: 9.5, unitsPerDose: 1 / 3, refillLeadDays: 14 } },
])('returns the unedited medicine %j unchanged', overrides => {
  const { draft, errors } = parseEdit(overrides, {});

  expect({ draft, errors }).toEqual({
    draft: buildMedicineDraft({ ...overrides, id: 'medicine-1' }),
    errors: {},
  });
});

describe('the reference amount of varying doses', () => {
  const taper = { repeatKind: 'taper', steps: buildSteps('40', '20') };

  it('is the largest dose of a new medicine', () => {
    expect(parseNewMedicine(taper).draft.doseAmount).toBe(40);
  });

  it('replaces a saved dose that is no longer taken', () => {
    expect(parseEdit({ doseAmount: 5 }, taper).draft.doseAmount).toBe(40);
  });

  it('stays the saved dose while a supply is counted against it', () => {
    expect(parseEdit({ doseAmount: 5, supply: SUPPLY }, taper).draft.doseAmount).toBe(5);
  });

  it('is not offered as the dose after a return to a single amount', () => {
    const saved = { doseAmount: 5, repeat: { kind: 'taper', steps: buildSteps(40, 20) } };

    expect(parseEdit(saved, { repeatKind: 'daily' }).errors).toEqual({
      doseAmount: 'Enter a number',
    });
  });
});

it('gives an as-needed medicine a time when it becomes daily', () => {
  const repeat = { kind: 'asNeeded', minGapMinutes: null, maxDosesPer24Hours: null };

  const { draft } = parseEdit({ repeat }, { repeatKind: 'daily' });

  expect(draft.schedule.doseTimes).toEqual([{ localTime: '08:00', doseAmount: null }]);
});
