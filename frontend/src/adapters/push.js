import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { stopOf } from './subscriptions';

// app.config.js makes this the channel of every push.
const CHANNEL_ID = 'alerts';
const SHOW_IN_FOREGROUND = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export async function ensureAlertChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Equipment alerts',
    description: 'When equipment leaves a site or returns',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** The PushChannel. Its token is the phone's own APNs or FCM token, behind the name of the platform. */
export function createPushChannel() {
  Notifications.setNotificationHandler({ handleNotification: async () => SHOW_IN_FOREGROUND });

  return {
    async register() {
      if (!(await Notifications.getPermissionsAsync()).granted) return null;
      await ensureAlertChannel();
      const token = await Notifications.getDevicePushTokenAsync();
      return `${Platform.OS}:${token.data}`;
    },

    onReceive: (listener) =>
      stopOf(
        Notifications.addNotificationReceivedListener(({ request: { content } }) =>
          listener({ title: content.title, message: content.body, data: content.data }),
        ),
      ),

    onOpen(listener) {
      function open(response) {
        // Otherwise the next listener would open the same push again.
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      const launchedBy = Notifications.getLastNotificationResponse();
      if (launchedBy) open(launchedBy);
      return stopOf(subscription);
    },
  };
}
