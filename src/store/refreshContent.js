import { baseApi } from './baseApi';
import { briefingsApi, selectRecentBriefings } from './endpoints/briefings';
import { selectIsSignedIn } from './slices/sessionSlice';

/** Fetched whether or not a screen shows them, so that they exist offline. */
const PREFETCHED_ENDPOINT_NAMES = [
  'getCurrentUser',
  'listCommodities',
  'listForecasts',
  'listBudgets',
  'listBriefings',
  'listNews',
  'listKeyDates',
];

const PREFETCHED_BRIEFING_COUNT = 4;

/** A longer list that no screen shows is reloaded with its first page only. */
const MAX_PREFETCHED_PAGE_COUNT = 5;

/** Joins a running request. Resolves with the result and never rejects. */
export const refetchQuery = (endpointName, arg, options) =>
  baseApi.endpoints[endpointName].initiate(arg, {
    ...options,
    subscribe: false,
    forceRefetch: true,
  });

const refetchSubscribedQueries = () => (dispatch, getState) => {
  const { getSubscriptionCount } = dispatch(baseApi.util.getMiddlewareState());
  return Promise.all(
    baseApi.util
      .selectAllQueryEntries(getState())
      .filter(entry => getSubscriptionCount(entry.queryCacheKey) > 0)
      .map(entry =>
        dispatch(refetchQuery(entry.endpointName, entry.originalArgs)),
      ),
  );
};

const prefetchQuery = endpointName => (dispatch, getState) => {
  const { data } = baseApi.endpoints[endpointName].select()(getState());
  const pageCount = data?.pages?.length ?? 0;
  return dispatch(
    refetchQuery(endpointName, undefined, {
      refetchCachedPages: pageCount <= MAX_PREFETCHED_PAGE_COUNT,
    }),
  );
};

/** Loads the newest briefings, and reloads the cached ones that were corrected. */
const prefetchBriefingDetails = () => (dispatch, getState) => {
  const state = getState();
  const needsFetch = ({ id, contentVersion }, index) => {
    const { data: cached } =
      briefingsApi.endpoints.getBriefing.select(id)(state);
    return cached
      ? cached.contentVersion !== contentVersion
      : index < PREFETCHED_BRIEFING_COUNT;
  };
  return Promise.all(
    selectRecentBriefings(state)
      .filter(needsFetch)
      .map(({ id }) => dispatch(refetchQuery('getBriefing', id))),
  );
};

/**
 * Reloads the user, everything on screen and the content that is kept for
 * offline use. Failures are recorded on the individual queries.
 */
export const fetchContent = () => async (dispatch, getState) => {
  if (!selectIsSignedIn(getState())) {
    return;
  }
  await Promise.all([
    dispatch(refetchSubscribedQueries()),
    ...PREFETCHED_ENDPOINT_NAMES.map(name => dispatch(prefetchQuery(name))),
  ]);
  await dispatch(prefetchBriefingDetails());
};

/**
 * Runs `fetchContent`, and repeats it if it joined requests in flight: they may
 * predate a publication, or wait on a connection that is gone.
 */
export const refreshContent = () => async dispatch => {
  const runningQueries = dispatch(baseApi.util.getRunningQueriesThunk());
  await dispatch(fetchContent());
  if (runningQueries.length > 0) {
    await dispatch(fetchContent());
  }
};
