import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useSession';
import { useSetting } from '../../hooks/useSetting';
import { useServices } from '../../services/ServicesContext';
import { hasLockTimeoutElapsed, readClocks } from './lockTimeout';

/**
 * Locks on mounting and after the background timeout, while `isActive`.
 * Becoming active does not lock: the user has just signed in or passed a prompt.
 * `outcome` is the result of the last prompt.
 */
export const useAppLock = () => {
  const { t } = useTranslation('lock');
  const { appState, deviceAuth } = useServices();
  const [isEnabled, setIsEnabled] = useSetting('isAppLockEnabled');
  const isSignedIn = useCurrentUser() !== null;
  const isActive = isEnabled && isSignedIn;
  const [isLocked, setIsLocked] = useState(isActive);
  const [isInForeground, setIsInForeground] = useState(true);
  const [outcome, setOutcome] = useState(null);
  const isPromptDue = useRef(isActive);
  const isPromptOpen = useRef(false);
  const backgroundStart = useRef(null);

  if (isLocked && !isActive) {
    setIsLocked(false);
  }

  // A lock without its keychain item can never open, so it ends with the session.
  useEffect(() => {
    if (outcome === 'missing' && !isSignedIn) {
      setIsEnabled(false);
      setOutcome(null);
    }
  }, [isSignedIn, outcome, setIsEnabled]);

  const requestUnlock = async () => {
    if (isPromptOpen.current) {
      return;
    }
    isPromptOpen.current = true;
    setOutcome(null);
    const promptOutcome = await deviceAuth.authenticate(t('unlockPrompt'));
    isPromptOpen.current = false;
    // Android's passcode screen backgrounds the app; that time must not count.
    backgroundStart.current &&= readClocks();
    setOutcome(promptOutcome);
    if (promptOutcome === 'success') {
      setIsLocked(false);
    }
  };

  const handleForeground = () => {
    const start = backgroundStart.current;
    const shouldLock =
      isPromptDue.current ||
      (start !== null && hasLockTimeoutElapsed(start, readClocks()));
    backgroundStart.current = null;
    isPromptDue.current = false;
    if (isActive && shouldLock) {
      setIsLocked(true);
      requestUnlock();
    }
  };

  const handleAppState = useEffectEvent(state => {
    setIsInForeground(state === 'active');
    if (state === 'active') {
      handleForeground();
    } else if (state === 'background' && isActive) {
      backgroundStart.current ??= readClocks();
    }
  });

  useEffect(() => {
    handleAppState(appState.getState());
    return appState.subscribe(state => handleAppState(state));
  }, [appState]);

  return {
    isActive,
    isLocked,
    isCovered: isActive && !isInForeground,
    outcome,
    requestUnlock,
  };
};
