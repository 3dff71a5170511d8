/** Returns a function that runs asynchronous tasks one at a time, in order. */
export const createTaskQueue = () => {
  let lastResult = Promise.resolve();
  return task => {
    const runTask = () => task();
    lastResult = lastResult.then(runTask, runTask);
    return lastResult;
  };
};
