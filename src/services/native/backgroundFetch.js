import BackgroundFetch from 'react-native-background-fetch';

const FETCH_OPTIONS = {
  minimumFetchInterval: 15, // minutes; the shortest that either OS allows
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/**
 * Lets the OS run `task`, which must not reject. Call this while the bundle
 * loads: Android looks the headless task up without mounting a component.
 */
export const createBackgroundFetch = task => {
  const finishTask = taskId => BackgroundFetch.finish(taskId);
  const runTask = taskId => task().finally(() => finishTask(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );

  return {
    start: async () => {
      // `configure` rejects on iOS if Background App Refresh is switched off.
      if (
        (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE
      ) {
        await BackgroundFetch.configure(FETCH_OPTIONS, runTask, finishTask);
      }
    },
    stop: () => BackgroundFetch.stop(),
  };
};
