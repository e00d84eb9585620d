/** Caches the result of `compute` per `key`. Entries are never evicted, so keys must be few. */
export function memoizeByKey<Args extends unknown[], Result>(
  getKey: (...args: Args) => string,
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  const cache = new Map<string, Result>();
  return (...args) => {
    const key = getKey(...args);
    const result = cache.get(key) ?? compute(...args);
    cache.set(key, result);
    return result;
  };
}

interface MemoizedFunction<Key, Result> {
  (key: Key): Result;
  isCached(key: Key): boolean;
}

/** Caches the result of `compute` for as long as its immutable argument is reachable. */
export function memoizeByObject<Key extends object, Result>(
  compute: (key: Key) => Result,
): MemoizedFunction<Key, Result> {
  const cache = new WeakMap<Key, Result>();
  function getResult(key: Key): Result {
    let result = cache.get(key);
    if (result === undefined) {
      result = compute(key);
      cache.set(key, result);
    }
    return result;
  }
  getResult.isCached = (key: Key): boolean => cache.has(key);
  return getResult;
}
