import { beaconKeyOf } from '../beacons/identity.js';
import { unique, without } from '../lists.js';

export const NO_BEACON = { beaconUuid: null, beaconMajor: null, beaconMinor: null };

/** The editable fields of an asset that nobody has filled in. */
export const BLANK_ASSET = { name: '', serial: '', notes: '', tagIds: [], ...NO_BEACON };

export const sameTags = (a, b) => a.length === b.length && a.every((tagId) => b.includes(tagId));

export function retagged(tagIds, { addTagIds, removeTagIds }) {
  return unique([...without(tagIds, removeTagIds), ...addTagIds]);
}

/** The editable fields of `after` that differ from `before`. A beacon's three parts go together. */
export function editedFields(before, after) {
  function differs(field) {
    if (field in NO_BEACON) return beaconKeyOf(before) !== beaconKeyOf(after);
    return field === 'tagIds' ? !sameTags(before.tagIds, after.tagIds) : before[field] !== after[field];
  }
  const fields = Object.keys(BLANK_ASSET).filter(differs);
  return Object.fromEntries(fields.map((field) => [field, after[field]]));
}
