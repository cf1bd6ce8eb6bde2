import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { requireDevice } from './devices.js';
import { matchSecret } from './deviceSecrets.js';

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
