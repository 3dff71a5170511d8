import { createContext, useContext } from 'react';

export const IsLockedContext = createContext(false);

/** Returns whether the app lock hides the calling component. */
export const useIsLocked = () => useContext(IsLockedContext);
