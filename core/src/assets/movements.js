import { describeAlert } from '../alerts/story.js';

const HELD_BACK = {
  cooldown: "No alert: within the site's cooldown",
  switched_off: 'No alert: switched off for this site',
  outside_hours: "No alert: outside the site's alert hours",
};

function remarkOn({ heldBack, reportedLate, alertId }) {
  if (reportedLate) return 'No alert: reported late';
  if (!heldBack) return null;
  return alertId ? "The alert waited for the site's alert hours" : HELD_BACK[heldBack];
}

/** A movement's `title`, and a `remark` that says why, if nobody was told at the time. */
export function describeMovement(movement) {
  return { title: describeAlert(movement), remark: remarkOn(movement) };
}

/** Going from site to site makes two movements at one instant, of which the arrival is the later. */
export function newestMovementFirst(a, b) {
  return b.at - a.at || Number(a.type === 'left') - Number(b.type === 'left');
}
