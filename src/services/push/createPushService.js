import { ApiError, ERROR_KIND } from '../../api/ApiError';
import { createEmitter } from '../createEmitter';
import { createInbox } from './createInbox';
import { createNotificationContent } from './createNotificationContent';
import { maintainConnection } from './maintainConnection';
import { createNotificationRequests } from './notificationRequests';

const INSTALLATION_TOKEN_KEY = 'push.v1.installationToken';

/**
 * Creates the PushService. It uses no vendor: notifications arrive from the
 * server's stream in the foreground, and from polls that the OS schedules
 * otherwise. Both resume at one stored cursor.
 */
export const createPushService = ({
  apiClient,
  appState,
  crashReporter,
  createBackgroundFetch,
  createUuid,
  network,
  notifier,
  platform,
  storage,
}) => {
  const requests = createNotificationRequests(apiClient);
  const receiveEmitter = createEmitter();
  let closeConnection = null;

  const hasPermission = async () =>
    (await notifier.getPermission()) === 'granted';

  const inbox = createInbox({
    storage,
    handleNotification: async notification => {
      if (await hasPermission()) {
        await notifier.display(createNotificationContent(notification));
      }
      receiveEmitter.emit(notification);
    },
  });

  /** A failed request is routine: the next connection or poll repeats it. */
  const reportUnexpectedError = error => {
    if (
      !(error instanceof ApiError) ||
      error.kind === ERROR_KIND.invalidResponse
    ) {
      crashReporter.captureError(error);
    }
  };

  const fetchMissedNotifications = async ({ userId, afterId }, signal) => {
    const { items, latestId } = await requests.listNotifications({
      afterId,
      signal,
    });
    // A server restored from a backup issues lower ids again.
    if (latestId < afterId) {
      await inbox.rewindCursor(userId, latestId);
    }
    for (const notification of items) {
      await inbox.deliver(userId, notification);
    }
  };

  const pollNotifications = async () => {
    const cursor = await inbox.readCursor();
    // iOS refuses to read the tokens while the phone is locked.
    const userId = await apiClient.getTokenOwnerId().catch(() => null);
    if (userId && cursor?.userId === userId && (await hasPermission())) {
      await fetchMissedNotifications(cursor);
    }
  };

  const backgroundFetch = createBackgroundFetch(() =>
    pollNotifications().catch(reportUnexpectedError),
  );

  const registerDevice = async signal => {
    const pushToken =
      (await storage.getItem(INSTALLATION_TOKEN_KEY)) ?? createUuid();
    await storage.setItem(INSTALLATION_TOKEN_KEY, pushToken);
    await requests.registerDevice({ pushToken, platform, signal });
  };

  /** A user without a cursor starts at the newest notification, not the backlog. */
  const synchronizeCursor = async (userId, signal) => {
    const cursor = await inbox.readCursor();
    if (cursor?.userId === userId) {
      await fetchMissedNotifications(cursor, signal);
    } else {
      const { latestId } = await requests.listNotifications({ signal });
      await inbox.writeCursor({ userId, afterId: latestId });
    }
    return inbox.readCursor();
  };

  const readStream = async (userId, controller) => {
    const { signal } = controller;
    const cursor = await synchronizeCursor(userId, signal);
    let deliveries = Promise.resolve();
    await requests
      .streamNotifications({
        afterId: cursor?.afterId,
        signal,
        onNotification: notification => {
          // A failed delivery skips the later ones and ends the connection, so
          // the cursor never passes it.
          deliveries = deliveries.then(() =>
            inbox.deliver(userId, notification),
          );
          deliveries.catch(() => controller.abort());
        },
      })
      .finally(() => deliveries);
  };

  const register = async userId => {
    let isDeviceRegistered = false;
    const connect = async controller => {
      if (!isDeviceRegistered) {
        await registerDevice(controller.signal);
        isDeviceRegistered = true;
      }
      await readStream(userId, controller);
    };

    closeConnection?.();
    closeConnection = maintainConnection({
      appState,
      network,
      connect: controller => connect(controller).catch(reportUnexpectedError),
    });
    await backgroundFetch.start();
  };

  const unregister = async () => {
    closeConnection?.();
    closeConnection = null;
    await Promise.all([
      // Runs after a delivery in progress, so that it is cancelled too.
      inbox.removeCursor().then(notifier.cancelAll),
      backgroundFetch.stop(),
      requests.unregisterDevice().catch(reportUnexpectedError),
    ]);
  };

  return {
    getPermission: notifier.getPermission,
    requestPermission: notifier.requestPermission,
    register,
    unregister,
    onReceive: receiveEmitter.subscribe,
    onOpen: notifier.onPress,
  };
};
