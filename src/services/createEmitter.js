/** Creates a listener set. `subscribe` returns the unsubscribe function. */
export const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
};

/**
 * Creates an emitter that buffers the last value emitted without a listener
 * and delivers it once, to the next subscriber.
 */
export const createBufferedEmitter = () => {
  const emitter = createEmitter();
  let bufferedValues = [];
  return {
    subscribe: listener => {
      const unsubscribe = emitter.subscribe(listener);
      bufferedValues.splice(0).forEach(value => listener(value));
      return unsubscribe;
    },
    emit: value => {
      if (emitter.hasListeners()) {
        emitter.emit(value);
      } else {
        bufferedValues = [value];
      }
    },
  };
};
