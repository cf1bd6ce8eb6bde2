import { FieldValue } from 'firebase-admin/firestore';

/**
 * Keeps count of a round's parcels, and stores the served ones while it goes on, so that a delivery cut short
 * resumes where it stopped. One write is under way at a time, and takes all that has gathered meanwhile.
 */
export function openLedger({ log }, { ref, field, served: servedBefore }) {
  const served = new Set(servedBefore);
  const dead = new Map();
  const reasons = [];
  const unsaved = [];
  let saving = Promise.resolve();

  async function save() {
    if (unsaved.length === 0) return;
    try {
      await ref.update({ [field]: FieldValue.arrayUnion(...unsaved.splice(0)) });
    } catch ({ code }) {
      log.warn('Delivery progress will be stored when the round ends', { entryId: ref.id, code });
    }
  }

  return {
    isWaiting: ({ key }) => !served.has(key) && !dead.has(key),

    report(parcel, { outcome, reason }) {
      if (outcome === 'dead') dead.set(parcel.key, parcel);
      if (outcome === 'failed') reasons.push(reason);
      if (outcome !== 'sent') return;
      served.add(parcel.key);
      unsaved.push(parcel.key);
      saving = saving.then(save);
    },

    async close() {
      await saving;
      return { served: [...served], dead: [...dead.values()], reasons };
    },
  };
}
