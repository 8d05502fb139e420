import { getIn, useFormik } from 'formik';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';

import { submitMedicine } from '../../../commands/medicines/saveMedicine';
import { useCommand } from '../../../commands/useCommand';
import { getStartDate } from '../../../features/medicines/editor/editorChanges';
import type { EditorSource } from '../../../features/medicines/editor/editorSource';
import type { EditorValues } from '../../../features/medicines/editor/editorValues';
import {
  type EditorErrors,
  parseEditorValues,
} from '../../../features/medicines/editor/parseEditorValues';
import type { MedicineDraft } from '../../../features/medicines/medicine';
import { useLocalization } from '../../../shared/i18n/localization';
import type { LocalDate } from '../../../shared/time/localDate';
import { useToday } from '../../../shared/time/useClock';
import { showToast } from '../../../shared/ui/toasts/showToast';
import type { RegimenChangeSheetProps } from '../../../widgets/regimenChange/RegimenChangeSheet';
import { type EditorSection, isFieldInSection } from './editorSections';

export interface EditorForm extends Omit<EditorSource, 'initialValues'> {
  values: EditorValues;
  /** The picked start date, or else the one that applies without a choice. */
  startDate: LocalDate;
  /** `null` while the dose or the schedule is invalid. Its other fields can still be invalid. */
  draft: MedicineDraft | null;
  /** The errors to display. */
  errors: EditorErrors;
  changeValues: (changes: Partial<EditorValues>) => void;
  /** `field` is a path in `values`. */
  changeText: (field: string, text: string) => void;
  /** Displays the errors of `section`, and returns whether it has none. */
  validateSection: (section: EditorSection) => boolean;
  submit: () => Promise<void>;
  isSubmitting: boolean;
  hasChanges: boolean;
  /** True once the medicine is saved or deleted. */
  isFinished: boolean;
  finish: () => void;
  /** Set while the user has to confirm the save. */
  changeSheetProps: RegimenChangeSheetProps | null;
}

/** A picked value is complete at once, so its error does not wait for Save as typed text does. */
const PICKED_FIELDS = ['doseTimes', 'endDate'];

export function useEditorFormState(latestSource: EditorSource): EditorForm {
  // The source is read again after each write, including this form's own.
  const [{ saved, initialValues, otherMedicineNames }] = useState(latestSource);
  const [isFinished, setIsFinished] = useState(false);
  const [unconfirmedDraft, setUnconfirmedDraft] = useState<MedicineDraft | null>(null);
  const today = useToday();
  const localization = useLocalization();
  const submitDraft = useCommand(submitMedicine);

  function handleSaved({ name }: MedicineDraft): void {
    showToast({ message: localization.t('medicineEditor:saved', { name: name.trim() }) });
    setIsFinished(true);
  }

  async function saveValues(formValues: EditorValues): Promise<void> {
    const { draft } = parseEditorValues(formValues, saved, today, localization);
    const result = await submitDraft(draft);
    if (result.isSuccess && result.value === 'saved') {
      handleSaved(draft);
    } else if (result.isSuccess) {
      setUnconfirmedDraft(draft);
    }
  }

  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: saveValues,
  });
  const { values } = formik;
  // Validates during render instead of through Formik, since the preview needs the draft as well.
  const { draft, errors, isRegimenValid } = parseEditorValues(values, saved, today, localization);

  function changeValues(changes: Partial<EditorValues>): void {
    void formik.setValues(formValues => ({ ...formValues, ...changes }));
  }

  function isErrorVisible(field: string): boolean {
    return PICKED_FIELDS.includes(field) || Boolean(getIn(formik.touched, field));
  }

  // Touches only the invalid fields, so that a section which is opened later starts without errors.
  function validateFields(isIncluded: (field: string) => boolean): boolean {
    const invalidFields = Object.keys(errors).filter(isIncluded);
    invalidFields.forEach(field => void formik.setFieldTouched(field));
    return invalidFields.length === 0;
  }

  async function submit(): Promise<void> {
    const isValid = validateFields(() => true);
    // Save can still be pressed while the finished editor slides out.
    if (isValid && !isFinished) {
      await formik.submitForm();
    }
  }

  return {
    saved,
    otherMedicineNames,
    values,
    startDate: getStartDate(values, saved, today),
    draft: isRegimenValid ? draft : null,
    errors: pickBy(errors, (_, field) => isErrorVisible(field)),
    changeValues,
    changeText: (field, text) => void formik.setFieldValue(field, text),
    validateSection: section => validateFields(field => isFieldInSection(field, section)),
    submit,
    isSubmitting: formik.isSubmitting,
    hasChanges: formik.dirty,
    isFinished,
    finish: () => setIsFinished(true),
    changeSheetProps: unconfirmedDraft && {
      draft: unconfirmedDraft,
      onClose: () => setUnconfirmedDraft(null),
      onSaved: () => handleSaved(unconfirmedDraft),
    },
  };
}
