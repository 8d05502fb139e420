import { createContext } from 'react';

import { useRequiredContext } from '../../../shared/react/useRequiredContext';
import type { EditorForm } from './useEditorFormState';

export const EditorFormContext = createContext<EditorForm | null>(null);

/** The form that all screens of the editor share. */
export function useEditorForm(): EditorForm {
  return useRequiredContext(EditorFormContext, 'EditorFormContext');
}
