import { createContext } from 'react';

import { useRequiredContext } from '../react/useRequiredContext';
import type { Formatter } from './createFormatter';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
