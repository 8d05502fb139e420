import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import type { EditorValues } from './editorValues';

type EditorField = keyof EditorValues;

/** These fields together define an amount, so they are merged as one. */
const DOSE_FIELDS: EditorField[] = [
  'strength',
  'doseUnit',
  'isUnitPicked',
  'amountKind',
  'doseAmount',
  'weekdayAmounts',
  'steps',
  'stepUnit',
  'isLastStepEndless',
  'isCountedInPackages',
  'amountPerSupplyUnit',
];

/** `latestValues`, with the edits that the user made to `initialValues` in `values`. */
export function mergeEditorValues(
  values: EditorValues,
  initialValues: EditorValues,
  latestValues: EditorValues,
): EditorValues {
  const isEdited = (field: EditorField): boolean => !isEqual(values[field], initialValues[field]);
  const editedFields = (Object.keys(values) as EditorField[]).filter(isEdited);
  const doseFields = DOSE_FIELDS.some(isEdited) ? DOSE_FIELDS : [];
  return { ...latestValues, ...pick(values, [...editedFields, ...doseFields]) };
}
