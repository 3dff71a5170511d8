import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { getApiClient } from '../api/apiClient';
import { createAnswerMiddleware } from './assistant/answerMiddleware';
import { baseApi } from './baseApi';
import './endpoints';
import { createConsistencyMiddleware } from './listeners';
import { createPersistConfig } from './persistence/persistConfig';
import { rootReducer } from './rootReducer';
import { restoreSession } from './sessionThunks';
import { startSynchronization } from './synchronization';

/**
 * Creates the store and starts to restore it from the device. Thunks receive
 * `{services, apiClient}` as their third argument.
 *
 * Call `start` once the session is no longer `restoring`. It begins to
 * synchronize with the server, and returns a function that stops it.
 */
export const createStore = services => {
  const apiClient = getApiClient(services);

  const store = configureStore({
    reducer: persistReducer(createPersistConfig(services), rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, apiClient } },
        // These development checks traverse the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(
          createConsistencyMiddleware(services.crashReporter),
          createAnswerMiddleware({ apiClient, services }),
        )
        .concat(baseApi.middleware),
    // The default waits for an animation frame, which a background app lacks.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    devTools: __DEV__,
  });

  const persistor = persistStore(store, null, () =>
    store.dispatch(restoreSession()),
  );

  const start = () => {
    const stopSynchronization = startSynchronization({
      store,
      apiClient,
      services,
    });
    // The OS may suspend the app before redux-persist's write timer fires.
    const stopFlushing = services.appState.subscribe(() => persistor.flush());
    return () => {
      stopSynchronization();
      stopFlushing();
      persistor.flush();
    };
  };

  return { store, start };
};
