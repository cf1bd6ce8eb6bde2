/** Every collection directly under an organization. Movements sit under their asset. */
export const ORG_COLLECTIONS = [
  'alerts',
  'assets',
  'beaconIndex',
  'deletionRequests',
  'deviceSecrets',
  'devices',
  'formerMembers',
  'jobs',
  'joinCodes',
  'members',
  'outbox',
  'scans',
  'sites',
  'tags',
];

export const organizationsIn = (db) => db.collection('orgs');

/** An organization's `id`, its own `doc`, and each of its collections by name. */
export function orgRefs(db, orgId) {
  const doc = organizationsIn(db).doc(orgId);
  return {
    id: orgId,
    doc,
    ...Object.fromEntries(ORG_COLLECTIONS.map((name) => [name, doc.collection(name)])),
  };
}

/** The organization above a document that a collection group query found. */
export const orgRefsAbove = (ref) => orgRefs(ref.firestore, ref.path.split('/')[1]);

/** What a save writes: the record `id`, or a new one under its form's `draftId` or else an id of the server's. */
export const refToSave = (collection, { id, draftId }) =>
  collection.doc(id ?? draftId ?? collection.doc().id);

export const movementsOf = (assetRef) => assetRef.collection('movements');

/** Points from a user to their one organization. */
export const accountRef = (db, userId) => db.collection('accounts').doc(userId);

/** Counts of wrong join codes, one for each network. */
export const joinGuessesIn = (db) => db.collection('joinGuesses');
