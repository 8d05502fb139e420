import { createContext } from 'react';

import type { Database } from '../platform/DatabaseDriver';
import { useRequiredContext } from '../react/useRequiredContext';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
