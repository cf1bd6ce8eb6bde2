export const PERMISSION_LOOKS = {
  bluetooth: { icon: 'radio', label: 'Nearby devices', question: 'find nearby devices' },
  location: { icon: 'location', label: 'Precise location', question: "use this phone's location" },
  backgroundLocation: {
    icon: 'walk',
    label: 'Background location',
    question: 'use your location all the time',
  },
  notifications: { icon: 'notifications', label: 'Notifications', question: 'send you notifications' },
};
