import { visibleText } from '../text.js';

// A label such as "Proximity UUID:" is often copied too, and word processors turn hyphens into other dashes.
const UUID_DECORATION = /^[a-z:\s]{0,20}uuid|[\s{}<>"'“”:\-\u2010-\u2015\u2212]/g;
const UUID_GROUPS = /^(?:0x)?([0-9a-f]{8})([0-9a-f]{4})([0-9a-f]{4})([0-9a-f]{4})([0-9a-f]{12})$/;

/** A UUID in lower case with dashes, however it was typed; null when the text is not one. */
export function normalizeUuid(text) {
  const match = UUID_GROUPS.exec(visibleText(text).toLowerCase().replace(UUID_DECORATION, ''));
  return match ? match.slice(1).join('-') : null;
}

/** One string for a beacon's identity. The UUID must already be normalized. */
export const beaconKey = ({ uuid, major, minor }) => `${uuid}:${major}:${minor}`;

export function beaconFromKey(key) {
  const [uuid, major, minor] = key.split(':');
  return { uuid, major: Number(major), minor: Number(minor) };
}

/** The key of an asset's or a sighting's beacon; null for an asset that has none. */
export function beaconKeyOf({ beaconUuid, beaconMajor, beaconMinor }) {
  return beaconUuid ? beaconKey({ uuid: beaconUuid, major: beaconMajor, minor: beaconMinor }) : null;
}

/** A decoded beacon's identity under the field names of assets and sightings. */
export function beaconFields({ uuid, major, minor }) {
  return { beaconUuid: uuid, beaconMajor: major, beaconMinor: minor };
}
