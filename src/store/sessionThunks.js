import { toApiError } from '../api/ApiError';
import { userDataCleared } from './actions';
import { baseApi } from './baseApi';
import { removeAllFiles } from './fileThunks';
import { refreshContent } from './refreshContent';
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

/** Reconciles the rehydrated session with the tokens in encrypted storage. */
export const restoreSession =
  () =>
  async (dispatch, getState, { apiClient, services }) => {
    try {
      if (!selectDataOwner(getState())) {
        // The iOS keychain keeps the tokens of an earlier installation.
        await Promise.all([
          apiClient.discardTokens(),
          dispatch(removeAllFiles()),
        ]);
      } else if (!(await apiClient.hasTokens())) {
        dispatch(sessionExpired());
      }
    } catch (error) {
      // Unreadable tokens are not missing: a locked iPhone hides its keychain.
      services.crashReporter.captureError(error);
    }
    dispatch(sessionRestored());
  };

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
    dispatch(refreshContent());
    return user;
  };

/** Sends the logouts of sessions that have already ended on the device. */
export const sendPendingLogouts =
  () =>
  (_dispatch, _getState, { apiClient, services }) =>
    apiClient.sendPendingLogouts().catch(services.crashReporter.captureError);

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
