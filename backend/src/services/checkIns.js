import { MINUTE_MS, packBeaconList } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { readKeptLinks } from '../db/catalog.js';
import { authenticateDevice } from './devices.js';

function healthChange({ now }, stored, { hindrance, scannedAgoMs, appVersion }) {
  const scannedAt = scannedAgoMs == null ? 0 : now - scannedAgoMs;
  const scannedSince = scannedAt > (stored.lastScanAt?.toMillis() ?? 0) + MINUTE_MS;
  return {
    ...(scannedSince && { lastScanAt: Timestamp.fromMillis(scannedAt) }),
    ...(hindrance !== undefined && hindrance !== stored.hindrance && { hindrance }),
    ...(appVersion && appVersion !== stored.appVersion && { appVersion }),
  };
}

/**
 * A phone says how its scanning is going, with no position, and learns which beacons to keep. The list
 * holds no names, so staff phones get all of it. It is left out when the phone's copy is current.
 */
export async function checkInDevice(ctx, input) {
  const { org, others } = await authenticateDevice(ctx, input, ({ doc, devices }, id) => [
    doc,
    devices.doc(id),
  ]);
  const [organization, stored] = others;

  const change = healthChange(ctx, stored.data(), input);
  if (Object.keys(change).length > 0) await stored.ref.update(change);

  const catalogVersion = organization.get('catalogVersion');
  if (catalogVersion === input.catalogVersion) return { catalogVersion, beacons: null };
  const links = await readKeptLinks(org, catalogVersion);
  return { catalogVersion, beacons: packBeaconList(links.keys()) };
}
