import { unique } from '@picket/core';
import { FieldValue } from 'firebase-admin/firestore';
import { commitOptimistically, stageIfUnchanged } from '../db/conflicts.js';
import { deviceGone, deviceOfAnother, deviceSignedOut } from '../errors.js';

/** Who holds a token now, in any organization: a phone can change hands between companies too. */
async function holdersOf(db, token) {
  if (!token) return { members: [], devices: [] };
  const [members, devices] = await Promise.all([
    db.collectionGroup('members').where('pushTokens', 'array-contains', token).select().get(),
    db.collectionGroup('devices').where('pushToken', '==', token).select().get(),
  ]);
  return { members: members.docs, devices: devices.docs };
}

/**
 * Gives a device its push token, or none. A token has one holder, so it is taken from any other.
 * It takes no lock, as a whole crew may enrol at once.
 */
export async function savePushToken(ctx, { deviceId, token }) {
  const { db, org, user } = ctx;
  await commitOptimistically(ctx, async (batch) => {
    const [[device, member], holders] = await Promise.all([
      db.getAll(org.devices.doc(deviceId), org.members.doc(user.id)),
      holdersOf(db, token),
    ]);
    if (!device.exists) throw deviceGone();
    if (device.get('userId') !== user.id) throw deviceOfAnother();
    if (device.get('revoked') || !member.exists) throw deviceSignedOut();

    const others = member.get('pushTokens').filter((held) => held !== device.get('pushToken'));
    stageIfUnchanged(batch, device, { pushToken: token });
    stageIfUnchanged(batch, member, { pushTokens: token ? unique([...others, token]) : others });
    for (const { ref } of holders.members) {
      if (!ref.isEqual(member.ref)) batch.update(ref, { pushTokens: FieldValue.arrayRemove(token) });
    }
    for (const holder of holders.devices) {
      if (!holder.ref.isEqual(device.ref)) stageIfUnchanged(batch, holder, { pushToken: null });
    }
    return { staged: true };
  });
}
