import { indexSites } from '../geo/siteIndex.js';
import { nextAlertTime } from './alertHours.js';
import { cooldownEnd, isSwitchedOn, markAlerted } from './marks.js';
import { positionOf } from './place.js';

/** Each mark that owes something, with the time that it falls due under the site's present settings. */
function debts({ sites, timeZone, state }) {
  return state.marks.flatMap((mark) => {
    const site = mark.owed && indexSites(sites).byId.get(mark.siteId)?.site;
    if (!site) return [];
    const { type, at, heldBack } = mark.owed;
    const dueAt =
      heldBack === 'cooldown' ? cooldownEnd(site, mark, type) : nextAlertTime(site.alertHours, timeZone, at);
    return [{ site, mark, dueAt }];
  });
}

/** When `followUp` next has something to do for an asset; null when nothing is owed. */
export function nextFollowUpAt({ sites, timeZone, state }) {
  const times = debts({ sites, timeZone, state }).map(({ dueAt }) => dueAt);
  return times.length > 0 ? Math.min(...times) : null;
}

/**
 * Makes good the held-back movements that still stand at `now`. When a cooldown has ended, `reminders` names
 * the earlier alert to repeat. When alert hours have begun, `alerts` has a new "left" with its true `leftAt`.
 */
export function followUp({ sites, timeZone, state, now }) {
  const reminders = [];
  const alerts = [];
  const paid = new Map();
  for (const { site, mark, dueAt } of debts({ sites, timeZone, state })) {
    if (dueAt > now) continue;
    const { type, siteId, at, heldBack } = mark.owed;
    if (!isSwitchedOn(site, type)) {
      paid.set(mark, { ...mark, owed: null });
    } else if (heldBack === 'cooldown') {
      reminders.push({ type, siteId, at: mark[type] });
      paid.set(mark, { ...mark, told: type, owed: null });
    } else {
      const alert = { type, siteId, at: dueAt, leftAt: at, ...positionOf(mark.owed) };
      alerts.push(alert);
      paid.set(mark, markAlerted(site, mark, alert));
    }
  }
  return { state: { ...state, marks: state.marks.map((mark) => paid.get(mark) ?? mark) }, reminders, alerts };
}
