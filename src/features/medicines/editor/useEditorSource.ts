import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import { type EditorSource, loadEditorSource } from './editorSource';

export function useEditorSource(medicineId: string | null): UseQueryResult<EditorSource> {
  return useDatabaseQuery(['doses', 'editorSource', medicineId], (database, time) =>
    loadEditorSource(database, time, medicineId),
  );
}
