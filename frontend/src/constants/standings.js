export const STANDING_LOOKS = {
  hindered: { label: 'Needs a look', icon: 'warning', tone: 'warn' },
  silent: { label: 'Silent', icon: 'time', tone: 'quiet' },
  scanning: { label: 'Scanning', icon: 'radio', tone: 'good' },
  signed_out: { label: 'Signed out', icon: 'log-out', tone: 'quiet' },
};
