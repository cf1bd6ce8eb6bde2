/** Cuts a list into runs of at most `size` items. */
export function chunk(items, size) {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  );
}

/** A Map from each key to its items, in their first order. Node 20 has no Map.groupBy. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const unique = (items) => [...new Set(items)];

export const without = (items, others) => items.filter((item) => !others.includes(item));

export const toggled = (items, item) => (items.includes(item) ? without(items, [item]) : [...items, item]);

/** Whether two lists hold the very same items in the same order. */
export const sameItems = (a, b) => a.length === b.length && a.every((item, i) => item === b[i]);
