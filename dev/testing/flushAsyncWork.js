import { setImmediate } from 'node:timers/promises';
import { act } from '@testing-library/react-native';

/**
 * Runs `action`, then waits for the responses, storage calls and renders that
 * follow from it. It works with real and with fake timers, and advances neither.
 */
export const flushAsyncWork = async action => {
  await act(async () => {
    await action?.();
    await setImmediate();
  });
};
