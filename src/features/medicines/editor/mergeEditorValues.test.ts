import { mergeEditorValues } from './mergeEditorValues';

const initialValues = { name: 'Metformin', notes: '', doseAmount: 500, doseUnit: 'mg' };

it('takes the latest value of a field that was not edited', () => {
  const values = { ...initialValues, notes: 'With food' };

  const mergedValues = mergeEditorValues(values, initialValues, {
    ...initialValues,
    name: 'Glucophage',
  });

  expect(mergedValues).toMatchObject({ name: 'Glucophage', notes: 'With food' });
});

it('keeps the unit of an edited amount', () => {
  const values = { ...initialValues, doseAmount: '850' };
  const latestValues = { ...initialValues, doseAmount: 1, doseUnit: 'tablet' };

  const mergedValues = mergeEditorValues(values, initialValues, latestValues);

  expect(mergedValues).toMatchObject({ doseAmount: '850', doseUnit: 'mg' });
});
