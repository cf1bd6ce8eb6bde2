import { FORMAT_VERSION } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { orgRefs } from '../db/refs.js';

/** Stages a new organization and gives its refs. */
export function stageOrganization({ db, now }, writer, { name, timeZone }) {
  const org = orgRefs(db, db.collection('orgs').doc().id);
  writer.create(org.doc, {
    id: org.id,
    name,
    timeZone,
    createdAt: Timestamp.fromMillis(now),
    catalogVersion: 0,
    formatVersion: FORMAT_VERSION,
  });
  return org;
}
