import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns epoch milliseconds, updated every minute and on a change of the app state. */
export const useCurrentTime = () => {
  const { appState } = useServices();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setNow(Date.now());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState]);

  return now;
};
