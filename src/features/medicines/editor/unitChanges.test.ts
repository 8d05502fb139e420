import { buildEditorValues, buildSavedMedicine } from '../../../../test/builders/buildEditorValues';
import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { buildMedicineDraft } from '../../../../test/builders/buildMedicineDraft';
import { createSavedValues } from './editorSource';
import { parseEditorValues } from './parseEditorValues';
import {
  changeFormOrStrength,
  findAlternativeUnit,
  hasUnusualPillCount,
  pickUnit,
} from './unitChanges';

function applyChange(values, change) {
  return { ...values, ...changeFormOrStrength(values, change) };
}

function findUnitToOffer(values) {
  const { draft } = parseEditorValues(values, null, '2027-02-01', buildLocalization());
  return findAlternativeUnit(values, draft, buildLocalization());
}

describe('without a typed amount', () => {
  const values = buildEditorValues({ doseAmount: '' });

  it.each([
    [{ form: 'drops' }, 'drop'],
    [{ form: 'inhaler' }, 'puff'],
    [{ form: 'liquid' }, 'ml'],
    [{ form: 'injection' }, 'unit'],
    [{ form: 'patch' }, 'patch'],
    [{ form: 'capsule' }, 'mg'],
    [{ strength: '500 mg' }, 'tablet'],
    [{ form: 'capsule', strength: '20 mg' }, 'capsule'],
  ])('the change %j sets the unit to %s', (change, expectedUnit) => {
    expect(applyChange(values, change).doseUnit).toBe(expectedUnit);
  });

  it('a picked unit no longer follows the form', () => {
    const pickedValues = { ...values, ...pickUnit(values, 'mg') };

    expect(applyChange(pickedValues, { form: 'injection' }).doseUnit).toBe('mg');
  });
});

it.each([
  { doseAmount: '2' },
  { doseAmount: '', steps: [{ doseAmount: '40', duration: '3' }] },
  { doseAmount: '', weekdayAmounts: ['5'] },
  { doseAmount: '', doseTimes: [{ id: null, localTime: '08:00', doseAmount: '18' }] },
])('keeps the unit of the typed amount %j', overrides => {
  expect(applyChange(buildEditorValues(overrides), { strength: '5 mg' }).doseUnit).toBe('mg');
});

it.each([
  [{ doseAmount: '1' }, { form: 'drops' }, 'drop'],
  [{ doseAmount: '2' }, { strength: '500 mg' }, 'tablet'],
  [{ doseAmount: '50' }, { strength: '50 mcg' }, 'mcg'],
  [{ doseAmount: '500' }, { strength: '500 mg' }, null],
  [{ doseAmount: '2', doseUnit: 'tablet', strength: '5' }, { strength: '' }, null],
  [{ doseAmount: '1', isUnitPicked: true }, { form: 'drops' }, null],
])('for %j after the change %j offers the unit %s', (overrides, change, expectedUnit) => {
  expect(findUnitToOffer(applyChange(buildEditorValues(overrides), change))).toBe(expectedUnit);
});

it('offers no other unit when a medicine saved in mg gains a strength', () => {
  const values = createSavedValues(buildSavedMedicine({ doseAmount: 5 }), '2027-02-01');

  expect(findUnitToOffer(applyChange(values, { strength: '5 mg' }))).toBeNull();
});

it('offers tablets when a medicine saved in mg gains a strength with a retyped dose', () => {
  const values = createSavedValues(buildSavedMedicine({ doseAmount: 1000 }), '2027-02-01');

  const changedValues = { ...applyChange(values, { strength: '500 mg' }), doseAmount: '2' };

  expect(findUnitToOffer(changedValues)).toBe('tablet');
});

it('clears amountPerSupplyUnit when the unit changes', () => {
  const values = buildEditorValues({ amountPerSupplyUnit: 500 });

  expect(pickUnit(values, 'g').amountPerSupplyUnit).toBe('');
});

it.each([
  [20, 'tablet', '500 mg', false],
  [21, 'tablet', '500 mg', true],
  [21, 'drop', '', false],
  [10, 'tablet', '10 mg', true],
  [2, 'tablet', '2 mg', false],
])('for %d %s of "%s", hasUnusualPillCount is %s', (doseAmount, doseUnit, strength, expected) => {
  expect(hasUnusualPillCount(buildMedicineDraft({ doseAmount, doseUnit, strength }))).toBe(
    expected,
  );
});
