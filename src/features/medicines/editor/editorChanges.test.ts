import { buildEditorValues, buildSavedMedicine } from '../../../../test/builders/buildEditorValues';
import {
  applyHourInterval,
  applyTimePreset,
  findHourInterval,
  getDefaultFirstDoseTime,
  selectAmountKind,
  selectRepeatKind,
  selectStepUnit,
  setDoseTime,
  toggleNoteSentence,
} from './editorChanges';
import { createSavedValues } from './editorSource';
import { getStartDate } from './editorValues';

const TODAY = '2027-02-01';

describe('dose times', () => {
  const values = buildEditorValues({
    doseTimes: [
      { id: null, localTime: '08:00', doseAmount: '18' },
      { id: null, localTime: '19:00', doseAmount: '12' },
    ],
  });

  it('are kept when their own preset is pressed', () => {
    expect(applyTimePreset(values, 'twice')).toEqual({});
  });

  it('get no amount from a preset', () => {
    expect(applyTimePreset(values, 'threeTimes').doseTimes).toEqual([
      { id: null, localTime: '08:00', doseAmount: '18' },
      { id: null, localTime: '14:00', doseAmount: '' },
      { id: null, localTime: '20:00', doseAmount: '' },
    ]);
  });

  it('keep their ids when they move', () => {
    const savedValues = createSavedValues(buildSavedMedicine(), TODAY);

    const { doseTimes } = setDoseTime(savedValues, 0, '10:30');

    expect(doseTimes[0].id).toBe(savedValues.doseTimes[0].id);
  });

  it('keep their amounts when a move changes their order', () => {
    expect(setDoseTime(values, 0, '22:00').doseTimes).toEqual([
      { id: null, localTime: '19:00', doseAmount: '12' },
      { id: null, localTime: '22:00', doseAmount: '18' },
    ]);
  });
});

describe('every few hours', () => {
  it.each([
    [8, '14:00', ['06:00', '14:00', '22:00']],
    [6, '23:30', ['05:30', '11:30', '17:30', '23:30']],
    [12, '12:00', ['00:00', '12:00']],
  ])('stores every %d hours from %s as %j', (hours, firstDoseTime, expectedTimes) => {
    const { doseTimes } = applyHourInterval(buildEditorValues(), hours, firstDoseTime);

    expect(doseTimes.map(doseTime => doseTime.localTime)).toEqual(expectedTimes);
  });

  it.each([
    ['14:00', '14:00'],
    ['14:01', '14:05'],
    ['23:58', '23:55'],
  ])('at %s proposes a first dose at %s', (currentTime, expectedTime) => {
    expect(getDefaultFirstDoseTime(currentTime)).toBe(expectedTime);
  });

  it('keeps the first dose when its time moves earlier', () => {
    const values = buildEditorValues(applyHourInterval(buildEditorValues(), 8, '14:00'));

    expect(setDoseTime(values, 1, '13:00').firstDoseTime).toBe('13:00');
  });
});

describe('the start date of a medicine taken since November', () => {
  const saved = buildSavedMedicine({ startDate: '2026-11-01' });
  const values = createSavedValues(saved, TODAY);

  it.each([
    [{ amountKind: 'steps' }, '2027-02-01'],
    [{ repeatKind: 'cycle' }, '2027-02-01'],
    [{ repeatKind: 'weekdays' }, '2026-11-01'],
    [{ amountKind: 'steps', startDate: '2027-01-29' }, '2027-01-29'],
  ])('after the change %j is %s', (changes, expectedDate) => {
    expect(getStartDate({ ...values, ...changes }, saved, TODAY)).toBe(expectedDate);
  });
});

it('keeps the repeat when steps are chosen', () => {
  const values = buildEditorValues({ repeatKind: 'weekly' });

  expect({ ...values, ...selectAmountKind(values, 'steps') }.repeatKind).toBe('weekly');
});

it('keeps the steps when a repeat is chosen', () => {
  const values = buildEditorValues({ amountKind: 'steps' });

  expect({ ...values, ...selectRepeatKind(values, 'interval') }.amountKind).toBe('steps');
});

it('gives no amount to the weekdays that had no dose', () => {
  const values = buildEditorValues({ repeatKind: 'weekdays', weekdays: [1, 4] });

  expect(selectAmountKind(values, 'byWeekday').weekdayAmounts).toEqual([
    '500',
    0,
    0,
    '500',
    0,
    0,
    0,
  ]);
});

it.each([
  ['', 'With food'],
  ['Swallow whole.', 'Swallow whole. With food'],
  ['With food. At bedtime', 'At bedtime'],
  ['Empty stomach', 'With food'],
])('toggles "With food" in the notes "%s"', (notes, expectedNotes) => {
  expect(toggleNoteSentence(notes, 'With food', 'Empty stomach')).toBe(expectedNotes);
});

it.each([
  [['02:00', '14:00'], 12],
  [['00:30', '06:30', '12:30', '18:30'], 6],
  [['08:00', '14:00', '20:00'], null],
])('finds that the times %j are %p hours apart', (times, expectedHours) => {
  const values = createSavedValues(buildSavedMedicine({ times }), TODAY);

  expect(findHourInterval(values)).toBe(expectedHours);
});

it.each([
  [[1, 2], 'weeks', 'days', [7, 14]],
  [[7, 14], 'days', 'weeks', [1, 2]],
  [[5, 7], 'days', 'weeks', ['5', '7']],
  [['4', ''], 'days', 'weeks', ['4', '']],
])(
  'turns the durations %j in %s into %s as %j',
  (durations, stepUnit, newUnit, expectedDurations) => {
    const steps = durations.map(duration => ({ doseAmount: 10, duration }));

    const changes = selectStepUnit(buildEditorValues({ steps, stepUnit }), newUnit);

    expect(changes.steps.map(step => step.duration)).toEqual(expectedDurations);
  },
);
