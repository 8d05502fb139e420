import { useFormik } from 'formik';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { useState } from 'react';

import { saveReading } from '../../commands/readings/saveReading';
import { useCommand } from '../../commands/useCommand';
import {
  parseReadingForm,
  type ReadingFormErrors,
  type ReadingFormResult,
} from '../../features/readings/form/parseReadingForm';
import type { ReadingEditorData } from '../../features/readings/form/readEditorData';
import {
  createEditFormValues,
  createNewFormValues,
  hasUnsavedInput,
  type ReadingFormValues,
} from '../../features/readings/form/readingFormValues';
import { formatReadingTime } from '../../features/readings/formatReading';
import {
  getKind,
  type ReadingKind,
  selectEnabledKind,
} from '../../features/readings/kinds/readingKind';
import {
  type ReadingDraft,
  VALUE_COLUMNS,
  type ValueColumn,
} from '../../features/readings/reading';
import { findNewSleepOverlap } from '../../features/readings/sleep';
import { useDatabase } from '../../shared/database/useDatabaseQuery';
import { useLocalization } from '../../shared/i18n/localization';
import { useServices } from '../../shared/platform/PlatformServices';
import { readCurrentTime } from '../../shared/time/currentTime';
import { showToast } from '../../shared/ui/toasts/showToast';

export interface ReadingForm {
  kind: ReadingKind;
  values: ReadingFormValues;
  draft: ReadingDraft;
  /** A typed field's error is absent until the user has left the field or pressed Save. */
  errors: ReadingFormErrors;
  hasChanges: boolean;
  changeValues: (changes: Partial<ReadingFormValues>) => void;
  changeKind: (kindId: string) => void;
  markTouched: (column: ValueColumn) => void;
  submitForm: () => Promise<void>;
}

interface EditorState {
  kindId: string;
  /** The form of each kind that the user has changed, so that switching kinds loses nothing. */
  changedForms: Record<string, ReadingFormValues>;
}

export function useReadingForm(
  editorData: ReadingEditorData,
  requestedKindId: string | undefined,
  onFinish: () => void,
): ReadingForm {
  const { original, kinds, lastKindId } = editorData;
  const { clock } = useServices();
  const database = useDatabase();
  const localization = useLocalization();
  const { t } = localization;
  const runSave = useCommand(saveReading);
  const [openingTime] = useState(() => readCurrentTime(clock));

  function createInitialValues(kind: ReadingKind): ReadingFormValues {
    return original === null
      ? createNewFormValues(kind, editorData, openingTime)
      : createEditFormValues(kind, original, localization);
  }

  function getValues({ kindId, changedForms }: EditorState): ReadingFormValues {
    return changedForms[kindId] ?? createInitialValues(getKind(kinds, kindId));
  }

  function parseState(state: EditorState): ReadingFormResult {
    const kind = getKind(kinds, state.kindId);
    const time = readCurrentTime(clock);
    return parseReadingForm(getValues(state), { kind, original, localization, time });
  }

  /** Adds the check for an overlap, which would fail between picking a start and an end. */
  function validateSubmission(state: EditorState): ReadingFormErrors {
    const { draft, errors } = parseState(state);
    const overlappingSleep = findNewSleepOverlap(database, draft, original);
    if (overlappingSleep === null) {
      return errors;
    }
    const times = formatReadingTime(overlappingSleep, localization);
    return { ...errors, value1: t('readings:error.sleepOverlap', { times }) };
  }

  function findUnsavedKind(changedForms: EditorState['changedForms']): ReadingKind | undefined {
    return kinds.find(kind => {
      const values = changedForms[kind.id];
      return values !== undefined && hasUnsavedInput(kind, values);
    });
  }

  const formik = useFormik<EditorState>({
    initialValues: {
      kindId: original?.kindId ?? selectEnabledKind(kinds, requestedKindId ?? lastKindId).id,
      changedForms: {},
    },
    validateOnChange: false,
    validateOnBlur: false,
    validate: validateSubmission,
    async onSubmit(state, { resetForm }) {
      const { isSuccess } = await runSave(parseState(state).draft);
      if (!isSuccess) {
        return;
      }
      const changedForms = omit(state.changedForms, state.kindId);
      const unsavedKind = findUnsavedKind(changedForms);
      if (unsavedKind === undefined) {
        showToast({ message: t('readings:editor.saved') });
        onFinish();
      } else {
        showToast({ message: t('readings:editor.savedWithRemainder') });
        resetForm({ values: { kindId: unsavedKind.id, changedForms } });
      }
    },
  });

  const state = formik.values;
  // False after a successful save, when a sleep would overlap the row that was just stored for it.
  const wasRefused = !formik.isValid;
  const kind = getKind(kinds, state.kindId);
  const values = getValues(state);
  const { draft, errors } = parseState(state);
  const unfinishedColumns = VALUE_COLUMNS.filter(
    column =>
      kind.type !== 'sleep' && (!formik.getFieldMeta(column).touched || values[column] === ''),
  );

  return {
    kind,
    values,
    draft,
    errors: wasRefused ? validateSubmission(state) : omit(errors, unfinishedColumns),
    hasChanges:
      original === null
        ? findUnsavedKind(state.changedForms) !== undefined
        : !isEqual(values, createInitialValues(kind)),
    changeValues: changes =>
      void formik.setValues(previous => ({
        ...previous,
        changedForms: {
          ...previous.changedForms,
          [previous.kindId]: { ...getValues(previous), ...changes },
        },
      })),
    changeKind: kindId => formik.resetForm({ values: { ...state, kindId } }),
    markTouched: column => void formik.setFieldTouched(column),
    submitForm: formik.submitForm,
  };
}
