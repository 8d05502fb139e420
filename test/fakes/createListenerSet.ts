import type { Unsubscribe } from '../../src/shared/platform/deviceSources';

interface ListenerSet<Payload, Result> {
  add: (listener: (payload: Payload) => Result) => Unsubscribe;
  /** Calls every listener synchronously and returns their results. */
  emit: (payload: Payload) => Result[];
  clear: () => void;
}

export function createListenerSet<Payload = void, Result = void>(): ListenerSet<Payload, Result> {
  const listeners = new Set<(payload: Payload) => Result>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: payload => [...listeners].map(listener => listener(payload)),
    clear: () => listeners.clear(),
  };
}
