import { launchStore } from './launchStore';

/** Like `launchStore`, and also calls `useHook`. `result.current` is its value. */
export const launchHook = async (useHook, options) => {
  const result = { current: undefined };
  const HookHost = () => {
    result.current = useHook();
    return null;
  };
  return { ...(await launchStore(options, <HookHost />)), result };
};
