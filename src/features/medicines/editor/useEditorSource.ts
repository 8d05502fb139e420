import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import { type EditorSource, readEditorSource } from './editorSource';

export function useEditorSource(medicineId: string | null): UseQueryResult<EditorSource> {
  return useDatabaseQuery(['doses', 'editorSource', medicineId], (database, time) =>
    readEditorSource(database, time, medicineId),
  );
}
