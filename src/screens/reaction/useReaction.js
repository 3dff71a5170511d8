import { skipToken } from '@reduxjs/toolkit/query/react';

import { useListForecastsQuery } from '../../store/endpoints/forecasts';
import { useComputeReactionQuery } from '../../store/endpoints/tools';
import { isShockable } from './shock';

const DEFAULT_SHOCK_PCT = 20;

/**
 * Resolves the stored inputs of `tool` against the latest forecast and requests
 * their reaction. The first shockable driver replaces a stored one that is not.
 */
export const useReaction = ({ commodity, inputs, canRequest }) => {
  const forecastsQuery = useListForecastsQuery();
  const forecast = forecastsQuery.data?.items.find(
    ({ commodityCode }) => commodityCode === commodity?.code,
  );
  const drivers = forecast?.drivers ?? [];
  const shockableNames = drivers.filter(isShockable).map(({ name }) => name);
  const driverName = shockableNames.includes(inputs.driver)
    ? inputs.driver
    : shockableNames[0];
  const shockPct = inputs.shockPct ?? DEFAULT_SHOCK_PCT;

  const query = useComputeReactionQuery(
    canRequest && driverName
      ? {
          forecastId: forecast.id,
          commodityCode: commodity.code,
          driver: driverName,
          shockPct,
          volume: inputs.volumeByCommodity?.[commodity.code],
        }
      : skipToken,
  );

  return { forecastsQuery, forecast, drivers, driverName, shockPct, query };
};
