import { useCallback, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useListCommoditiesQuery } from '../store/endpoints/commodities';
import { useListForecastsQuery } from '../store/endpoints/forecasts';
import { refreshContent } from '../store/refreshContent';

const joinForecasts = (commodities, forecasts) =>
  commodities.flatMap(commodity => {
    const forecast = forecasts.find(
      ({ commodityCode }) => commodityCode === commodity.code,
    );
    return forecast ? [{ commodity, forecast }] : [];
  });

/**
 * Returns a query result whose `data` lists `{commodity, forecast}` for each
 * commodity that has a valid forecast, in display order.
 */
export const useLatestForecasts = () => {
  const dispatch = useDispatch();
  const commodities = useListCommoditiesQuery();
  const forecasts = useListForecastsQuery();

  const data = useMemo(
    () =>
      commodities.data && forecasts.data
        ? joinForecasts(commodities.data.items, forecasts.data.items)
        : undefined,
    [commodities.data, forecasts.data],
  );
  const refetch = useCallback(() => dispatch(refreshContent()), [dispatch]);
  const isFetching = forecasts.isFetching || commodities.isFetching;

  return {
    data,
    currentData: data,
    error: forecasts.error ?? commodities.error,
    isError: forecasts.isError || commodities.isError,
    isFetching,
    isLoading: isFetching && !data,
    fulfilledTimeStamp: forecasts.fulfilledTimeStamp,
    refetch,
  };
};
