import BlobUtil from 'react-native-blob-util';
import { DownloadError } from '../DownloadError';

export const DOWNLOAD_IDLE_TIMEOUT_MS = 20_000;

/**
 * Writes the response body to `absolutePath`, and rejects unless it is a
 * complete 200 response. blob-util itself resolves for any status, and has no
 * read timeout for files on Android.
 */
export const downloadToFile = async ({
  url,
  headers,
  absolutePath,
  onProgress,
}) => {
  const task = BlobUtil.config({ path: absolutePath }).fetch(
    'GET',
    url,
    headers,
  );
  let idleTimer;
  const restartIdleTimer = () => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => task.cancel(), DOWNLOAD_IDLE_TIMEOUT_MS);
  };

  restartIdleTimer();
  task.progress((receivedByteCount, totalByteCount) => {
    restartIdleTimer();
    if (totalByteCount > 0) {
      onProgress?.(receivedByteCount / totalByteCount);
    }
  });

  const response = await task
    .catch(cause => {
      throw new DownloadError({ cause });
    })
    .finally(() => clearTimeout(idleTimer));
  const { status } = response.info();
  if (status !== 200) {
    throw new DownloadError({ status });
  }
};
