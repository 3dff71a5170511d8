import { NO_CONTENT, StubError, createJsonResponse } from '../responses.js';

export const STUB_RESET_CODE = '12345678';

const createProfile = ({
  id,
  email,
  displayName,
  company,
  entitlements,
  isDisabled,
  deletionRequestedAt,
}) => ({
  id,
  email,
  displayName,
  company,
  entitlements,
  isDisabled,
  deletionRequestedAt,
});

const findUser = (state, email) =>
  state.users.find(user => user.email === email.trim().toLowerCase());

export const issueSession = (state, user) => {
  state.issuedTokenCount += 1;
  const accessToken = `access-${state.issuedTokenCount}`;
  const refreshToken = `refresh-${state.issuedTokenCount}`;
  state.accessTokens.set(accessToken, user);
  state.refreshTokens.set(refreshToken, user);
  return { accessToken, refreshToken, user: createProfile(user) };
};

export const publicRoutes = {
  'GET /healthz': () => NO_CONTENT,

  'GET /readyz': () => NO_CONTENT,

  'POST /auth/login': ({ state, body }) => {
    const user = findUser(state, body.email);
    if (user?.password !== body.password) {
      throw new StubError(
        401,
        'unauthenticated',
        'email or password is incorrect',
      );
    }
    return createJsonResponse(issueSession(state, user));
  },

  'POST /auth/refresh': ({ state, faults, body }) => {
    const user = state.refreshTokens.get(body.refreshToken);
    if (!user || faults.unauthenticated) {
      throw new StubError(401, 'unauthenticated', 'refreshToken is not valid');
    }
    return createJsonResponse(issueSession(state, user));
  },

  'POST /auth/password-reset': () => ({ status: 202 }),

  'POST /auth/password-reset/confirm': ({ state, body }) => {
    const user = findUser(state, body.email);
    if (!user || body.code !== STUB_RESET_CODE) {
      const message = 'code is wrong or expired';
      throw new StubError(422, 'validation_failed', message, [
        { field: 'code', message },
      ]);
    }
    user.password = body.password;
    return NO_CONTENT;
  },
};

export const accountRoutes = {
  'POST /auth/logout': ({ state, user, accessToken }) => {
    state.accessTokens.delete(accessToken);
    Object.assign(user, { conversations: [], device: null });
    return NO_CONTENT;
  },

  'GET /me': ({ user }) => createJsonResponse(createProfile(user)),

  'POST /me/deletion': ({ user }) => {
    if (user.deletionRequestedAt) {
      throw new StubError(409, 'conflict', 'deletion is already requested');
    }
    user.deletionRequestedAt = new Date().toISOString();
    return createJsonResponse(createProfile(user));
  },
};
