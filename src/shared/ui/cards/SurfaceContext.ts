import { createContext } from 'react';

/** True inside a card or sheet, where chips need a muted fill to stand out. */
export const SurfaceContext = createContext(false);
