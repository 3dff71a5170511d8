import { createEmitter } from '../../src/services/createEmitter';

export const createFakeAppState = (initialState = 'active') => {
  const emitter = createEmitter();
  let currentState = initialState;
  return {
    getState: () => currentState,
    subscribe: emitter.subscribe,

    // Test controls
    setState: state => {
      currentState = state;
      emitter.emit(state);
    },
  };
};
