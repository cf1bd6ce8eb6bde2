import { chunk, groupFieldOf, LIMITS, newestAlertFirst, sum } from '@picket/core';
import { getDocsFromServer, limit, orderBy, query, startAfter, where } from 'firebase/firestore';
import { callFunction } from './client';
import { orgCollection, orgDocument, toRecord, visibleQueries, watchDocument, watchQueries } from './live';

const FETCHED_AT_ONCE = 1000;

const visibleAlerts = (firebase, viewer, ...constraints) =>
  visibleQueries(query(orgCollection(firebase, viewer.orgId, 'alerts'), ...constraints), viewer);

const matching = ({ unacknowledged, type, siteId }) =>
  [
    unacknowledged && where('ackAt', '==', null),
    type && where('type', '==', type),
    siteId && where('siteId', '==', siteId),
    orderBy('createdAt', 'desc'),
  ].filter(Boolean);

/** Follows at least the newest `count` matching alerts, in no set order. */
export function watchAlerts(firebase, { viewer, filters, count }, ...handlers) {
  return watchQueries(visibleAlerts(firebase, viewer, ...matching(filters), limit(count)), ...handlers);
}

export function watchAlertGroup(firebase, { viewer, groupId }, ...handlers) {
  return watchQueries(
    visibleAlerts(firebase, viewer, where(groupFieldOf(groupId), '==', groupId)),
    ...handlers,
  );
}

/** The rules tell staff nothing about an alert that is not theirs, so it reads as one that is gone. */
export function watchAlert(firebase, { viewer, alertId }, onUpdate, onError) {
  return watchDocument(orgDocument(firebase, viewer.orgId, 'alerts', alertId), onUpdate, (error) =>
    error.code === 'permission-denied' ? onUpdate({ record: null, offline: false }) : onError(error),
  );
}

async function fetchPages(alerts, count) {
  const records = [];
  let rest = alerts;
  while (records.length < count) {
    const { docs } = await getDocsFromServer(query(rest, limit(FETCHED_AT_ONCE)));
    records.push(...docs.map(toRecord));
    if (docs.length < FETCHED_AT_ONCE) break;
    rest = query(alerts, startAfter(docs.at(-1)));
  }
  return records;
}

/** The newest `count` matching alerts, newest first. */
export async function fetchAlerts(firebase, { viewer, filters, count }) {
  const queries = visibleAlerts(firebase, viewer, ...matching(filters));
  const found = (await Promise.all(queries.map((each) => fetchPages(each, count)))).flat();
  return [...new Map(found.map((alert) => [alert.id, alert])).values()]
    .sort(newestAlertFirst)
    .slice(0, count);
}

/** Gives how many of them nobody had acknowledged before. */
export async function acknowledgeAlerts(firebase, ids) {
  const answers = await Promise.all(
    chunk(ids, LIMITS.recordsPerCall).map((alertIds) =>
      callFunction(firebase, 'acknowledgeAlerts', { alertIds }),
    ),
  );
  return sum(answers.map(({ acknowledged }) => acknowledged));
}

export const getDeliveryChannels = (firebase) => callFunction(firebase, 'getDeliveryChannels');
