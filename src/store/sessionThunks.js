import { toApiError } from '../api/ApiError';
import { userDataCleared } from './actions';
import { baseApi } from './baseApi';
import { removeAllFiles } from './fileThunks';
import { fetchContent } from './refreshContent';
import {
  selectDataOwner,
  sessionExpired,
  sessionRestored,
  signedIn,
  signedOut,
} from './slices/sessionSlice';

const clearUserData = () => dispatch => {
  dispatch(signedOut());
  dispatch(userDataCleared());
  dispatch(baseApi.util.resetApiState());
  return dispatch(removeAllFiles());
};

/**
 * Reconciles the rehydrated session with encrypted storage. Tokens that do not
 * belong to the stored user are wiped: the iOS keychain outlasts an uninstall.
 */
export const restoreSession =
  () =>
  async (dispatch, getState, { apiClient, services }) => {
    const user = selectDataOwner(getState());
    try {
      if (!user || user.id !== (await apiClient.getTokenOwnerId())) {
        dispatch(sessionExpired());
        await apiClient.discardTokens();
      }
    } catch (error) {
      // Unreadable tokens are not missing: a locked iPhone hides its keychain.
      services.crashReporter.captureError(error);
    }
    dispatch(sessionRestored());
    if (!user) {
      await dispatch(removeAllFiles());
    }
  };

/** Sends the logouts of sessions that have already ended on the device. */
export const sendPendingLogouts =
  () =>
  (_dispatch, _getState, { apiClient, services }) =>
    apiClient.sendPendingLogouts().catch(services.crashReporter.captureError);

/** Resolves with the user, or rejects with an `ApiError`. */
export const signIn =
  ({ email, password }) =>
  async (dispatch, getState, { apiClient }) => {
    const user = await apiClient
      .startSession({ email, password })
      .catch(error => {
        throw toApiError(error);
      });
    if (selectDataOwner(getState())?.id !== user.id) {
      await dispatch(clearUserData());
    }
    dispatch(signedIn(user));
    dispatch(fetchContent());
    dispatch(sendPendingLogouts());
    return user;
  };

/**
 * Clears the device at once, without waiting for the network. The logout then
 * removes the session's conversations and push registration on the server.
 */
export const signOut =
  () =>
  async (dispatch, _getState, { apiClient, services }) => {
    await Promise.all([
      dispatch(clearUserData()),
      apiClient.endSession().catch(services.crashReporter.captureError),
    ]);
    dispatch(sendPendingLogouts());
  };
