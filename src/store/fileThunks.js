import {
  ApiError,
  createStatusError,
  ERROR_KIND,
  toApiError,
} from '../api/ApiError';
import { DownloadError } from '../services/DownloadError';
import { selectDataOwner } from './slices/sessionSlice';

/** Removes every downloaded PDF and exported file. */
export const removeAllFiles =
  () =>
  async (_dispatch, _getState, { services: { files, crashReporter } }) => {
    try {
      const paths = await files.list();
      await Promise.all(paths.map(path => files.remove(path)));
    } catch (error) {
      crashReporter.captureError(error);
    }
  };

const normalizeDownloadError = error => {
  if (!(error instanceof DownloadError)) {
    return toApiError(error);
  }
  return error.status
    ? createStatusError(error.status)
    : new ApiError(ERROR_KIND.network, error.message);
};

const hasKeptAccess = (previousUser, user) =>
  user?.id === previousUser.id &&
  previousUser.entitlements.every(code => user.entitlements.includes(code));

/**
 * Downloads the server path `url` to the file `path`, and rejects with an
 * `ApiError`. A download that outlasts a sign-out or a revocation leaves no file.
 */
export const downloadFile =
  ({ url, path, onProgress }) =>
  async (_dispatch, getState, { apiClient, services: { files } }) => {
    const requester = selectDataOwner(getState());
    try {
      await apiClient.runWithAccessToken(async accessToken => {
        await files.download({
          url: apiClient.resolveUrl(url),
          headers: { Authorization: `Bearer ${accessToken}` },
          path,
          onProgress,
        });
        if (!hasKeptAccess(requester, selectDataOwner(getState()))) {
          await files.remove(path);
          throw new ApiError(
            ERROR_KIND.aborted,
            `access ended while downloading ${url}`,
          );
        }
      });
    } catch (error) {
      throw normalizeDownloadError(error);
    }
  };
