import { buildSavedMedicine } from '../../../../test/builders/buildEditorValues';
import { buildLocalization } from '../../../../test/builders/buildLocalization';
import { getDefaultAmountText, parseLogDoseValues } from './logDoseForm';

const NOW_MS = Date.parse('2027-02-01T12:00:00Z');
const VALID_VALUES = { medicine: buildSavedMedicine(), amountText: '500', takenAt: NOW_MS };
const localization = buildLocalization();

it.each(['2.5', '2,5', ' 2.5 '])('reads the amount "%s" as 2.5', amountText => {
  const { dose } = parseLogDoseValues({ ...VALID_VALUES, amountText }, NOW_MS, localization);

  expect(dose.doseAmount).toBe(2.5);
});

it.each([
  [{ medicine: null }, { medicine: 'Choose a medicine' }],
  [{ amountText: '' }, { amountText: 'Enter a number' }],
  [{ amountText: '0' }, { amountText: 'Enter more than 0' }],
  [{ amountText: '1,000' }, { amountText: 'This could be read in two ways. Type 1000 or 1' }],
  [{ takenAt: NOW_MS + 1 }, { takenAt: 'That time is still to come. Choose an earlier one.' }],
])('refuses %j', (changes, expectedErrors) => {
  const result = parseLogDoseValues({ ...VALID_VALUES, ...changes }, NOW_MS, localization);

  expect(result).toEqual({ dose: null, errors: expectedErrors });
});

it('proposes the amount of a medicine whose dose is constant', () => {
  expect(getDefaultAmountText(buildSavedMedicine(), '2027-02-01', localization)).toBe('500');
});

it('proposes no amount for a taper', () => {
  const steps = [40, 20].map(doseAmount => ({ doseAmount, dayCount: 3 }));
  const medicine = buildSavedMedicine({ steps });

  expect(getDefaultAmountText(medicine, '2027-02-01', localization)).toBe('');
});
