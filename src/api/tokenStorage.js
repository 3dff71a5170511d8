import * as z from 'zod';
import { zId, zSession } from './generated/schemas';
import { parseJson } from './parsing';
import { createTaskQueue } from './taskQueue';

export const TOKENS_KEY = 'tokens.v1';
export const PENDING_LOGOUTS_KEY = 'pendingLogouts.v1';

const tokensSchema = zSession
  .pick({ accessToken: true, refreshToken: true })
  .extend({ userId: zId });
const storedTokensSchema = tokensSchema.nullable().catch(null);
const pendingLogoutsSchema = z.array(tokensSchema).catch([]);

/**
 * Keeps the session's tokens, and those of ended sessions whose logout has not
 * reached the server, in encrypted storage. Operations run in call order, so a
 * slow write cannot undo a later removal.
 *
 * Tokens are not cached in memory: the iOS keychain is unavailable while the
 * phone is locked, and a failed read then prevents a rotation whose result
 * could not be saved.
 */
export const createTokenStorage = secureStorage => {
  const enqueue = createTaskQueue();

  const readTokens = async () =>
    storedTokensSchema.parse(
      parseJson(await secureStorage.getItem(TOKENS_KEY)),
    );

  const readPendingLogouts = async () =>
    pendingLogoutsSchema.parse(
      parseJson(await secureStorage.getItem(PENDING_LOGOUTS_KEY)),
    );

  const writePendingLogouts = pendingLogouts =>
    pendingLogouts.length > 0
      ? secureStorage.setItem(
          PENDING_LOGOUTS_KEY,
          JSON.stringify(pendingLogouts),
        )
      : secureStorage.removeItem(PENDING_LOGOUTS_KEY);

  return {
    getTokens: () => enqueue(readTokens),

    setTokens: ({ accessToken, refreshToken, user }) =>
      enqueue(() =>
        secureStorage.setItem(
          TOKENS_KEY,
          JSON.stringify({ accessToken, refreshToken, userId: user.id }),
        ),
      ),

    removeTokens: () => enqueue(() => secureStorage.removeItem(TOKENS_KEY)),

    moveTokensToPendingLogouts: () =>
      enqueue(async () => {
        try {
          const tokens = await readTokens();
          if (tokens) {
            await writePendingLogouts([
              ...(await readPendingLogouts()),
              tokens,
            ]);
          }
        } finally {
          await secureStorage.removeItem(TOKENS_KEY);
        }
      }),

    getPendingLogouts: () => enqueue(readPendingLogouts),

    removePendingLogout: ({ refreshToken }) =>
      enqueue(async () => {
        const pendingLogouts = await readPendingLogouts();
        await writePendingLogouts(
          pendingLogouts.filter(tokens => tokens.refreshToken !== refreshToken),
        );
      }),
  };
};
