export interface FailureControl {
  /** The next call rejects with `error`. */
  failNextCall: (error: Error) => void;
}

export function createFailureSwitch(): FailureControl & { throwPendingError: () => void } {
  const pendingErrors: Error[] = [];
  return {
    failNextCall: error => void pendingErrors.push(error),
    throwPendingError() {
      const error = pendingErrors.shift();
      if (error) {
        throw error;
      }
    },
  };
}
