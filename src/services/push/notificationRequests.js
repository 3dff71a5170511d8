import {
  zDeviceRegistration,
  zNotification,
  zNotificationList,
} from '../../api/generated/schemas';

export const createNotificationRequests = apiClient => ({
  registerDevice: ({ pushToken, platform, signal }) =>
    apiClient.request({
      method: 'PUT',
      url: '/devices',
      data: { pushToken, platform },
      schema: zDeviceRegistration,
      signal,
    }),

  /** Sends nothing after a sign-out, whose logout removes the registration. */
  unregisterDevice: async () => {
    if (await apiClient.getTokenOwnerId()) {
      await apiClient.request({ method: 'DELETE', url: '/devices' });
    }
  },

  listNotifications: async ({ afterId, signal }) => {
    const { data } = await apiClient.request({
      url: '/notifications',
      params: { afterId },
      schema: zNotificationList,
      signal,
    });
    return data;
  },

  streamNotifications: ({ afterId, signal, onNotification }) =>
    apiClient.streamEvents({
      url: '/notifications/stream',
      params: { afterId },
      eventSchemas: { notification: zNotification },
      onEvent: ({ data }) => onNotification(data),
      signal,
    }),
});
