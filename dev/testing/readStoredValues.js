import { flushAsyncWork } from './flushAsyncWork';

/** Makes the app write its state, and returns the storage's values by key. */
export const readStoredValues = async ({ services: { appState, storage } }) => {
  await flushAsyncWork(() => appState.setState(appState.getState()));
  const keys = await storage.getAllKeys();
  return Object.fromEntries(
    await Promise.all(keys.map(async key => [key, await storage.getItem(key)])),
  );
};
