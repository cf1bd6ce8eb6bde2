import { Platform } from 'react-native';
import { askUser, fakeExpoModule, onBoot, permissionResponse, phoneState } from './system';

const AVAILABLE = 2;

/** Registered background tasks by name: `{ type, options }`. */
export const tasks = new Map();
export const watchIds = new Set();

function position() {
  const { position: point, accuracyM, mocked, permissions, speedMps = -1, clockAheadMs = 0 } = phoneState();
  if (permissions.location !== 'granted') throw new Error('Not authorized to use location services');
  const coords = { latitude: point.lat, longitude: point.lng, accuracy: accuracyM, speed: speedMps };
  return Platform.OS === 'android'
    ? { coords, mocked, timestamp: Date.now() - clockAheadMs }
    : { coords, timestamp: Date.now() + 0.25 };
}

function foregroundPermission() {
  const status = phoneState().permissions.location;
  const rough = status === 'approximate';
  const details = {
    ios: { accuracy: rough ? 'reduced' : 'full' },
    android: { accuracy: rough ? 'coarse' : 'fine' },
  };
  return { ...permissionResponse(rough ? 'granted' : status), [Platform.OS]: details[Platform.OS] };
}

const locationModule = fakeExpoModule('ExpoLocation', {
  hasServicesEnabledAsync: async () => !phoneState().locationSwitchedOff,
  getForegroundPermissionsAsync: async () => foregroundPermission(),
  requestForegroundPermissionsAsync: async () => askUser('location'),
  getBackgroundPermissionsAsync: async () => permissionResponse(phoneState().permissions.backgroundLocation),
  requestBackgroundPermissionsAsync: async () => askUser('backgroundLocation'),
  getCurrentPositionAsync: async () => position(),
  watchPositionImplAsync: async (watchId) => position() && watchIds.add(watchId),
  removeWatchAsync: async (watchId) => watchIds.delete(watchId),
  async startLocationUpdatesAsync(name, options) {
    if (Platform.OS === 'android' && options.foregroundService && !phoneState().foreground) {
      throw new Error('A foreground service cannot be started from the background');
    }
    tasks.set(name, { type: 'location', options });
  },
  async stopLocationUpdatesAsync(name) {
    if (!tasks.delete(name)) throw new Error('Task not found');
  },
});

const taskManager = fakeExpoModule('ExpoTaskManager', {
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: async (name) => tasks.has(name),
  notifyTaskFinishedAsync: async (_name, { eventId: finish }) => finish(),
});

fakeExpoModule('ExpoBackgroundTask', {
  getStatusAsync: async () => AVAILABLE,
  registerTaskAsync: async (name, options) => tasks.set(name, { type: 'catchUp', options }),
  unregisterTaskAsync: async (name) => tasks.delete(name),
});

export const taskOfType = (type) =>
  [...tasks].map(([name, task]) => ({ name, ...task })).find((task) => task.type === type);

/** Runs a registered task as the system would, and resolves when the app says that it has finished. */
export const runTask = (type, data) =>
  new Promise((finish) =>
    taskManager.emit(taskManager.EVENT_NAME, {
      data,
      executionInfo: { eventId: finish, taskName: taskOfType(type).name },
    }),
  );

onBoot(() => {
  tasks.clear();
  watchIds.clear();
  let lastUpdateAt = Date.now();
  setInterval(() => {
    for (const watchId of watchIds)
      locationModule.emit('Expo.locationChanged', { watchId, location: position() });
    const options = taskOfType('location')?.options;
    const intervalMs = Platform.OS === 'android' ? options?.timeInterval : options?.deferredUpdatesInterval;
    if (!options || phoneState().withholdsFixes || Date.now() - lastUpdateAt < intervalMs) return;
    lastUpdateAt = Date.now();
    runTask('location', { locations: [position()] });
  }, 1000);
});
