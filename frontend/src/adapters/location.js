import { SECOND_MS } from '@picket/core';
import * as Location from 'expo-location';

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
});

export const location = {
  current: async () => toFix(await Location.getCurrentPositionAsync(PRECISE)),

  watch(onFix, onError) {
    let watching = true;
    const started = Location.watchPositionAsync(
      PRECISE,
      (position) => watching && onFix(toFix(position)),
      (reason) => onError(new Error(reason)),
    ).catch((error) => void onError(error));

    return () => {
      watching = false;
      started.then((subscription) => subscription?.remove());
    };
  },
};
