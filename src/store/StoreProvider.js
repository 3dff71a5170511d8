import { useEffect, useState, useSyncExternalStore } from 'react';
import { Provider } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { createStore } from './createStore';
import { selectSessionStatus, SESSION_STATUS } from './slices/sessionSlice';

/**
 * Provides the store. It renders `children` once the stored state is restored,
 * and sends the first request only after they have mounted.
 */
const StoreProvider = ({ children }) => {
  const services = useServices();
  const [{ store, start }] = useState(() => createStore(services));
  const isRestored = useSyncExternalStore(
    store.subscribe,
    () => selectSessionStatus(store.getState()) !== SESSION_STATUS.restoring,
  );

  useEffect(() => (isRestored ? start() : undefined), [isRestored, start]);

  return <Provider store={store}>{isRestored && children}</Provider>;
};

export default StoreProvider;
