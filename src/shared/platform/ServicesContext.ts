import { createContext } from 'react';

import { useRequiredContext } from '../react/useRequiredContext';
import type { PlatformServices } from './PlatformServices';

export const ServicesContext = createContext<PlatformServices | null>(null);

export function useServices(): PlatformServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
