import { ServicesProvider } from '../../src/services/ServicesContext';
import { baseApi } from '../../src/store/baseApi';
import { refetchQuery } from '../../src/store/refreshContent';
import StoreProvider from '../../src/store/StoreProvider';
import { flushAsyncWork } from './flushAsyncWork';
import { launchOnDevice } from './launchOnDevice';
import { renderWithStore } from './renderWithStore';

const mountStore = async (services, children) => {
  const { store, unmount } = await renderWithStore(
    <ServicesProvider services={services}>
      <StoreProvider>{children}</StoreProvider>
    </ServicesProvider>,
  );

  const dispatchAndFlush = async action => {
    const result = await store.dispatch(action);
    await flushAsyncWork();
    return result;
  };

  return {
    store,
    unmount,
    dispatchAndFlush,
    select: (selector, ...args) => selector(store.getState(), ...args),
    getQuery: (endpointName, arg) =>
      baseApi.endpoints[endpointName].select(arg)(store.getState()),
    fetchQuery: (endpointName, arg, options) =>
      dispatchAndFlush(refetchQuery(endpointName, arg, options)),
    runMutation: (endpointName, arg) =>
      dispatchAndFlush(baseApi.endpoints[endpointName].initiate(arg)),
  };
};

/** Like `renderApp`, but starts only the store. */
export const launchStore = (options, children) =>
  launchOnDevice(services => mountStore(services, children), options);
