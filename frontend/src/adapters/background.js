import { MINUTE_MS, SECOND_MS } from '@picket/core';
import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { palettes } from '../theme';
import { lifecycle } from './lifecycle';
import { toFix } from './location';

// Phones remember tasks by these names across updates.
const LOCATION_TASK = 'picket-location-scan';
const CATCH_UP_TASK = 'picket-catch-up-scan';

const CATCH_UP_MINUTES = 15;
const INTERVAL_MS = { moving: 15 * SECOND_MS, resting: MINUTE_MS };
const LONGEST_SILENCE_MS = 2 * MINUTE_MS;

const FOREGROUND_SERVICE = {
  notificationTitle: 'Picket is listening for equipment',
  notificationBody: 'Your position is sent only when a company beacon is near.',
  notificationColor: palettes.light.fill,
};

const UPDATE_OPTIONS = {
  android: (pace) => ({
    accuracy: Location.Accuracy.High,
    timeInterval: INTERVAL_MS[pace],
    distanceInterval: 0,
    // Android refuses this option from the background. Without it, a running service stays and the pace changes.
    ...(lifecycle.isForeground() && { foregroundService: FOREGROUND_SERVICE }),
  }),
  // No distance: since 16.4, iOS may suspend an app whose updates have a distance filter.
  ios: (pace) => ({
    // There is no time interval, so only a lower accuracy rests the GPS.
    accuracy: pace === 'resting' ? Location.Accuracy.Balanced : Location.Accuracy.High,
    deferredUpdatesInterval: INTERVAL_MS[pace],
    pausesUpdatesAutomatically: false,
  }),
};

export function createBackground() {
  let silenceTimer;

  return {
    define(run) {
      function runWith(fixes) {
        clearTimeout(silenceTimer);
        // An iPhone that lies still may be given no fix at all, but its timers go on.
        if (Platform.OS === 'ios')
          silenceTimer = setTimeout(() => runWith([]).catch(console.error), LONGEST_SILENCE_MS);
        return run({ fixes });
      }

      TaskManager.defineTask(LOCATION_TASK, async ({ data, error }) => {
        if (error) throw new Error(error.message);
        await runWith(data.locations.map(toFix));
      });
      TaskManager.defineTask(CATCH_UP_TASK, async () => {
        await runWith([]);
        return BackgroundTask.BackgroundTaskResult.Success;
      });
    },

    async start({ pace }) {
      await Location.startLocationUpdatesAsync(LOCATION_TASK, UPDATE_OPTIONS[Platform.OS](pace));
      await BackgroundTask.registerTaskAsync(CATCH_UP_TASK, { minimumInterval: CATCH_UP_MINUTES });
    },

    async stop() {
      if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK))
        await Location.stopLocationUpdatesAsync(LOCATION_TASK);
      clearTimeout(silenceTimer);
      await BackgroundTask.unregisterTaskAsync(CATCH_UP_TASK);
    },
  };
}
