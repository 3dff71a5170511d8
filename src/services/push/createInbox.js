import { createTaskQueue } from '../../api/taskQueue';
import { createCursorStore } from './cursorStore';

/**
 * Passes each notification to `handleNotification` once, whether the stream, a
 * poll or both deliver it. Operations run one at a time, in call order.
 */
export const createInbox = ({ storage, handleNotification }) => {
  const cursorStore = createCursorStore(storage);
  const enqueue = createTaskQueue();

  return {
    deliver: (userId, notification) =>
      enqueue(async () => {
        const cursor = await cursorStore.read();
        if (cursor?.userId === userId && notification.id > cursor.afterId) {
          // The cursor advances last, so that a failed delivery is repeated.
          await handleNotification(notification);
          await cursorStore.write({ userId, afterId: notification.id });
        }
      }),
    rewindCursor: (userId, afterId) =>
      enqueue(async () => {
        if ((await cursorStore.read())?.userId === userId) {
          await cursorStore.write({ userId, afterId });
        }
      }),
    readCursor: () => enqueue(cursorStore.read),
    writeCursor: cursor => enqueue(() => cursorStore.write(cursor)),
    removeCursor: () => enqueue(cursorStore.remove),
  };
};
