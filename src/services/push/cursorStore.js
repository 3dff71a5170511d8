import * as z from 'zod';
import { parseJson } from '../../api/parsing';

const CURSOR_KEY = 'push.v1.cursor';

const cursorSchema = z
  .object({ userId: z.string(), afterId: z.int() })
  .nullable()
  .catch(null);

/** Stores `{userId, afterId}`: the last notification handled for that user. */
export const createCursorStore = storage => ({
  /** Resolves to null if no valid cursor is stored. */
  read: async () =>
    cursorSchema.parse(parseJson(await storage.getItem(CURSOR_KEY))),
  write: cursor => storage.setItem(CURSOR_KEY, JSON.stringify(cursor)),
  remove: () => storage.removeItem(CURSOR_KEY),
});
