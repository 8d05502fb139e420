/** Every call of the result shares one call of `load`. After a rejection, the next one retries. */
export function cacheUntilRejected<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let promise: Promise<Value> | null = null;
  return () => {
    promise ??= load().catch((error: unknown) => {
      promise = null;
      throw error;
    });
    return promise;
  };
}
