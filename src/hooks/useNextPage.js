import { useEffect, useState } from 'react';

import { useIsOffline } from './useIsOffline';

/**
 * Returns the `onEndReached` of an infinite `query`'s list. A list reports its
 * end once, so the request waits for a running refresh or for the connection.
 */
export const useNextPage = query => {
  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } =
    query;
  const isOffline = useIsOffline();
  const pageCount = query.currentData?.pages.length;
  const [pageCountAtEnd, setPageCountAtEnd] = useState(null);

  const shouldFetch =
    pageCountAtEnd === pageCount &&
    hasNextPage &&
    !isFetching &&
    !isFetchNextPageError &&
    !isOffline;
  useEffect(() => {
    if (shouldFetch) {
      setPageCountAtEnd(null);
      fetchNextPage();
    }
  }, [shouldFetch, fetchNextPage]);

  return () => setPageCountAtEnd(pageCount);
};
