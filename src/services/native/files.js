import BlobUtil from 'react-native-blob-util';
import { downloadToFile } from './downloadToFile';
import { resolveFilePath, resolveTemporaryPath } from './filePaths';

const { fs } = BlobUtil;

/** `unlink` rejects a missing path on Android. */
const removeIfPresent = async absolutePath => {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
};

/** `mv` needs the destination's directory, and does not overwrite on iOS. */
const prepareDestination = async absolutePath => {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  if (!(await fs.exists(directory))) {
    await fs.mkdir(directory);
  }
  await removeIfPresent(absolutePath);
};

const listFiles = async directoryPrefix => {
  const names = await fs.ls(resolveFilePath(directoryPrefix));
  const pathLists = await Promise.all(
    names.map(async name => {
      const path = directoryPrefix + name;
      return (await fs.isDir(resolveFilePath(path)))
        ? listFiles(`${path}/`)
        : [path];
    }),
  );
  return pathLists.flat();
};

/** Every `path` is relative to one directory in the app's cache. */
export const createFiles = () => {
  // Restarts at every launch, which overwrites what a killed process left.
  let downloadCount = 0;

  return {
    /** Creates `path` only once the download is complete. */
    download: async ({ path, ...request }) => {
      const destination = resolveFilePath(path);
      downloadCount += 1;
      const temporaryPath = resolveTemporaryPath(`${downloadCount}.part`);
      try {
        await downloadToFile({ ...request, absolutePath: temporaryPath });
        await prepareDestination(destination);
        await fs.mv(temporaryPath, destination);
      } finally {
        await removeIfPresent(temporaryPath);
      }
    },
    exists: async path => fs.exists(resolveFilePath(path)),
    writeText: async (path, text) => {
      const destination = resolveFilePath(path);
      await prepareDestination(destination);
      await fs.writeFile(destination, text, 'utf8');
    },
    list: async () =>
      (await fs.exists(resolveFilePath(''))) ? listFiles('') : [],
    remove: async path => removeIfPresent(resolveFilePath(path)),
  };
};
