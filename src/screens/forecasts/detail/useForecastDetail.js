import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { ERROR_KIND } from '../../../api/ApiError';
import { useCommodity } from '../../../hooks/useCommodities';
import { useLatestForecasts } from '../../../hooks/useLatestForecasts';
import { useGetForecastQuery } from '../../../store/endpoints/forecasts';

const UNKNOWN_COMMODITY_ERROR = { kind: ERROR_KIND.notEntitled };

/** A copy that was the latest when it was cached is superseded once a later list omits it. */
const useUnlistedForecast = (forecastQuery, listQuery) => {
  const { currentData: forecast, fulfilledTimeStamp } = forecastQuery;
  const isListNewer = listQuery.fulfilledTimeStamp > fulfilledTimeStamp;
  return useMemo(
    () =>
      forecast && isListNewer ? { ...forecast, isSuperseded: true } : forecast,
    [forecast, isListNewer],
  );
};

/**
 * Returns a query result whose `currentData` is `{commodity, forecast}`, with no
 * `forecast` if the commodity has none. A latest forecast comes from the list,
 * so it opens offline even if it was never opened before.
 */
export const useForecastDetail = ({ commodityCode, forecastId }) => {
  const listQuery = useLatestForecasts();
  const latestForecast = listQuery.data?.find(({ forecast }) =>
    forecastId
      ? forecast.id === forecastId
      : forecast.commodityCode === commodityCode,
  )?.forecast;
  const needsRequest = Boolean(forecastId) && !latestForecast;
  const forecastQuery = useGetForecastQuery(
    needsRequest ? forecastId : skipToken,
  );
  const unlistedForecast = useUnlistedForecast(forecastQuery, listQuery);

  const sourceQuery = needsRequest ? forecastQuery : listQuery;
  const forecast = needsRequest ? unlistedForecast : latestForecast;
  const commodity = useCommodity(forecast?.commodityCode ?? commodityCode);
  const isLoaded = Boolean(sourceQuery.currentData);
  const data = isLoaded && commodity ? { commodity, forecast } : undefined;

  return {
    data,
    currentData: data,
    error:
      sourceQuery.error ??
      listQuery.error ??
      (isLoaded && !commodity ? UNKNOWN_COMMODITY_ERROR : undefined),
    isFetching: sourceQuery.isFetching || listQuery.isFetching,
    fulfilledTimeStamp: sourceQuery.fulfilledTimeStamp,
    refetch: listQuery.refetch,
  };
};
