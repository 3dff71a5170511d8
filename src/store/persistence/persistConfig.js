import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { createTaskQueue } from '../../api/taskQueue';
import { createRecordStorage } from './recordStorage';
import { readStoredState, STORED_SLICE_NAMES, toRecords } from './stateRecords';

/**
 * Creates a redux-persist storage engine that spreads the state over many small
 * records, where redux-persist alone would write one large value.
 */
const createStorageEngine = services => {
  const { loadRecordNames, readRecord, replaceRecords } =
    createRecordStorage(services);
  const enqueueWrite = createTaskQueue();
  let latestState;
  let hasReportedFailure = false;

  // A failed write is repeated at every change of state, and would flood reports.
  const reportFirstFailure = error => {
    if (!hasReportedFailure) {
      hasReportedFailure = true;
      services.crashReporter.captureError(error);
    }
  };

  return {
    getItem: async () => {
      await loadRecordNames().catch(reportFirstFailure);
      return readStoredState(readRecord);
    },
    setItem: (_key, state) => {
      // redux-persist mutates `state` as it stages the next write.
      latestState = { ...state };
      return enqueueWrite(() => replaceRecords(toRecords(latestState))).catch(
        reportFirstFailure,
      );
    },
    removeItem: () => enqueueWrite(() => replaceRecords(new Map())),
  };
};

export const createPersistConfig = services => ({
  key: 'root',
  storage: createStorageEngine(services),
  whitelist: STORED_SLICE_NAMES,
  stateReconciler: autoMergeLevel2,
  serialize: false,
  deserialize: false,
  // After its default timeout, redux-persist overwrites a slow storage.
  timeout: 0,
});
