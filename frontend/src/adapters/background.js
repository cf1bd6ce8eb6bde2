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

const FOREGROUND_SERVICE = {
  notificationTitle: 'Picket is listening for equipment',
  notificationBody: 'Your position is sent only when a company beacon is near.',
  notificationColor: palettes.light.fill,
};

function updateOptions(pace) {
  // iOS has no time interval, so only a lower accuracy rests its GPS.
  const coarse = pace === 'resting' && Platform.OS === 'ios';
  return {
    accuracy: coarse ? Location.Accuracy.Balanced : Location.Accuracy.High,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    [Platform.OS === 'ios' ? 'deferredUpdatesInterval' : 'timeInterval']: INTERVAL_MS[pace],
    // Android refuses this option from the background. Without it, a running service stays and the pace changes.
    ...(lifecycle.isForeground() && { foregroundService: FOREGROUND_SERVICE }),
  };
}

export function createBackground() {
  let stopFollowingLifecycle = () => {};
  const startUpdates = (pace) => Location.startLocationUpdatesAsync(LOCATION_TASK, updateOptions(pace));

  return {
    define(run) {
      TaskManager.defineTask(LOCATION_TASK, async ({ data, error }) => {
        if (error) throw new Error(error.message);
        await run({ fixes: data.locations.map(toFix) });
      });
      TaskManager.defineTask(CATCH_UP_TASK, async () => {
        await run({ fixes: [] });
        return BackgroundTask.BackgroundTaskResult.Success;
      });
    },

    async start({ pace }) {
      stopFollowingLifecycle();
      // Every return to the app is a chance to bring back a service that Android has ended.
      stopFollowingLifecycle = lifecycle.subscribe(
        (foreground) => foreground && startUpdates(pace).catch(console.error),
      );
      await BackgroundTask.registerTaskAsync(CATCH_UP_TASK, { minimumInterval: CATCH_UP_MINUTES });
      await startUpdates(pace);
    },

    async stop() {
      stopFollowingLifecycle();
      await BackgroundTask.unregisterTaskAsync(CATCH_UP_TASK);
      if (await TaskManager.isTaskRegisteredAsync(LOCATION_TASK))
        await Location.stopLocationUpdatesAsync(LOCATION_TASK);
    },
  };
}
