import { unique } from '@picket/core';
import { FieldValue } from 'firebase-admin/firestore';
import { deviceSignedOut, forbidden } from '../errors.js';
import { requireDevice } from './devices.js';

/** Who holds a token now, in any organization: a phone can change hands between companies too. */
async function holdersOf(db, transaction, token) {
  if (!token) return { members: [], devices: [] };
  const [members, devices] = await Promise.all([
    transaction.get(db.collectionGroup('members').where('pushTokens', 'array-contains', token)),
    transaction.get(db.collectionGroup('devices').where('pushToken', '==', token)),
  ]);
  return { members: members.docs, devices: devices.docs };
}

/** Gives a device its push token, or none. A token has one holder, so it is taken from any other. */
export async function savePushToken({ db, org, user }, { deviceId, token }) {
  const memberRef = org.members.doc(user.id);
  const deviceRef = org.devices.doc(deviceId);
  await db.runTransaction(async (transaction) => {
    const device = await requireDevice(transaction, org, deviceId);
    if (device.userId !== user.id) throw forbidden('That device belongs to someone else');
    const member = await transaction.get(memberRef);
    if (device.revoked || !member.exists) throw deviceSignedOut();
    const holders = await holdersOf(db, transaction, token);

    for (const { ref } of holders.members) {
      if (!ref.isEqual(memberRef)) transaction.update(ref, { pushTokens: FieldValue.arrayRemove(token) });
    }
    for (const { ref } of holders.devices) {
      if (!ref.isEqual(deviceRef)) transaction.update(ref, { pushToken: null });
    }
    const others = member.get('pushTokens').filter((held) => held !== device.pushToken);
    transaction.update(memberRef, { pushTokens: token ? unique([...others, token]) : others });
    transaction.update(deviceRef, { pushToken: token });
  });
}
