/** How each status looks, in the order in which they are listed. */
export const STATUS_LOOKS = {
  on_site: { label: 'On site', icon: 'checkmark-circle', tone: 'good' },
  off_site: { label: 'Off site', icon: 'exit', tone: 'bad' },
  unknown: { label: 'Unknown', icon: 'help-circle', tone: 'quiet' },
};
