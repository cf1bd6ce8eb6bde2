import { unique } from '../lists.js';

export const NO_BEACON = { beaconUuid: null, beaconMajor: null, beaconMinor: null };

/** The editable fields of an asset that nobody has filled in. */
export const BLANK_ASSET = { name: '', serial: '', notes: '', tagIds: [], ...NO_BEACON };

export const sameTags = (a, b) => a.length === b.length && a.every((tagId) => b.includes(tagId));

export function retagged(tagIds, { addTagIds, removeTagIds }) {
  return unique([...tagIds.filter((tagId) => !removeTagIds.includes(tagId)), ...addTagIds]);
}
