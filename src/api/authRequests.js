import { ERROR_KIND } from './ApiError';
import { zSession } from './generated/schemas';

/** Whether the server itself refused the credentials. */
export const isCredentialRejection = error =>
  error.kind === ERROR_KIND.unauthenticated;

/** Creates the `/auth` calls on top of an unauthenticated `request`. */
export const createAuthRequests = request => {
  const postForSession = async (url, data) =>
    (await request({ method: 'post', url, data, schema: zSession })).data;

  const postLogin = credentials => postForSession('/auth/login', credentials);

  const postRefresh = ({ refreshToken }) =>
    postForSession('/auth/refresh', { refreshToken });

  const postLogout = ({ accessToken }) =>
    request({ method: 'post', url: '/auth/logout', accessToken });

  const postLogoutWithRefresh = async tokens => {
    try {
      await postLogout(tokens);
    } catch (error) {
      if (!isCredentialRejection(error)) {
        throw error;
      }
      await postLogout(await postRefresh(tokens));
    }
  };

  /** Resolves once the session of `tokens` is no longer valid on the server. */
  const revokeSession = async tokens => {
    try {
      await postLogoutWithRefresh(tokens);
    } catch (error) {
      if (!isCredentialRejection(error)) {
        throw error;
      }
    }
  };

  return { postLogin, postRefresh, revokeSession };
};
