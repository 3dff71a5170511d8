import BlobUtil from 'react-native-blob-util';

/**
 * Resolves a path of the `files` service. react-native-share's Android file
 * provider reaches the cache directory only, and no backup includes it.
 */
export const resolveFilePath = path => {
  if (path.split('/').includes('..')) {
    throw new Error(`path "${path}" leaves the files directory`);
  }
  return `${BlobUtil.fs.dirs.CacheDir}/files/${path}`;
};

/** Resolves a path for an incomplete download, outside the files directory. */
export const resolveTemporaryPath = name =>
  `${BlobUtil.fs.dirs.CacheDir}/downloads/${name}`;
