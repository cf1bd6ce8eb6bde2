import { sortByName } from '@picket/core';

export const NO_CONTENTS = { items: [], byId: new Map() };

/** A list's `{ items, byId }` once it holds `records`. It is sorted again only when a name comes or goes. */
export function withRecords({ items, byId }, records) {
  const sameSize = records.length === items.length;
  const changed = records.filter((record) => record !== byId.get(record.id));
  if (sameSize && changed.length === 0) return { items, byId };

  const nextById = new Map(records.map((record) => [record.id, record]));
  const sameOrder = sameSize && changed.every(({ id, name }) => name === byId.get(id)?.name);
  return { items: sameOrder ? items.map(({ id }) => nextById.get(id)) : sortByName(records), byId: nextById };
}

/** Whether the server has confirmed a list, so that a record which it lacks is really gone. */
export const isConfirmed = ({ syncing, offline }) => !syncing && !offline;
