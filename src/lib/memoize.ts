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
