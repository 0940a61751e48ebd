/**
 * Like lodash's `groupBy`, but into a Map, which keeps key types and insertion
 * order.
 */
export function groupByKey<T, K>(
  items: T[],
  getKey: (item: T, index: number) => K,
): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  items.forEach((item, index) => {
    const key = getKey(item, index);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}
