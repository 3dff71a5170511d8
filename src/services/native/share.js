import Share from 'react-native-share';
import { resolveFilePath } from './filePaths';

const createFileUrl = absolutePath =>
  `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;

export const share = {
  /** Resolves to false if the user closes the share sheet. */
  shareFile: async ({ path, mimeType, title }) => {
    const { success } = await Share.open({
      url: createFileUrl(resolveFilePath(path)),
      type: mimeType,
      title,
      subject: title,
      failOnCancel: false,
    });
    return success;
  },
};
