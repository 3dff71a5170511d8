import {
  createBufferedEmitter,
  createEmitter,
} from '../../src/services/createEmitter';
import { createFakeAppState } from './appState';
import { createDeviceSetting, createMemoryBackingStore } from './backingStore';

const SCRIPTED_NOTIFICATIONS = {
  forecast: {
    kind: 'forecast',
    commodityCodes: ['WHEAT'],
    commodityNames: ['Wheat'],
  },
  forecastBatch: {
    kind: 'forecast',
    commodityCodes: ['WHEAT', 'COCOA'],
    commodityNames: ['Wheat', 'Cocoa'],
  },
  briefing: {
    kind: 'briefing',
    commodityCodes: ['WHEAT'],
    commodityNames: ['Wheat'],
    briefingId: '00000000-0000-4000-8000-000000000001',
    isoWeek: 1,
  },
};

/** @param {'forecast' | 'forecastBatch' | 'briefing'} scriptName */
export const createScriptedNotification = (scriptName, fields) => ({
  id: 1,
  createdAt: new Date().toISOString(),
  ...SCRIPTED_NOTIFICATIONS[scriptName],
  ...fields,
});

export const createFakePushService = (
  backingStore = createMemoryBackingStore(),
  appState = createFakeAppState(),
) => {
  const permission = createDeviceSetting(
    backingStore,
    'notificationPermission',
    'undetermined',
  );
  const receiveEmitter = createEmitter();
  const openEmitter = createBufferedEmitter();
  let permissionResponse = 'granted';
  let permissionRequestCount = 0;
  let isRegistered = false;

  return {
    getPermission: async () => permission.get(),
    requestPermission: async () => {
      permissionRequestCount += 1;
      if (permission.get() === 'undetermined') {
        // The system dialog deactivates the app while it is open.
        appState.setState('inactive');
        permission.set(permissionResponse);
        appState.setState('active');
      }
      return permission.get();
    },
    register: async () => {
      isRegistered = true;
    },
    unregister: async () => {
      isRegistered = false;
    },
    onReceive: receiveEmitter.subscribe,
    onOpen: openEmitter.subscribe,

    // Test controls
    setPermission: permission.set,
    /** Sets the user's answer to the system permission dialog. */
    setPermissionResponse: response => {
      permissionResponse = response;
    },
    getPermissionRequestCount: () => permissionRequestCount,
    isRegistered: () => isRegistered,
    emitReceive: (scriptName, fields) =>
      receiveEmitter.emit(createScriptedNotification(scriptName, fields)),
    emitOpen: (scriptName, fields) =>
      openEmitter.emit(createScriptedNotification(scriptName, fields)),
  };
};
