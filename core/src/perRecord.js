/** Remembers what `derive` gives for each record. Records are replaced when they change, never edited. */
export function perRecord(derive) {
  const remembered = new WeakMap();
  return (record) => {
    if (!remembered.has(record)) remembered.set(record, derive(record));
    return remembered.get(record);
  };
}
