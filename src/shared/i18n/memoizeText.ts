import memoize from 'lodash/memoize';

import type { Formatter } from './createFormatter';
import type { Localization } from './localization';

type TextFunction<Value> = (value: Value, localization: Localization) => string;

/**
 * Caches each locale's results by `getKey`. A `t` call is slow without a JIT compiler, and planning
 * notifications repeats the same few texts hundreds of times on every write.
 */
export function memoizeText<Value>(
  formatText: TextFunction<Value>,
  getKey: (value: Value) => string,
): TextFunction<Value> {
  const getCache = memoize<(formatter: Formatter) => Map<string, string>>(() => new Map());
  return (value, localization) => {
    const cache = getCache(localization.formatter);
    const key = getKey(value);
    const text = cache.get(key) ?? formatText(value, localization);
    cache.set(key, text);
    return text;
  };
}
