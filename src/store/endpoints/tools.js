import { ERROR_KIND } from '../../api/ApiError';
import { zReactionResult, zSeasonalResult } from '../../api/generated/schemas';
import { baseApi } from '../baseApi';

/** A result is keyed by its inputs, so a late response cannot replace a newer one. */
const RESULT_RETENTION_SECONDS = 60;

/** The server's answers to a withdrawn forecast and to a removed driver. */
const OUTDATED_FORECAST_ERROR_KINDS = [
  ERROR_KIND.notFound,
  ERROR_KIND.invalidRequest,
];

/** Reloads the forecasts if `forecastId` is no longer the server's latest. */
const reloadOutdatedForecasts = async (
  { forecastId },
  { dispatch, queryFulfilled },
) => {
  const isOutdated = await queryFulfilled.then(
    ({ data }) => data.forecastId !== forecastId,
    ({ error }) => OUTDATED_FORECAST_ERROR_KINDS.includes(error.kind),
  );
  if (isOutdated) {
    dispatch(
      baseApi.util.prefetch('listForecasts', undefined, { force: true }),
    );
  }
};

export const toolsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** The argument's `forecastId` is not sent; it gives each forecast its own cache entries. */
    computeReaction: build.query({
      query: ({ commodityCode, driver, shockPct, volume }) => ({
        method: 'post',
        url: '/reaction',
        data: { commodityCode, driver, shockPct, volume },
        schema: zReactionResult,
      }),
      onQueryStarted: reloadOutdatedForecasts,
      keepUnusedDataFor: RESULT_RETENTION_SECONDS,
    }),
    computeSeasonal: build.query({
      query: ({ commodityCode, years }) => ({
        method: 'post',
        url: '/seasonal',
        data: { commodityCode, years },
        schema: zSeasonalResult,
      }),
      keepUnusedDataFor: RESULT_RETENTION_SECONDS,
    }),
  }),
});

export const { useComputeReactionQuery, useComputeSeasonalQuery } = toolsApi;
