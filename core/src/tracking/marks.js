// A mark is what people have been told about one asset and one site:
//   left, returned   when the last alert of each type happened, which starts its cooldown
//   told             the type of the last alert or reminder
//   owed             a held-back movement that a follow-up must make good, or null
//   keptUntil        when its cooldowns are over, and it can go if it owes nothing
import { LIMITS, MINUTE_MS } from '../limits.js';
import { isAlertTime } from './alertHours.js';

export const isSwitchedOn = (site, type) =>
  (type === 'left' ? site.alertOnLeave : site.alertOnReturn) !== false;

const cooldownMs = (site) => (site.cooldownMin ?? LIMITS.cooldownMin.default) * MINUTE_MS;

export const cooldownEnd = (site, mark, type) => mark[type] + cooldownMs(site);

export function markAlerted(site, mark, { type, at }) {
  return { ...mark, [type]: at, told: type, owed: null, keptUntil: at + cooldownMs(site) };
}

function reasonToHoldBack(site, timeZone, mark, { type, at }) {
  if (!isSwitchedOn(site, type)) return 'switched_off';
  if (!isAlertTime(site.alertHours, timeZone, at)) return 'outside_hours';
  if (mark[type] !== null && at < cooldownEnd(site, mark, type)) return 'cooldown';
  return null;
}

function isOwed(mark, { type, heldBack }) {
  return heldBack === 'cooldown' ? mark.told !== type : heldBack === 'outside_hours' && type === 'left';
}

const stillMatters = (mark, at) => at < mark.keptUntil || mark.owed !== null;

/** Turns a crossing into a movement, which says whether its alert is held back, and updates the marks. */
export function judgeCrossing({ site, timeZone, marks }, crossing) {
  const { siteId, at } = crossing;
  const before = marks.find((mark) => mark.siteId === siteId) ?? {
    siteId,
    left: null,
    returned: null,
    told: null,
    owed: null,
    keptUntil: at,
  };
  const heldBack = reasonToHoldBack(site, timeZone, before, crossing);
  const movement = { heldBack, reportedLate: false, ...crossing };
  const after = heldBack
    ? { ...before, owed: isOwed(before, movement) ? movement : null }
    : markAlerted(site, before, crossing);
  return { movement, marks: [...marks.filter((mark) => mark !== before && stillMatters(mark, at)), after] };
}

/** Nothing is owed for a boundary that has itself moved past the asset, or is gone. */
export const forgiveMarks = (marks, siteIds) =>
  marks.map((mark) => (siteIds.includes(mark.siteId) ? { ...mark, owed: null } : mark));
