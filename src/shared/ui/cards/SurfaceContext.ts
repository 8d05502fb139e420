import { createContext } from 'react';

/** True inside a `Card` or sheet: rows are already padded, and controls need a muted fill. */
export const SurfaceContext = createContext(false);
