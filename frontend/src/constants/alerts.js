/** How each kind of alert, or of story made from several, looks. */
export const ALERT_LOOKS = {
  left: { label: 'Left', icon: 'exit', tone: 'bad' },
  returned: { label: 'Returned', icon: 'enter', tone: 'good' },
  found: { label: 'Found', icon: 'flag', tone: 'warn' },
  moved: { label: 'Moved', icon: 'swap-horizontal', tone: 'brand' },
  round_trip: { label: 'Left and came back', icon: 'repeat', tone: 'good' },
};

export const REMINDER_LABELS = { left: 'Reminder: still out', returned: 'Reminder: back on site' };
