import { MINUTE_MS } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { blocked, deviceGone, deviceOfAnother, deviceSignedOut } from '../errors.js';
import { brokerUserOf, makeSecret, matchSecret, staleCredentials } from './deviceSecrets.js';

const LAST_SCAN_EVERY_MS = MINUTE_MS;

export async function requireDevice(transaction, org, deviceId) {
  const device = (await transaction.get(org.devices.doc(deviceId))).data();
  if (!device) throw deviceGone();
  return device;
}

/** Issues a device's credentials. Whatever it held before stops working. */
export function registerDevice({ db, org, user, now }, { deviceId, platform, model, appVersion }) {
  const deviceRef = org.devices.doc(deviceId);
  return db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(deviceRef, org.members.doc(user.id));
    const [stored, member] = snapshots.map((snapshot) => snapshot.data());
    // Checked again here, or a call that overlaps a revocation would undo it.
    if (!member || member.revokedSignIns.includes(user.authTime)) throw deviceSignedOut();
    if (stored && stored.userId !== user.id) {
      throw deviceOfAnother();
    }

    const brokerUser = brokerUserOf(org, deviceId);
    const credVersion = stored?.awaitingCredentials ? stored.credVersion : (stored?.credVersion ?? 0) + 1;
    const { secret, hash } = makeSecret();
    const identity = { id: deviceId, orgId: org.id, userId: user.id };
    transaction.set(deviceRef, {
      ...identity,
      platform,
      brokerUser,
      credVersion,
      awaitingCredentials: false,
      revoked: false,
      signedOutAt: null,
      authTime: user.authTime,
      issuedAt: Timestamp.fromMillis(now),
      model: model ?? stored?.model ?? null,
      appVersion: appVersion ?? stored?.appVersion ?? null,
      pushToken: stored?.pushToken ?? null,
      hindrance: stored?.hindrance ?? null,
      lastScanAt: stored?.lastScanAt ?? null,
    });
    transaction.set(org.deviceSecrets.doc(deviceId), { ...identity, hash, state: 'valid', scanNotedAt: 0 });
    return { brokerUser, secret, credVersion };
  });
}

/**
 * Checks a device's credentials with one read, and gives `{ org, device: { id, userId }, others }`.
 * `others` are the documents that `otherRefs(org, deviceId)` names, read in the same round trip.
 */
export async function authenticateDevice(ctx, credentials, otherRefs) {
  const { org, record, others } = await matchSecret(ctx, credentials, otherRefs);
  if (record.state === 'revoked') throw deviceSignedOut();
  if (record.state !== 'valid') throw staleCredentials();
  return { org, device: record, others };
}

/** Notes an authenticated device's upload as its last scan, at most once a minute. */
export function stageLastScan({ org, now }, writer, device) {
  if (now - device.scanNotedAt < LAST_SCAN_EVERY_MS) return;
  writer.update(org.deviceSecrets.doc(device.id), { scanNotedAt: now });
  writer.update(org.devices.doc(device.id), { lastScanAt: Timestamp.fromMillis(now) });
}

export async function rotateDevice({ db, org, log }, { deviceId }) {
  const credVersion = await db.runTransaction(async (transaction) => {
    const device = await requireDevice(transaction, org, deviceId);
    if (device.revoked) throw blocked('That device is signed out, so it has no credentials');
    const change = { credVersion: device.credVersion + 1, awaitingCredentials: true };
    transaction.update(org.devices.doc(deviceId), change);
    transaction.update(org.deviceSecrets.doc(deviceId), { state: 'rotated' });
    return change.credVersion;
  });
  log.info('Device credentials rotated', { orgId: org.id, credVersion });
  return { credVersion };
}
