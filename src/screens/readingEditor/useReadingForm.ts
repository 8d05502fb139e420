import { useFormik } from 'formik';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { useState } from 'react';

import { saveReading } from '../../commands/readings/saveReading';
import { useCommand } from '../../commands/useCommand';
import {
  parseReadingForm,
  type ReadingFormErrors,
} from '../../features/readings/form/parseReadingForm';
import type { ReadingEditorData } from '../../features/readings/form/readEditorData';
import {
  createEditFormValues,
  createNewFormValues,
  findUnsavedValues,
  listTypedFields,
  type ReadingFormValues,
  type TypedField,
} from '../../features/readings/form/readingFormValues';
import type { ReadingCategory, ReadingDraft } from '../../features/readings/reading';
import { useReadingLocalization } from '../../features/readings/useReadingLocalization';
import { useServices } from '../../shared/platform/ServicesContext';
import { readCurrentTime } from '../../shared/time/currentTime';
import { showToast } from '../../shared/ui/toasts/showToast';

export interface ReadingForm {
  values: ReadingFormValues;
  draft: ReadingDraft;
  /** A typed field's error is absent until the user has left the field or pressed Save. */
  errors: ReadingFormErrors;
  hasChanges: boolean;
  changeValues: (changes: Partial<ReadingFormValues>) => void;
  changeCategory: (category: ReadingCategory) => void;
  markTouched: (field: TypedField) => void;
  /** Resolves with the errors that prevented the save. */
  submitForm: () => Promise<ReadingFormErrors>;
}

export function useReadingForm(
  { original, latestReadings }: ReadingEditorData,
  initialCategory: ReadingCategory,
  onFinish: () => void,
): ReadingForm {
  const { clock } = useServices();
  const localization = useReadingLocalization();
  const save = useCommand(saveReading);
  const [initialValues] = useState(() =>
    original === null
      ? createNewFormValues(initialCategory, latestReadings, readCurrentTime(clock))
      : createEditFormValues(original, readCurrentTime(clock), localization),
  );

  function parseValues(formValues: ReadingFormValues): ReturnType<typeof parseReadingForm> {
    return parseReadingForm(formValues, { original, localization, time: readCurrentTime(clock) });
  }

  const formik = useFormik({
    initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    validate: formValues => parseValues(formValues).errors,
    async onSubmit(formValues, { resetForm }) {
      const { isSuccess } = await save(parseValues(formValues).draft);
      if (!isSuccess) {
        return;
      }
      const unsavedValues = findUnsavedValues(formValues);
      if (unsavedValues === null) {
        showToast({ message: localization.t('readings:editor.saved') });
        onFinish();
      } else {
        showToast({ message: localization.t('readings:editor.savedWithRemainder') });
        resetForm({ values: unsavedValues });
      }
    },
  });
  const { values, touched, submitCount } = formik;
  const { draft, errors } = parseValues(values);
  const unfinishedFields = listTypedFields(values.category).filter(
    field => !touched[field] || values[field] === '',
  );

  return {
    values,
    draft,
    errors: submitCount > 0 ? errors : omit(errors, unfinishedFields),
    hasChanges: !isEqual(omit(values, 'category'), omit(initialValues, 'category')),
    changeValues: changes => void formik.setValues(previous => ({ ...previous, ...changes })),
    changeCategory: category => formik.resetForm({ values: { ...values, category } }),
    markTouched: field => void formik.setFieldTouched(field),
    submitForm: () => formik.submitForm().then(() => errors),
  };
}
