import { useEffect, useState } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from './doubleTapInterval';

/** False while `content` is so new that a tap on it was aimed at whatever it now covers. */
export function useIsReadyForTouch(content: object | null | undefined): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!content) {
      return undefined;
    }
    const timerId = setTimeout(() => setIsReady(true), DOUBLE_TAP_INTERVAL_MS);
    return () => {
      clearTimeout(timerId);
      setIsReady(false);
    };
  }, [content]);

  return isReady;
}
