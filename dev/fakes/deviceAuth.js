import { createDeviceSetting, createMemoryBackingStore } from './backingStore';

export const createFakeDeviceAuth = (
  backingStore = createMemoryBackingStore(),
) => {
  const method = createDeviceSetting(backingStore, 'authMethod', 'fingerprint');
  const outcome = createDeviceSetting(backingStore, 'authOutcome', 'success');
  const enrollment = createDeviceSetting(backingStore, 'isEnrolled', false);
  const pendingResolvers = [];
  let promptCount = 0;

  const showPrompt = async () => {
    promptCount += 1;
    return outcome.get() === 'pending'
      ? new Promise(resolve => pendingResolvers.push(resolve))
      : outcome.get();
  };

  return {
    getMethod: async () => method.get(),
    enroll: async () => {
      const promptOutcome = await showPrompt();
      enrollment.set(promptOutcome === 'success');
      return promptOutcome;
    },
    authenticate: async () =>
      enrollment.get() && method.get() !== 'none' ? showPrompt() : 'missing',
    unenroll: async () => enrollment.set(false),

    // Test controls
    setMethod: method.set,
    setEnrolled: enrollment.set,
    isEnrolled: enrollment.get,
    /** 'pending' keeps prompts open until `resolvePrompt`. */
    setOutcome: outcome.set,
    resolvePrompt: promptOutcome => pendingResolvers.shift()(promptOutcome),
    hasPendingPrompt: () => pendingResolvers.length > 0,
    getPromptCount: () => promptCount,
  };
};
