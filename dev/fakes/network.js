import { createEmitter } from '../../src/services/createEmitter';
import { createDeviceSetting, createMemoryBackingStore } from './backingStore';

export const createFakeNetwork = (
  backingStore = createMemoryBackingStore(),
) => {
  const reachability = createDeviceSetting(backingStore, 'isReachable', true);
  const emitter = createEmitter();
  return {
    subscribe: listener => {
      listener(reachability.get());
      return emitter.subscribe(listener);
    },

    // Test controls
    getReachability: reachability.get,
    setReachability: isReachable => {
      reachability.set(isReachable);
      emitter.emit(isReachable);
    },
  };
};
