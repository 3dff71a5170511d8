import { ERROR_KIND } from '../api/ApiError';
import { downloadFile } from './fileThunks';
import { refetchQuery } from './refreshContent';
import { selectIsOffline } from './slices/connectivitySlice';

const ACCESS_ERROR_KINDS = [ERROR_KIND.notFound, ERROR_KIND.notEntitled];

const removeOtherFiles = async (files, directory, keptPath) => {
  const paths = (await files.list()).filter(
    path => path.startsWith(directory) && path !== keptPath,
  );
  await Promise.all(paths.map(path => files.remove(path)));
};

/**
 * Resolves with the path of the briefing's current PDF, which is downloaded
 * once per `contentVersion`, or with null if it is missing while offline.
 * Rejects with an API error.
 */
export const prepareBriefingPdf =
  ({ briefing, fileName, onProgress }) =>
  async (dispatch, getState, { services: { files } }) => {
    const isOffline = selectIsOffline(getState());
    // A correction or withdrawal sends no notification, so `briefing` may be stale.
    const { data, error } = isOffline
      ? {}
      : await dispatch(refetchQuery('getBriefing', briefing.id));
    if (ACCESS_ERROR_KINDS.includes(error?.kind)) {
      throw error;
    }

    const { id, contentVersion, pdfUrl } = data ?? briefing;
    const directory = `briefings/${id}/`;
    const path = `${directory}${contentVersion}/${fileName}`;
    if (await files.exists(path)) {
      return path;
    }
    if (isOffline) {
      return null;
    }
    if (error) {
      throw error;
    }
    await dispatch(downloadFile({ url: pdfUrl, path, onProgress }));
    await removeOtherFiles(files, directory, path);
    return path;
  };
