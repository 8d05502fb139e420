import { buildEditorValues, buildSavedMedicine } from '../../../../test/builders/buildEditorValues';
import {
  applyTimePreset,
  getStartDate,
  selectRepeatKind,
  setDoseTime,
  setIsSupplyTracked,
} from './editorChanges';
import { createSavedValues } from './editorValues';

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

describe('the start date of a medicine taken since November', () => {
  const saved = buildSavedMedicine({ startDate: '2026-11-01' });
  const values = createSavedValues(saved, TODAY);

  function selectKind(currentValues, kind) {
    return { ...currentValues, ...selectRepeatKind(currentValues, kind) };
  }

  it.each([
    ['taper', '2027-02-01'],
    ['cycle', '2027-02-01'],
    ['weekdays', '2026-11-01'],
  ])('after choosing %s is %s', (kind, expectedDate) => {
    expect(getStartDate(selectKind(values, kind), saved, TODAY)).toBe(expectedDate);
  });

  it('is restored when the saved kind is chosen again', () => {
    const taperValues = selectKind(values, 'taper');

    expect(getStartDate(selectKind(taperValues, 'daily'), saved, TODAY)).toBe('2026-11-01');
  });

  it('stays as the user picked it', () => {
    expect(
      getStartDate(selectKind({ ...values, startDate: '2027-01-29' }, 'taper'), saved, TODAY),
    ).toBe('2027-01-29');
  });
});

it.each([
  [{ doseAmount: '500', doseUnit: 'mg' }, 1],
  [{ doseAmount: '2', doseUnit: 'puff' }, '2'],
  [{ repeatKind: 'taper' }, ''],
  [{ unitsPerDose: '0.5' }, '0.5'],
])('starts tracking %j with unitsPerDose %j', (overrides, expectedUnits) => {
  expect(setIsSupplyTracked(buildEditorValues(overrides), true).unitsPerDose).toBe(expectedUnits);
});
