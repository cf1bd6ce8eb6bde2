import { Platform } from 'react-native';
import { askUser, fakeExpoModule, onBoot, permissionResponse, phoneState } from './system';

export const channels = new Map();
let lastResponse = null;

function notification({ title, message, data }) {
  const payload = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
  return { request: { content: { title, body: message, ...payload } } };
}

fakeExpoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: async () => permissionResponse(phoneState().permissions.notifications),
  requestPermissionsAsync: async () =>
    (Platform.OS === 'ios' || channels.size > 0) && askUser('notifications'),
});
fakeExpoModule('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: async (id, channel) => channels.set(id, channel),
});
fakeExpoModule('ExpoNotificationChannelGroupManager', {});
fakeExpoModule('ExpoPushTokenManager', {
  getDevicePushTokenAsync: async () => phoneState().pushToken.split(':')[1],
});
fakeExpoModule('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: async () => null });

const emitter = fakeExpoModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
});

onBoot(({ signals }) => {
  channels.clear();
  lastResponse = null;
  signals.pushReceived.listen((push) => emitter.emit('onDidReceiveNotification', notification(push)));
  signals.pushOpened.listen((data) => {
    lastResponse = { notification: notification({ data }) };
    emitter.emit('onDidReceiveNotificationResponse', lastResponse);
  });
});
