import { useCallback, useSyncExternalStore } from 'react';

const identity = value => value;

/**
 * Renders `render(select(snapPoint))` for the readout point of `store`. It
 * re-renders only when the result of `select` changes.
 */
const CrosshairSubscriber = ({
  store,
  select = identity,
  render = identity,
}) => {
  const getSnapshot = useCallback(
    () => select(store.getReadoutPoint()),
    [store, select],
  );
  return render(useSyncExternalStore(store.subscribe, getSnapshot));
};

export default CrosshairSubscriber;
