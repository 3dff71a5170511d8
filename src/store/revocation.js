import { zCommodityCode } from '../api/generated/schemas';
import { entitlementsRevoked } from './actions';
import { baseApi } from './baseApi';
import { removeAllFiles } from './fileThunks';
import { flattenPages, mapPageItems } from './pagination';

const omitRevokedItems = ({ items }, isRevoked) => ({
  items: items.filter(item => !isRevoked(item.commodityCode)),
});

const keepUnlessRevoked = (data, isRevoked) =>
  isRevoked(data.commodityCode) ? null : data;

const keepToolResult = toolCode => (data, isRevoked) =>
  isRevoked(toolCode) ? null : keepUnlessRevoked(data, isRevoked);

/** Keeps general items, and items that have another commodity left. */
const omitRevokedTags = (items, isRevoked) =>
  items.flatMap(item => {
    const commodityCodes = item.commodityCodes.filter(code => !isRevoked(code));
    const isVisible =
      commodityCodes.length > 0 || item.commodityCodes.length === 0;
    return isVisible ? [{ ...item, commodityCodes }] : [];
  });

const hasRevokedSection = (briefing, isRevoked) =>
  briefing.commodityCodes.some(isRevoked);

/**
 * Each function returns what remains of an endpoint's data, or null if nothing
 * can be kept. The data of an unlisted endpoint, such as a conversation, is
 * always removed.
 */
const REDACTORS = {
  getCurrentUser: user => user,
  listCommodities: ({ items }, isRevoked) => ({
    items: items.filter(({ code }) => !isRevoked(code)),
  }),
  listForecasts: omitRevokedItems,
  listBudgets: omitRevokedItems,
  getForecast: keepUnlessRevoked,
  getForecastAccuracy: keepUnlessRevoked,
  computeReaction: keepToolResult('reaction_lab'),
  computeSeasonal: keepToolResult('seasonal'),
  listKeyDates: ({ items }, isRevoked) => ({
    items: omitRevokedTags(items, isRevoked),
  }),
  listNews: (data, isRevoked, filter) =>
    isRevoked(filter?.commodityCode)
      ? null
      : mapPageItems(data, items => omitRevokedTags(items, isRevoked)),
  listBriefings: (data, isRevoked) =>
    flattenPages(data).some(briefing => hasRevokedSection(briefing, isRevoked))
      ? null
      : data,
  getBriefing: (briefing, isRevoked) =>
    hasRevokedSection(briefing, isRevoked) ? null : briefing,
};

const redactQuery = (queryCacheKey, revokedCodes) => (dispatch, getState) => {
  const { updateQueryData, removeQueryData } = baseApi.util;
  const { endpointName, originalArgs, data } =
    getState().api.queries[queryCacheKey] ?? {};
  if (!data) {
    return;
  }
  const isRevoked = code => revokedCodes.includes(code);
  const remainder = REDACTORS[endpointName]?.(data, isRevoked, originalArgs);
  if (!remainder) {
    dispatch(removeQueryData(endpointName, originalArgs));
  } else if (remainder !== data) {
    dispatch(updateQueryData(endpointName, originalArgs, () => remainder));
  }
};

const isCommodityCode = code => zCommodityCode.safeParse(code).success;

/** Removes everything on the device that needs one of `revokedCodes`. */
export const purgeRevokedContent =
  revokedCodes => async (dispatch, getState) => {
    Object.keys(getState().api.queries).forEach(queryCacheKey =>
      dispatch(redactQuery(queryCacheKey, revokedCodes)),
    );
    dispatch(entitlementsRevoked(revokedCodes));

    // A response that is in flight may predate the revocation.
    const redactOnArrival = async runningQuery => {
      await runningQuery;
      dispatch(redactQuery(runningQuery.queryCacheKey, revokedCodes));
    };
    await Promise.all([
      ...dispatch(baseApi.util.getRunningQueriesThunk()).map(redactOnArrival),
      revokedCodes.some(isCommodityCode) && dispatch(removeAllFiles()),
    ]);
  };
