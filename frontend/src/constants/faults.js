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
