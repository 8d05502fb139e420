import { buildEditorValues, buildSavedMedicine } from '../../../../test/builders/buildEditorValues';
import {
  applyTimePreset,
  selectRepeatKind,
  setDoseTime,
  setIsSupplyTracked,
} from './editorChanges';
import { createSavedValues } from './editorValues';

const TODAY = '2027-02-01';

describe('dose times', () => {
  const values = buildEditorValues({
    doseTimes: [
      { localTime: '08:00', doseAmount: '18' },
      { localTime: '19:00', doseAmount: '12' },
    ],
  });

  it('are kept when their own preset is pressed', () => {
    expect(applyTimePreset(values, 'twice')).toEqual({});
  });

  it('get no amount from a preset', () => {
    expect(applyTimePreset(values, 'threeTimes').doseTimes).toEqual([
      { localTime: '08:00', doseAmount: '18' },
      { localTime: '14:00', doseAmount: '' },
      { localTime: '20:00', doseAmount: '' },
    ]);
  });

  it('keep their amounts when a move changes their order', () => {
    expect(setDoseTime(values, 0, '22:00').doseTimes).toEqual([
      { localTime: '19:00', doseAmount: '12' },
      { localTime: '22:00', doseAmount: '18' },
    ]);
  });
});

describe('the start date of a medicine taken since November', () => {
  const saved = buildSavedMedicine({ startDate: '2026-11-01' });
  const values = createSavedValues(saved, TODAY);

  function selectKind(currentValues, kind) {
    return { ...currentValues, ...selectRepeatKind(currentValues, kind, saved, TODAY) };
  }

  it.each([
    ['taper', '2027-02-01'],
    ['cycle', '2027-02-01'],
    ['weekdays', '2026-11-01'],
  ])('after choosing %s is %s', (kind, expectedDate) => {
    expect(selectKind(values, kind).startDate).toBe(expectedDate);
  });

  it('is restored when the saved kind is chosen again', () => {
    const taperValues = selectKind(values, 'taper');

    expect(selectKind(taperValues, 'daily').startDate).toBe('2026-11-01');
  });

  it('stays as the user picked it', () => {
    expect(selectKind({ ...values, startDate: '2027-01-29' }, 'taper').startDate).toBe(
      '2027-01-29',
    );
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
