const HELD_BACK = {
  cooldown: 'No alert: within the site’s cooldown',
  switched_off: 'No alert: switched off for this site',
  outside_hours: 'No alert: outside the site’s alert hours',
};

/** A movement's `title`, and `remarks` that say why nobody was told at the time. */
export function describeMovement({ type, siteName, heldBack, reportedLate }) {
  return {
    title: `${type === 'left' ? 'Left' : 'Returned to'} ${siteName}`,
    remarks: [HELD_BACK[heldBack], reportedLate && 'Reported late'].filter(Boolean),
  };
}

/** Going from site to site makes two movements at one instant, of which the arrival is the later. */
export function newestMovementFirst(a, b) {
  return b.at - a.at || Number(a.type === 'left') - Number(b.type === 'left');
}
