const MAX_CACHE_SIZE = 5000;

/**
 * Memoizes a pure function. The cache restarts when full, which bounds its
 * memory.
 */
export function memoizeRecent<T extends object>(
  compute: (key: string) => T,
): (key: string) => T {
  const cache = new Map<string, T>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue) return cachedValue;
    const value = compute(key);
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    cache.set(key, value);
    return value;
  };
}
