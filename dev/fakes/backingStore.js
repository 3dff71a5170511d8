/** Creates an in-memory equivalent of the browser's `localStorage`. */
export const createMemoryBackingStore = () => {
  const values = new Map();
  return {
    get length() {
      return values.size;
    },
    key: index => [...values.keys()][index],
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
};

/** Gives one fake its own key space in `backingStore`. */
export const createNamespace = (backingStore, name) => {
  const prefix = `${name}:`;
  return {
    getItem: key => backingStore.getItem(prefix + key),
    setItem: (key, value) => {
      backingStore.setItem(prefix + key, value);
    },
    removeItem: key => {
      backingStore.removeItem(prefix + key);
    },
    getAllKeys: () =>
      Array.from({ length: backingStore.length }, (_, index) =>
        backingStore.key(index),
      )
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
};

/** Stores one JSON value of the simulated device, so that it survives a reload. */
export const createDeviceSetting = (backingStore, name, defaultValue) => {
  const namespace = createNamespace(backingStore, 'device');
  return {
    get: () =>
      JSON.parse(namespace.getItem(name) ?? JSON.stringify(defaultValue)),
    set: value => namespace.setItem(name, JSON.stringify(value)),
  };
};
