import { createContext, useContext } from 'react';

export const LargeTextContext = createContext(false);

/** True when the text is so large for its screen that a row should stack. */
export function useIsTextLarge(): boolean {
  return useContext(LargeTextContext);
}
