import { useState, useSyncExternalStore } from 'react';

/**
 * Mounts `children` when the app first leaves the background. iOS also starts
 * the UI for a background fetch, when the keychain may be unreadable.
 */
const ForegroundGate = ({ appState, children }) => {
  const state = useSyncExternalStore(appState.subscribe, appState.getState);
  const [hasBeenInForeground, setHasBeenInForeground] = useState(false);
  if (state !== 'background' && !hasBeenInForeground) {
    setHasBeenInForeground(true);
  }
  return hasBeenInForeground ? children : null;
};

export default ForegroundGate;
