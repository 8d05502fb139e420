import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useDatabase } from '../../../shared/database/useDatabaseQuery';
import { useServices } from '../../../shared/platform/PlatformServices';
import { readCurrentTime } from '../../../shared/time/currentTime';
import type { ImportFile } from '../file/readImportFile';
import type { ImportChoices, ImportPlan } from './importPlan';
import { planImport } from './planImport';

interface PlanState {
  query: UseQueryResult<ImportPlan>;
  /** From 0 to 1 while a file of several batches is planned, and otherwise `null`. */
  progress: number | null;
}

/** Plans again when `choices` or the stored readings change. `file` must not change. */
export function useImportPlan(
  file: ImportFile,
  choices: ImportChoices,
  isEnabled: boolean,
): PlanState {
  const database = useDatabase();
  const { clock } = useServices();
  const fileKey = useId();
  const [progress, setProgress] = useState<number | null>(null);

  const query = useQuery({
    queryKey: ['readings', 'importPlan', fileKey, choices],
    queryFn: ({ signal }) =>
      planImport(database, readCurrentTime(clock), file, choices, nextProgress => {
        if (signal.aborted) {
          throw new Error('planImport was cancelled');
        }
        setProgress(nextProgress);
      }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    // A plan can hold 100,000 readings, which must be neither compared nor cached.
    structuralSharing: false,
    gcTime: 0,
  });
  return { query, progress: query.isFetching ? progress : null };
}
