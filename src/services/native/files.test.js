import nodeFs from 'node:fs';
import os from 'node:os';
import nodePath from 'node:path';
import BlobUtil from 'react-native-blob-util';
import { DOWNLOAD_IDLE_TIMEOUT_MS } from './downloadToFile';
import { createFiles } from './files';

// Each operation fails wherever the iOS or the Android implementation does.
jest.mock('react-native-blob-util', () => {
  const { existsSync, promises: fs } = require('node:fs');
  return {
    config: jest.fn(),
    fs: {
      dirs: {},
      exists: async path => existsSync(path),
      isDir: async path => (await fs.stat(path)).isDirectory(),
      ls: path => fs.readdir(path),
      mkdir: path => fs.mkdir(path, { recursive: !existsSync(path) }),
      mv: (source, destination) =>
        fs.link(source, destination).then(() => fs.rm(source)),
      unlink: path => fs.rm(path, { recursive: true }),
      writeFile: fs.writeFile,
    },
  };
});

const PATH = 'briefings/1/Week 1.pdf';
const REQUEST = {
  url: 'https://sheaf.test/briefings/1/pdf',
  headers: { Authorization: 'Bearer token' },
  path: PATH,
};

const files = createFiles();

const readFile = path =>
  nodeFs.readFileSync(`${BlobUtil.fs.dirs.CacheDir}/files/${path}`, 'utf8');

const countCachedFiles = () =>
  nodeFs
    .readdirSync(BlobUtil.fs.dirs.CacheDir, {
      recursive: true,
      withFileTypes: true,
    })
    .filter(entry => entry.isFile()).length;

/** Starts a download whose `body` is already on disk, and returns its controls. */
const startDownload = (body, options) => {
  const transfer = {};
  const task = new Promise((resolve, reject) => {
    transfer.finish = status => resolve({ info: () => ({ status }) });
    transfer.interrupt = () => reject(new Error('Download interrupted.'));
  });
  task.cancel = transfer.interrupt;
  task.progress = listener => {
    transfer.emitProgress = listener;
  };
  transfer.fetch = jest.fn(() => task);
  BlobUtil.config.mockImplementationOnce(({ path }) => {
    nodeFs.mkdirSync(nodePath.dirname(path), { recursive: true });
    nodeFs.writeFileSync(path, body);
    return { fetch: transfer.fetch };
  });
  transfer.result = files.download({ ...REQUEST, ...options });
  return transfer;
};

const completeDownload = (body, status = 200) => {
  const transfer = startDownload(body);
  transfer.finish(status);
  return transfer.result.then(() => transfer);
};

beforeEach(() => {
  jest.useFakeTimers();
  BlobUtil.fs.dirs.CacheDir = nodeFs.mkdtempSync(
    nodePath.join(os.tmpdir(), 'sheaf-files-'),
  );
});

afterEach(() => {
  nodeFs.rmSync(BlobUtil.fs.dirs.CacheDir, { recursive: true });
});

test('downloads with the headers to the named file', async () => {
  const transfer = await completeDownload('%PDF');
  expect(transfer.fetch).toHaveBeenCalledWith(
    'GET',
    REQUEST.url,
    REQUEST.headers,
  );
  expect(readFile(PATH)).toBe('%PDF');
});

test('reports progress only for a known total', async () => {
  const onProgress = jest.fn();
  const transfer = startDownload('%PDF', { onProgress });
  transfer.emitProgress(0, -1);
  transfer.emitProgress(50, 200);
  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('a running download does not exist yet', async () => {
  startDownload('%P');
  expect(await files.exists(PATH)).toBe(false);
  expect(await files.list()).toEqual([]);
});

test.each([401, 404])('status %i rejects and leaves no file', async status => {
  await expect(completeDownload('{}', status)).rejects.toMatchObject({
    name: 'DownloadError',
    status,
  });
  expect(countCachedFiles()).toBe(0);
});

test('an interrupted download rejects and leaves no file', async () => {
  const transfer = startDownload('%P');
  transfer.interrupt();
  await expect(transfer.result).rejects.toMatchObject({
    name: 'DownloadError',
    status: undefined,
  });
  expect(countCachedFiles()).toBe(0);
});

test('cancels a stalled download', async () => {
  const transfer = startDownload('%P');
  jest.advanceTimersByTime(DOWNLOAD_IDLE_TIMEOUT_MS);
  await expect(transfer.result).rejects.toThrow('no complete response');
});

test('does not cancel a slow download that progresses', async () => {
  const transfer = startDownload('%PDF');
  jest.advanceTimersByTime(DOWNLOAD_IDLE_TIMEOUT_MS - 1);
  transfer.emitProgress(1, 4);
  jest.advanceTimersByTime(DOWNLOAD_IDLE_TIMEOUT_MS - 1);
  transfer.finish(200);
  await transfer.result;
  expect(await files.exists(PATH)).toBe(true);
});

test('a second download replaces the file only if it succeeds', async () => {
  await completeDownload('first');
  await expect(completeDownload('{}', 404)).rejects.toThrow('404');
  expect(readFile(PATH)).toBe('first');
  await completeDownload('second');
  expect(readFile(PATH)).toBe('second');
});

test('writeText replaces a longer file', async () => {
  await files.writeText('exports/wheat.csv', 'a much longer text');
  await files.writeText('exports/wheat.csv', '€ 228');
  expect(readFile('exports/wheat.csv')).toBe('€ 228');
});

test('lists nested files and removes them, also twice', async () => {
  await files.writeText('a/b/nested.csv', '1');
  await files.writeText('top.csv', '2');
  expect(await files.list()).toEqual(['a/b/nested.csv', 'top.csv']);
  await files.remove('top.csv');
  await files.remove('top.csv');
  expect(await files.list()).toEqual(['a/b/nested.csv']);
});

test('refuses a path outside the files directory', async () => {
  await expect(files.writeText('../other.csv', '')).rejects.toThrow(
    'leaves the files directory',
  );
});
