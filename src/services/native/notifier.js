import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createBufferedEmitter } from '../createEmitter';

const CHANNEL_ID = 'publications';
const PERMISSION_REQUESTED_KEY = 'push.v1.isPermissionRequested';
const ANDROID_13_API_LEVEL = 33;

/**
 * Displays local notifications and reports taps. Call this while the bundle
 * loads: notifee needs its background handler before any component mounts.
 */
export const createNotifier = ({ storage, crashReporter }) => {
  const pressEmitter = createBufferedEmitter();
  const pressedIds = new Set();

  // A tap that starts the app arrives as an event and as the initial notification.
  const emitPress = ({ id, data }) => {
    if (!pressedIds.has(id)) {
      pressedIds.add(id);
      pressEmitter.emit(JSON.parse(data.payload));
    }
  };
  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  };
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  // From version 13, Android reports a permission never asked for as denied.
  const canAskOnAndroid = async () =>
    Platform.OS === 'android' &&
    Platform.Version >= ANDROID_13_API_LEVEL &&
    !(await storage.getItem(PERMISSION_REQUESTED_KEY));

  const mapPermission = async ({ authorizationStatus }) => {
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    const canAsk =
      authorizationStatus === AuthorizationStatus.NOT_DETERMINED ||
      (await canAskOnAndroid());
    return canAsk ? 'undetermined' : 'denied';
  };

  return {
    getPermission: () => notifee.getNotificationSettings().then(mapPermission),
    requestPermission: async () => {
      const settings = await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return mapPermission(settings);
    },
    /** Displaying an `id` again replaces the notification. */
    display: async ({ id, title, body, timestamp, channelName, payload }) => {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
      });
      await notifee.displayNotification({
        id,
        title,
        body,
        data: { payload: JSON.stringify(payload) },
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
          onlyAlertOnce: true,
          showTimestamp: true,
          timestamp,
        },
      });
    },
    cancelAll: () => notifee.cancelDisplayedNotifications(),
    /** `listener` receives the tapped notification's `payload`. */
    onPress: listener => {
      notifee
        .getInitialNotification()
        .then(initial => initial && emitPress(initial.notification))
        .catch(crashReporter.captureError);
      return pressEmitter.subscribe(listener);
    },
  };
};
