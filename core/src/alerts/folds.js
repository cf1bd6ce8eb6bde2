import { MINUTE_MS } from '../limits.js';
import { groupBy } from '../lists.js';
import { inOrderOfEvents } from './story.js';

// A phone that was offline uploads a whole day at once, so one upload can hold many movements.
const ONE_MOVEMENT_MS = 2 * MINUTE_MS;

export const newestAlertFirst = (a, b) => inOrderOfEvents(b, a) || (a.id < b.id ? 1 : -1);

/**
 * Gathers the alerts of each movement, newest first: `{ id, groupId, from, to, alerts }`. In a movement, one
 * phone saw some assets make the same crossings at nearly the same time.
 */
export function foldAlerts(alerts) {
  const moments = groupBy(
    [...alerts].sort(newestAlertFirst),
    ({ groupId, assetId, createdAt }) => `${groupId} ${assetId} ${createdAt}`,
  );
  const folds = [];
  const growing = new Map();
  for (const moment of moments.values()) {
    const [{ id, groupId, assetId, createdAt }] = moment;
    const crossings = `${groupId} ${moment.map(({ type, siteId }) => `${type} ${siteId}`)}`;
    let open = growing.get(crossings);
    if (!open || open.fold.from - createdAt > ONE_MOVEMENT_MS || open.assetIds.has(assetId)) {
      open = { fold: { id, groupId, to: createdAt, alerts: [] }, assetIds: new Set() };
      growing.set(crossings, open);
      folds.push(open.fold);
    }
    open.fold.alerts.push(...moment);
    open.fold.from = createdAt;
    open.assetIds.add(assetId);
  }
  return folds;
}

/**
 * The folds among the newest `count` alerts. When there are `more`, a fold that may go on past the cut is left
 * for the next page, so that forty tools never read as twelve.
 */
export function pageOfFolds(alerts, count) {
  const newest = [...alerts].sort(newestAlertFirst);
  const folds = foldAlerts(newest.slice(0, count));
  const next = newest[count];
  if (!next) return { folds, more: false };
  const firstCut = folds.findIndex(({ from }) => from - next.createdAt <= ONE_MOVEMENT_MS);
  return { folds: firstCut < 0 ? folds : folds.slice(0, firstCut), more: true };
}
