import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { ERROR_KIND } from '../api/ApiError';
import { newsApi, useListNewsInfiniteQuery } from '../store/endpoints/news';
import { flattenPages, mapPageItems } from '../store/pagination';

const selectUnfilteredFeed = newsApi.endpoints.listNews.select();

/** Returns null if nothing matches, since the server may have older matches. */
const filterFeed = (feedData, { commodityCode, assessment }) => {
  const matchesFilter = item =>
    (!commodityCode || item.commodityCodes.includes(commodityCode)) &&
    (!assessment || item.assessment === assessment);
  const data = mapPageItems(feedData, items => items.filter(matchesFilter));
  return flattenPages(data).length > 0 ? data : null;
};

/**
 * Returns the infinite query of the news. Until a filter's own response
 * arrives, which offline is never, it is applied to the cached unfiltered feed.
 */
export const useNews = ({ commodityCode, assessment } = {}) => {
  const query = useListNewsInfiniteQuery({ commodityCode, assessment });
  const { data: feedData, fulfilledTimeStamp } =
    useSelector(selectUnfilteredFeed);
  const needsFallback =
    !query.currentData && query.error?.kind !== ERROR_KIND.notEntitled;

  const data = useMemo(
    () =>
      needsFallback && feedData
        ? filterFeed(feedData, { commodityCode, assessment })
        : null,
    [needsFallback, feedData, commodityCode, assessment],
  );

  return data
    ? { ...query, data, currentData: data, fulfilledTimeStamp }
    : query;
};
