import { ApiError, ERROR_KIND } from '../../api/ApiError';
import { zForecastAccuracy } from '../../api/generated/schemas';
import { STATUS_NOT_MODIFIED } from '../../api/httpClient';
import {
  forecastCandidateListSchema,
  forecastCandidateSchema,
} from '../../api/schemas';
import { baseApi } from '../baseApi';
import { validateForecast } from '../slices/invalidForecastsSlice';

export const selectForecastList = state =>
  baseApi.endpoints.listForecasts.select()(state).data;

const fetchForecasts = async (
  _arg,
  { dispatch, getState },
  _options,
  sendRequest,
) => {
  const cachedList = selectForecastList(getState());
  const { data, error, meta } = await sendRequest({
    url: '/forecasts',
    headers: { 'If-None-Match': cachedList?.etag },
    schema: forecastCandidateListSchema,
  });
  if (error) {
    return { error };
  }
  if (meta.status === STATUS_NOT_MODIFIED) {
    return { data: cachedList };
  }
  const items = data.items
    .map(candidate => dispatch(validateForecast(candidate)))
    .filter(Boolean);
  return { data: { items, etag: meta.etag } };
};

const fetchForecast = async (
  forecastId,
  { dispatch },
  _options,
  sendRequest,
) => {
  const { data, error } = await sendRequest({
    url: `/forecasts/${encodeURIComponent(forecastId)}`,
    schema: forecastCandidateSchema,
  });
  if (error) {
    return { error };
  }
  const forecast = dispatch(validateForecast(data));
  if (!forecast) {
    const message = `forecast ${forecastId} failed validation`;
    return {
      error: new ApiError(ERROR_KIND.invalidResponse, message).toJSON(),
    };
  }
  return { data: forecast };
};

export const forecastsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listForecasts: build.query({ queryFn: fetchForecasts }),
    getForecast: build.query({ queryFn: fetchForecast }),
    getForecastAccuracy: build.query({
      query: commodityCode => ({
        url: `/commodities/${encodeURIComponent(commodityCode)}/forecast-accuracy`,
        schema: zForecastAccuracy,
      }),
    }),
  }),
});

export const {
  useListForecastsQuery,
  useGetForecastQuery,
  useGetForecastAccuracyQuery,
} = forecastsApi;
