import { buildEditorValues, buildSavedMedicine } from '../../../../test/builders/buildEditorValues';
import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { createUnchangedDraft } from '../medicine';
import { createSavedValues } from './editorSource';
import { parseEditorValues } from './parseEditorValues';

const LOCALES = [
  { language: 'en', region: 'US' },
  { language: 'es', region: 'ES' },
  { language: 'de', region: 'DE' },
  { language: 'fr', region: 'FR' },
  { language: 'pt', region: 'BR' },
  { language: 'ru', region: 'RU' },
];

function buildSteps(...amounts) {
  return amounts.map(doseAmount => ({ doseAmount, dayCount: 3 }));
}

function parseNewMedicine(overrides, locale) {
  return parseEditorValues(
    buildEditorValues(overrides),
    null,
    '2027-02-01',
    buildLocalization(locale),
  );
}

function parseEdit(savedOverrides, changes) {
  const saved = buildSavedMedicine(savedOverrides);
  const values = { ...createSavedValues(saved, '2027-02-10'), ...changes };
  return parseEditorValues(values, saved, '2027-02-10', buildLocalization());
}

describe.each(LOCALES)('a dose typed in $language', locale => {
  const { t, formatter } = buildLocalization(locale);

  it.each([
    ['0,075', 0.075],
    ['.5', 0.5],
  ])('reads %s as %d', (doseAmount, expectedAmount) => {
    expect(parseNewMedicine({ doseAmount }, locale).draft.schedule.amounts.doseAmount).toBe(
      expectedAmount,
    );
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
  expect(parseNewMedicine({ doseAmount }, locale).draft.schedule.amounts.doseAmount).toBe(3.125);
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
  [
    'intervalDays',
    'For more than 30 days, choose Weekly or Monthly under More',
    { repeatKind: 'interval', intervalDays: '31' },
  ],
  ['intervalDays', 'Enter a whole number', { repeatKind: 'interval', intervalDays: '2.5' }],
  ['dayOfMonth', 'Enter a whole number', { repeatKind: 'monthly', dayOfMonth: '1st' }],
  ['dayOfMonth', 'Enter at most 31', { repeatKind: 'monthly', dayOfMonth: '32' }],
  ['offDayCount', 'Enter at least 1', { repeatKind: 'cycle', offDayCount: '0' }],
  ['minGapHours', 'Enter at most 72 h', { repeatKind: 'asNeeded', minGapHours: '73' }],
  [
    'steps.1.doseAmount',
    'Enter more than 0',
    { amountKind: 'steps', steps: ['5', '0'].map(doseAmount => ({ doseAmount, duration: 3 })) },
  ],
  [
    'remainingUnits',
    'Enter a number',
    { isSupplyTracked: true, doseUnit: 'puff', isUnitPicked: true },
  ],
  ['amountPerSupplyUnit', 'Enter a number', { isSupplyTracked: true, remainingUnits: '30' }],
  ['courseCount', 'Enter at least 1', { courseUnit: 'doses', courseCount: '0' }],
  ['strength', 'Use at most 30 characters', { strength: '1'.repeat(31) }],
  ['name', 'Enter the medicine’s name', { name: '\u200B' }],
  [
    'doseTimes',
    'The same time is listed twice. Change or remove one',
    { doseTimes: ['08:00', '08:00'].map(localTime => ({ id: null, localTime, doseAmount: '' })) },
  ],
  [
    'doseTimes.0.doseAmount',
    'Enter more than 0',
    { amountKind: 'byTime', doseTimes: [{ id: null, localTime: '08:00', doseAmount: '0' }] },
  ],
  [
    'weekdayAmounts.2',
    'Enter a number',
    { amountKind: 'byWeekday', weekdayAmounts: ['0', '5', '', '5', '5', '5', '5'] },
  ],
  [
    'weekdayAmounts',
    'Choose at least one day',
    { amountKind: 'byWeekday', weekdayAmounts: Array(7).fill('0') },
  ],
])('reports on %s: %s', (field, message, overrides) => {
  expect(parseNewMedicine(overrides).errors).toEqual({ [field]: message });
});

it('ignores the fields of a kind that is not chosen', () => {
  expect(parseNewMedicine({ repeatKind: 'daily', intervalDays: 'x' }).errors).toEqual({});
});

it('reads a weekday amount of 0 as a day without a dose', () => {
  const weekdayAmounts = ['5', '0', '2,5', '0', '0', '0', '0'];

  const { draft } = parseNewMedicine({ amountKind: 'byWeekday', weekdayAmounts });

  expect(draft.schedule.amounts.weekdayAmounts).toEqual([
    { weekday: 1, doseAmount: 5 },
    { weekday: 3, doseAmount: 2.5 },
  ]);
});

it.each([
  [{ name: '' }, true],
  [{ doseAmount: '' }, false],
  [{ repeatKind: 'weekdays' }, false],
  [{ amountKind: 'steps' }, false],
])('with %j, sets isRegimenValid to %s', (overrides, expected) => {
  expect(parseNewMedicine(overrides).isRegimenValid).toBe(expected);
});

it.each([
  { doseAmount: 0.0000005 },
  { startDate: '2026-01-01', endDate: '2026-02-01', isActive: false, notes: 'With food' },
  { days: { kind: 'weekdays', weekdays: [1, 7] } },
  { days: { kind: 'interval', intervalDays: 3 } },
  { days: { kind: 'monthly', intervalMonths: 1, dayOfMonth: 31 } },
  { days: { kind: 'cycle', onDayCount: 24, offDayCount: 4 } },
  { days: { kind: 'asNeeded', minGapMinutes: 100, maxDosesPer24Hours: null } },
  { steps: buildSteps(40, 20) },
  { days: { kind: 'weekly', intervalWeeks: 12 } },
  { days: { kind: 'monthly', intervalMonths: 6, dayOfMonth: 1 } },
  {
    steps: [
      { doseAmount: 0.25, dayCount: 28 },
      { doseAmount: 0.5, dayCount: null },
    ],
  },
  { courseLength: { unit: 'doses', count: 21 } },
  { strength: '150 mg', doseAmount: 1 / 3, doseUnit: 'tablet', purpose: 'sleep' },
  { doseUnit: 'unit', amountPerSupplyUnit: 300, supply: { remainingUnits: -1, refillLeadDays: 7 } },
  { weekdayAmounts: [{ weekday: 7, doseAmount: 500 }] },
  { timeAmounts: { '07:00': 500 } },
  { amountPerSupplyUnit: 1000, supply: { remainingUnits: 9.5, refillLeadDays: 14 } },
])('returns the unedited medicine %j unchanged', overrides => {
  const saved = buildSavedMedicine(overrides);
  const values = createSavedValues(saved, '2027-02-10');

  const { draft, errors } = parseEditorValues(values, saved, '2027-02-10', buildLocalization());

  expect({ draft, errors }).toEqual({
    draft: createUnchangedDraft(saved, saved.version, saved.supply, '2027-02-10'),
    errors: {},
  });
});

it('asks for the dose after a return from steps to a single amount', () => {
  expect(parseEdit({ steps: buildSteps(40, 20) }, { amountKind: 'fixed' }).errors).toEqual({
    doseAmount: 'Enter a number',
  });
});

it('gives an as-needed medicine a time when it becomes daily', () => {
  const days = { kind: 'asNeeded', minGapMinutes: null, maxDosesPer24Hours: null };

  const { draft } = parseEdit({ days }, { repeatKind: 'daily' });

  expect(draft.schedule.doseTimes).toEqual([{ id: null, localTime: '08:00', doseAmount: null }]);
});

it('ignores a space after the strength', () => {
  expect(parseNewMedicine({ strength: '500 mg ' }).draft.strength).toBe('500 mg');
});

it.each([
  ['unit', { isCountedInPackages: true, amountPerSupplyUnit: '300' }, true],
  ['tablet', { form: 'liquid', doseUnit: 'ml' }, true],
  ['mg', { doseUnit: 'tablet' }, false],
  ['pill', { form: 'capsule', doseUnit: 'capsule' }, false],
])(
  'for a supply with doses in %s, the change %j needs a count: %p',
  (doseUnit, changes, expected) => {
    const supply = { remainingUnits: 900, refillLeadDays: 7 };

    const { errors } = parseEdit({ doseUnit, supply }, changes);

    expect('remainingUnits' in errors).toBe(expected);
  },
);
