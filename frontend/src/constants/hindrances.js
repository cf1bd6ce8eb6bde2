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

const NOT_STARTED = {
  icon: 'warning',
  summary: "Scanning didn't start",
  message: 'Close Picket and open it again. If it lasts, restart the phone.',
  stopsScanning: true,
};

/** What can go wrong on a phone that is allowed to scan, by the scanner's name for the fault. */
export const FAULT_WORDS = {
  phone: NOT_STARTED,
  signIn: NOT_STARTED,
  radio: {
    icon: 'bluetooth',
    summary: "Bluetooth isn't answering",
    message: 'Picket keeps trying. If it lasts, turn Bluetooth off and on again.',
    stopsScanning: true,
  },
  location: {
    icon: 'location',
    summary: 'No position',
    message: "Check that Location is switched on in the phone's settings.",
    stopsScanning: true,
  },
  weakFix: {
    icon: 'navigate',
    summary: 'Weak GPS signal',
    message: 'Beacons are in range, but the position is too rough to report. It improves outdoors.',
  },
  background: {
    icon: 'walk',
    summary: "Background scanning didn't start",
    message: 'Lift any battery limits on Picket, then open it again.',
  },
  storage: {
    icon: 'file-tray-full',
    summary: "Couldn't store sightings",
    message: 'Free some space on this phone, so that nothing is lost while it is offline.',
  },
  server: {
    icon: 'cloud-offline',
    summary: "Can't reach the server",
    message: 'Sightings wait on this phone, and Picket keeps trying.',
  },
  push: {
    icon: 'notifications-off',
    summary: "Push isn't set up",
    message: 'Picket tries again each time you open it. Alerts still show in the app.',
  },
};
