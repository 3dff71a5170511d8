import { DownloadError } from '../../src/services/DownloadError';
import { createMemoryBackingStore, createNamespace } from './backingStore';
import { createFakeNetwork } from './network';

const encodeBinaryString = bytes =>
  Array.from(bytes, byte => String.fromCharCode(byte)).join('');

const decodeBinaryString = text =>
  Uint8Array.from(text, character => character.charCodeAt(0));

export const createFakeFiles = (
  backingStore = createMemoryBackingStore(),
  network = createFakeNetwork(),
) => {
  const namespace = createNamespace(backingStore, 'files');
  const downloadRequests = [];
  let fetchResponse = (url, options) => fetch(url, options);

  const fetchBytes = async (url, headers) => {
    if (network.getReachability() === false) {
      throw new Error('network is unreachable');
    }
    const response = await fetchResponse(url, { headers });
    const bytes = new Uint8Array(await response.arrayBuffer());
    return { status: response.status, bytes };
  };

  const writeBytes = (path, bytes) =>
    namespace.setItem(path, encodeBinaryString(bytes));
  const readBytes = path => decodeBinaryString(namespace.getItem(path));

  return {
    download: async ({ url, headers, path, onProgress }) => {
      downloadRequests.push({ url, headers, path });
      const { status, bytes } = await fetchBytes(url, headers).catch(cause => {
        throw new DownloadError({ cause });
      });
      if (status !== 200) {
        throw new DownloadError({ status });
      }
      onProgress?.(1);
      writeBytes(path, bytes);
    },
    exists: async path => namespace.getItem(path) !== null,
    writeText: async (path, text) =>
      writeBytes(path, new TextEncoder().encode(text)),
    list: async () => namespace.getAllKeys(),
    remove: async path => namespace.removeItem(path),

    // Test controls
    readBytes,
    readText: path =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(readBytes(path)),
    getDownloadRequests: () => downloadRequests,
    /** Replaces `fetch` for downloads. */
    setFetch: replacement => {
      fetchResponse = replacement;
    },
  };
};
