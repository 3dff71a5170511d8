import {
  createListenerMiddleware,
  isAnyOf,
  isFulfilled,
  isRejectedWithValue,
} from '@reduxjs/toolkit';
import { ERROR_KIND } from '../api/ApiError';
import { baseApi } from './baseApi';
import { accountApi } from './endpoints/account';
import { budgetsApi } from './endpoints/budgets';
import { conversationsApi } from './endpoints/conversations';
import { forecastsApi, selectForecastList } from './endpoints/forecasts';
import { refetchQuery, refreshContent } from './refreshContent';
import { purgeRevokedContent } from './revocation';
import { answerCompleted } from './slices/assistantSlice';
import {
  selectDataOwner,
  selectIsSignedIn,
  signedIn,
  userReceived,
} from './slices/sessionSlice';

const USER_MAX_AGE_SECONDS = 10;

const { getCurrentUser, requestDeletion } = accountApi.endpoints;

const hasFailedWith = (action, ...kinds) =>
  isRejectedWithValue(action) && kinds.includes(action.payload.kind);

const isContentRequest = (action, state) => {
  const endpointName = action.meta?.arg?.endpointName;
  return (
    Boolean(endpointName) &&
    endpointName !== getCurrentUser.name &&
    selectIsSignedIn(state)
  );
};

const subtractCodes = (codes, otherCodes) =>
  codes.filter(code => !otherCodes.includes(code));

const storeReceivedUser = {
  matcher: isAnyOf(
    getCurrentUser.matchFulfilled,
    requestDeletion.matchFulfilled,
  ),
  effect: ({ payload: user }, { dispatch }) => dispatch(userReceived(user)),
};

const reloadStaleUserOnContact = {
  predicate: (action, state) =>
    answerCompleted.match(action) ||
    (isFulfilled(action) && isContentRequest(action, state)),
  effect: (_action, { dispatch }) =>
    dispatch(
      baseApi.util.prefetch(getCurrentUser.name, undefined, {
        ifOlderThan: USER_MAX_AGE_SECONDS,
      }),
    ),
};

/** Both refusals mean that the server knows more about the user than the app. */
const reloadUserOnRefusal = {
  predicate: (action, state) =>
    hasFailedWith(action, ERROR_KIND.notEntitled, ERROR_KIND.conflict) &&
    isContentRequest(action, state),
  effect: (_action, { dispatch }) =>
    dispatch(refetchQuery(getCurrentUser.name)),
};

const applyEntitlementChange = {
  matcher: isAnyOf(signedIn, userReceived),
  effect: async (_action, { dispatch, getState, getOriginalState }) => {
    const previousUser = selectDataOwner(getOriginalState());
    if (!previousUser) {
      return;
    }
    const { entitlements } = selectDataOwner(getState());
    const revokedCodes = subtractCodes(previousUser.entitlements, entitlements);
    const grantedCodes = subtractCodes(entitlements, previousUser.entitlements);
    if (revokedCodes.length > 0) {
      await dispatch(purgeRevokedContent(revokedCodes));
    }
    if (revokedCodes.length > 0 || grantedCodes.length > 0) {
      await dispatch(refreshContent());
    }
  },
};

/**
 * RTK Query keeps the data of a failed refetch, which suits a network error but
 * not a withdrawn item. `null` also stops a hook from showing its last result.
 */
const discardUnavailableData = {
  predicate: action =>
    hasFailedWith(action, ERROR_KIND.notFound, ERROR_KIND.notEntitled) &&
    action.meta.arg.type === 'query',
  effect: ({ meta: { arg } }, { dispatch }) =>
    dispatch(
      baseApi.util.updateQueryData(
        arg.endpointName,
        arg.originalArgs,
        () => null,
      ),
    ),
};

/** Budget probabilities and the set of commodities follow the forecasts. */
const reloadForecastDependents = {
  matcher: forecastsApi.endpoints.listForecasts.matchFulfilled,
  effect: (_action, { dispatch, getState, getOriginalState }) => {
    const previousList = selectForecastList(getOriginalState());
    if (
      previousList &&
      previousList.items !== selectForecastList(getState()).items
    ) {
      ['getCurrentUser', 'listCommodities', 'listBudgets'].forEach(name =>
        dispatch(refetchQuery(name)),
      );
    }
  },
};

const loadMissingBudgets = {
  matcher: budgetsApi.endpoints.saveBudget.matchFulfilled,
  effect: (_action, { dispatch }) =>
    dispatch(baseApi.util.prefetch('listBudgets')),
};

const discardDeletedConversation = {
  matcher: conversationsApi.endpoints.deleteConversation.matchFulfilled,
  effect: ({ meta: { arg } }, { dispatch }) =>
    dispatch(baseApi.util.removeQueryData('getConversation', arg.originalArgs)),
};

/** Creates the middleware that keeps the session and the cached queries consistent. */
export const createConsistencyMiddleware = crashReporter => {
  const { middleware, startListening } = createListenerMiddleware({
    onError: error => crashReporter.captureError(error),
  });
  [
    storeReceivedUser,
    reloadStaleUserOnContact,
    reloadUserOnRefusal,
    applyEntitlementChange,
    discardUnavailableData,
    reloadForecastDependents,
    loadMissingBudgets,
    discardDeletedConversation,
  ].forEach(listener => startListening(listener));
  return middleware;
};
