import { sameItems, unique } from '@picket/core';
import { useState } from 'react';

/**
 * Keyed elements in the order in which they first appeared. On Android, a child added before others takes
 * the place of one in the map's own list, and that one then stays on the map for good.
 */
export function useOldestFirst(elements) {
  const [shownKeys, setShownKeys] = useState([]);
  const byKey = new Map(elements.map((element) => [element.key, element]));
  const keys = unique([...shownKeys.filter((key) => byKey.has(key)), ...byKey.keys()]);
  if (!sameItems(keys, shownKeys)) setShownKeys(keys);
  return keys.map((key) => byKey.get(key));
}
