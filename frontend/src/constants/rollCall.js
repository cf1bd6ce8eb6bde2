/** How each result of a roll call looks, in the order in which they are listed. */
export const ROLL_CALL_LOOKS = {
  notHeard: { label: 'Not heard', icon: 'ellipse-outline', tone: 'warn' },
  found: { label: 'Found', icon: 'checkmark-circle', tone: 'good' },
  unexpected: { label: 'Unexpected', icon: 'add-circle', tone: 'brand' },
};
