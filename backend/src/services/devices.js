import { MINUTE_MS } from '@picket/core';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { blocked, deviceSignedOut, forbidden, notFound } from '../errors.js';
import { brokerUserOf, makeSecret, matchSecret, staleCredentials } from './deviceSecrets.js';

const LAST_SCAN_EVERY_MS = MINUTE_MS;

async function requireDevice(transaction, org, deviceId) {
  const device = (await transaction.get(org.devices.doc(deviceId))).data();
  if (!device) throw notFound('That device no longer exists');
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
      throw forbidden('That device belongs to someone else');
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

/** Members may write tokens that no device vouches for, and a revoked phone must not keep one of those. */
async function tokensAfterRevoking(transaction, org, member, deviceId) {
  const devices = await transaction.get(org.devices.where('userId', '==', member.id));
  const vouched = devices.docs.filter(({ id }) => id !== deviceId).map((other) => other.get('pushToken'));
  return member.get('pushTokens').filter((token) => vouched.includes(token));
}

function endDevice({ db, org, now }, deviceId, { refuseSignIn }) {
  return db.runTransaction(async (transaction) => {
    const device = await requireDevice(transaction, org, deviceId);
    const member = await transaction.get(org.members.doc(device.userId));
    if (member.exists && refuseSignIn) {
      transaction.update(member.ref, {
        pushTokens: await tokensAfterRevoking(transaction, org, member, deviceId),
        revokedSignIns: FieldValue.arrayUnion(device.authTime),
      });
    } else if (member.exists) {
      transaction.update(member.ref, { pushTokens: FieldValue.arrayRemove(device.pushToken) });
    }
    transaction.update(org.deviceSecrets.doc(deviceId), { state: 'revoked' });
    transaction.update(org.devices.doc(deviceId), {
      revoked: true,
      awaitingCredentials: false,
      pushToken: null,
      signedOutAt: device.signedOutAt ?? Timestamp.fromMillis(now),
    });
  });
}

/** Ends a device's uploads and pushes, and the sign-in that enrolled it. */
export async function revokeDevice(ctx, { deviceId }) {
  await endDevice(ctx, deviceId, { refuseSignIn: true });
  ctx.log.info('Device revoked', { orgId: ctx.org.id });
}

/** Revokes every device of a user. Safe to repeat, and to run after their membership is gone. */
export async function revokeDevicesOf(ctx, userId) {
  const devices = await ctx.org.devices.where('userId', '==', userId).get();
  for (const device of devices.docs) {
    if (!device.get('revoked')) await revokeDevice(ctx, { deviceId: device.id });
  }
}

/**
 * A phone's own goodbye. It takes the secret, even a rotated one, and no sign-in, because a phone that
 * signs out offline sends this later.
 */
export async function signOutDevice(ctx, credentials) {
  const { org, record } = await matchSecret(ctx, credentials);
  await endDevice({ ...ctx, org }, record.id, { refuseSignIn: false });
}
