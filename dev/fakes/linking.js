import { createEmitter } from '../../src/services/createEmitter';

export const createFakeLinking = (initialUrl = null) => {
  const emitter = createEmitter();
  const openedUrls = [];
  let settingsOpenCount = 0;
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: emitter.subscribe,
    openUrl: async url => {
      openedUrls.push(url);
    },
    openSettings: async () => {
      settingsOpenCount += 1;
    },

    // Test controls
    emitUrl: emitter.emit,
    getOpenedUrls: () => openedUrls,
    getSettingsOpenCount: () => settingsOpenCount,
  };
};
