import { useSyncExternalStore } from 'react';

// Matches the media query in phoneFrame.css.
const frameQuery = window.matchMedia('(min-width: 820px)');

function subscribeToFrameQuery(listener: () => void): () => void {
  frameQuery.addEventListener('change', listener);
  return () => frameQuery.removeEventListener('change', listener);
}

/** Whether the window is wide enough for the phone frame and the control panel. */
export function useIsFramed(): boolean {
  return useSyncExternalStore(subscribeToFrameQuery, () => frameQuery.matches);
}
