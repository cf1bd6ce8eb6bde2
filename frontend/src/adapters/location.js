import { SECOND_MS } from '@picket/core';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

// Without a distance of 0, Android reports only after the phone has moved.
const PRECISE = {
  accuracy: Location.Accuracy.High,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

export const toFix = ({ coords, timestamp, mocked = false }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  at: Math.round(timestamp),
  mocked,
  // An unknown speed is -1 on iOS and 0 on Android.
  ...(coords.speed > 0 && { speedMps: coords.speed }),
});

// Android may date a fix by the satellites, and beacons are heard by the phone's clock, which can be minutes out.
// What it gives on request is at most a second old. iOS may give an old fix, but dates it by the phone's clock.
const toLiveFix = (position) =>
  toFix(Platform.OS === 'android' ? { ...position, timestamp: Date.now() } : position);

export const location = {
  current: async () => toLiveFix(await Location.getCurrentPositionAsync(PRECISE)),

  watch(onFix, onError) {
    let watching = true;
    const started = Location.watchPositionAsync(
      PRECISE,
      (position) => watching && onFix(toLiveFix(position)),
      (reason) => onError(new Error(reason)),
    ).catch((error) => void onError(error));

    return () => {
      watching = false;
      started.then((subscription) => subscription?.remove());
    };
  },
};
