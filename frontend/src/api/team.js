import { MINUTE_MS } from '@picket/core';
import { query, where } from 'firebase/firestore';
import { callFunction } from './client';
import { orgCollection, watchQueries } from './live';

export const watchMembers = (firebase, orgId, ...handlers) =>
  watchQueries([orgCollection(firebase, orgId, 'members')], ...handlers);

export const watchJoinCodes = (firebase, orgId, ...handlers) =>
  watchQueries([orgCollection(firebase, orgId, 'joinCodes')], ...handlers);

export const watchPendingDeletions = (firebase, orgId, ...handlers) =>
  watchQueries(
    [query(orgCollection(firebase, orgId, 'deletionRequests'), where('status', '==', 'pending'))],
    ...handlers,
  );

export const updateMember = (firebase, member) => callFunction(firebase, 'updateMember', member);
export const removeMember = (firebase, userId) => callFunction(firebase, 'removeMember', { userId });

export const joinWithCode = (firebase, person) => callFunction(firebase, 'joinWithCode', person);
export const createJoinCode = (firebase, terms) => callFunction(firebase, 'createJoinCode', terms);
export const revokeJoinCode = (firebase, code) => callFunction(firebase, 'revokeJoinCode', { code });

export const mailJoinCode = (firebase, { code, addresses }) =>
  callFunction(firebase, 'mailJoinCode', { code, addresses: addresses.join() }, { timeoutMs: MINUTE_MS });
