const SCANNING_OFF = 'Scanning off';
const OFF_IN_BACKGROUND = 'Scanning off in the background';

/** Each hindrance in words: `title` and `message` for the phone's user, and `summary` for lists. */
export const HINDRANCE_WORDS = {
  switched_off: {
    icon: 'power',
    title: SCANNING_OFF,
    message: 'You switched scanning off. Alerts still arrive.',
    summary: 'Switched off',
    chosen: true,
  },
  paused: {
    icon: 'moon',
    title: 'Scanning paused',
    message: 'It starts again by itself. Alerts still arrive.',
    summary: 'Paused',
    chosen: true,
  },
  no_bluetooth: {
    icon: 'bluetooth',
    title: SCANNING_OFF,
    message: "This phone has no Bluetooth Low Energy, so it can't hear beacons.",
    summary: 'No Bluetooth',
  },
  bluetooth_denied: {
    icon: 'bluetooth',
    title: SCANNING_OFF,
    message: 'Picket needs Bluetooth access to hear beacons.',
    summary: 'No Bluetooth access',
    permission: 'bluetooth',
  },
  location_denied: {
    icon: 'location',
    title: SCANNING_OFF,
    message: 'Picket needs location access to tell where a beacon is.',
    summary: 'No location access',
    permission: 'location',
  },
  location_approximate: {
    icon: 'location',
    title: SCANNING_OFF,
    message: 'Allow precise location. A rough one can be kilometres out.',
    summary: 'No precise location',
    permission: 'location',
  },
  bluetooth_off: {
    icon: 'bluetooth',
    title: 'Bluetooth is off',
    message: 'Turn it on so this phone can hear beacons.',
    summary: 'Bluetooth off',
  },
  background_denied: {
    icon: 'walk',
    title: OFF_IN_BACKGROUND,
    message: 'Allow location all the time, so Picket can scan from your pocket.',
    summary: 'No background location',
    permission: 'backgroundLocation',
  },
  notifications_denied: {
    icon: 'notifications-off',
    title: OFF_IN_BACKGROUND,
    message: 'Allow notifications, so Picket can alert you and scan from your pocket.',
    summary: 'No notifications',
    permission: 'notifications',
  },
};
