import { FieldValue } from 'firebase-admin/firestore';
import { sweep } from '../db/sweep.js';

// Join codes come before members, so that nobody joins with the tag behind the sweep.
const TAGGED_COLLECTIONS = ['joinCodes', 'members', 'assets', 'alerts'];

export const stripTag = {
  name: 'stripTag',
  async run({ org }, { tagId }) {
    for (const name of TAGGED_COLLECTIONS) {
      await sweep(org[name].where('tagIds', 'array-contains', tagId), (batch, ref) =>
        batch.update(ref, { tagIds: FieldValue.arrayRemove(tagId) }),
      );
    }
  },
};
