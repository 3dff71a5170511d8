import { baseApi } from './baseApi';

/**
 * Creates the `onQueryStarted` of a mutation whose success changes the cached
 * data of `endpointName` to `updateData(data, mutationArg, mutationResult)`.
 */
export const updateCacheOnSuccess =
  (endpointName, updateData) =>
  async (arg, { dispatch, queryFulfilled }) => {
    const result = await queryFulfilled.catch(() => null);
    if (!result) {
      return;
    }
    const applyUpdate = () =>
      dispatch(
        baseApi.util.updateQueryData(
          endpointName,
          undefined,
          data => data && updateData(data, arg, result.data),
        ),
      );

    applyUpdate();
    // A response that was already in flight predates the mutation.
    const runningQuery = dispatch(
      baseApi.util.getRunningQueryThunk(endpointName),
    );
    if (runningQuery) {
      await runningQuery;
      applyUpdate();
    }
  };
