import { getIn, useFormik } from 'formik';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { createContext, useEffectEvent, useLayoutEffect, useState } from 'react';

import type { EditorSource } from '../../../features/medicines/editor/editorSource';
import {
  type EditorChanges,
  type EditorValues,
  getStartDate,
} from '../../../features/medicines/editor/editorValues';
import type { EditorErrors } from '../../../features/medicines/editor/fieldReader';
import { mergeEditorValues } from '../../../features/medicines/editor/mergeEditorValues';
import { parseEditorValues } from '../../../features/medicines/editor/parseEditorValues';
import type { MedicineDraft } from '../../../features/medicines/medicine';
import { useLocalization } from '../../../shared/i18n/localization';
import { useRequiredContext } from '../../../shared/react/useRequiredContext';
import type { LocalDate } from '../../../shared/time/localDate';
import { useToday } from '../../../shared/time/useClock';
import type { EditorSection } from './editorSections';
import type { SaveFlow } from './useSaveFlow';

interface EditorForm extends Omit<EditorSource, 'initialValues'> {
  values: EditorValues;
  /** The picked start date, or else the one that applies without a choice. */
  startDate: LocalDate;
  /** `null` while the dose or the schedule is invalid. Its other fields can still be invalid. */
  draft: MedicineDraft | null;
  /** The errors to display. */
  errors: EditorErrors;
  changeValues: (changes: EditorChanges) => void;
  /** `field` is a path in `values`. */
  changeText: (field: string, text: string) => void;
  /** The first of `errors` that belongs to `section`. */
  findSectionError: (section: EditorSection) => string | undefined;
  /** Displays the errors of `section`, and returns whether it has none. */
  validateSection: (section: EditorSection) => boolean;
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  hasChanges: boolean;
  /** Leaves the editor without the question about unsaved changes. */
  closeEditor: () => void;
}

/** A picked value is complete at once, so its error does not wait for Save as typed text does. */
const PICKED_FIELDS = ['doseTimes', 'endDate'];

export function useEditorFormState(
  latestSource: EditorSource,
  { submitDraft, isFinished, closeEditor }: SaveFlow,
): EditorForm {
  const [source, setSource] = useState(latestSource);
  const today = useToday();
  const localization = useLocalization();
  const { saved, initialValues, otherMedicineNames } = source;

  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: formValues =>
      submitDraft(parseEditorValues(formValues, saved, today, localization).draft),
  });
  const { values } = formik;

  // `latestSource` is read again after each write, such as one from the Overview segment.
  const adoptLatestSource = useEffectEvent(() => {
    setSource(latestSource);
    void formik.setValues(formValues =>
      mergeEditorValues(formValues, initialValues, latestSource.initialValues),
    );
  });
  useLayoutEffect(() => adoptLatestSource(), [latestSource]);

  // Validates during render instead of through Formik, since the preview needs the draft as well.
  const { draft, errors, errorsByGroup, isRegimenValid } = parseEditorValues(
    values,
    saved,
    today,
    localization,
  );

  function pickVisibleErrors(candidates: EditorErrors = {}): EditorErrors {
    return pickBy(
      candidates,
      (_, field) => PICKED_FIELDS.includes(field) || Boolean(getIn(formik.touched, field)),
    );
  }

  // Touches only the invalid fields, so that a section which is opened later starts without errors.
  function revealErrors(candidates: EditorErrors = {}): { isValid: boolean } {
    const invalidFields = Object.keys(candidates);
    invalidFields.forEach(field => void formik.setFieldTouched(field));
    return { isValid: invalidFields.length === 0 };
  }

  async function submitForm(): Promise<void> {
    // Save can still be pressed while the finished editor slides out.
    if (revealErrors(errors).isValid && !isFinished) {
      await formik.submitForm();
      // Formik has touched every field, and the user can still return from a question.
      await formik.setTouched({});
    }
  }

  return {
    saved,
    otherMedicineNames,
    values,
    startDate: getStartDate(values, saved, today),
    draft: isRegimenValid ? draft : null,
    errors: pickVisibleErrors(errors),
    changeValues: changes => void formik.setValues(formValues => ({ ...formValues, ...changes })),
    changeText: (field, text) => void formik.setFieldValue(field, text),
    findSectionError: section => Object.values(pickVisibleErrors(errorsByGroup[section]))[0],
    validateSection: section => revealErrors(errorsByGroup[section]).isValid,
    submitForm,
    isSubmitting: formik.isSubmitting,
    hasChanges: !isEqual(values, initialValues),
    closeEditor,
  };
}

export const EditorFormContext = createContext<EditorForm | null>(null);

/** The form that all screens of the editor share. */
export function useEditorForm(): EditorForm {
  return useRequiredContext(EditorFormContext, 'EditorFormContext');
}
