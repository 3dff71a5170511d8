import { createMemoryBackingStore, createNamespace } from './backingStore';

/** AsyncStorage on Android cannot read a larger value. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

const createAsyncStore = namespace => ({
  getItem: async key => namespace.getItem(key),
  setItem: async (key, value) => {
    if (typeof value !== 'string') {
      throw new TypeError(
        `setItem("${key}"): value is ${typeof value}, expected string`,
      );
    }
    const byteCount = new TextEncoder().encode(value).length;
    if (byteCount > MAX_VALUE_BYTES) {
      throw new RangeError(
        `setItem("${key}"): value (${byteCount} bytes) exceeds ${MAX_VALUE_BYTES} bytes`,
      );
    }
    namespace.setItem(key, value);
  },
  removeItem: async key => namespace.removeItem(key),
  getAllKeys: async () => namespace.getAllKeys(),
});

export const createFakeStorage = (backingStore = createMemoryBackingStore()) =>
  createAsyncStore(createNamespace(backingStore, 'storage'));

/** `getAllKeys` is a test control here: the native adapter does not have it. */
export const createFakeSecureStorage = (
  backingStore = createMemoryBackingStore(),
) => createAsyncStore(createNamespace(backingStore, 'secureStorage'));
