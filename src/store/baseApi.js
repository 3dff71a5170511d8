import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';
import { ERROR_KIND, toApiError } from '../api/ApiError';

const STALE_AFTER_SECONDS = 60;
const REPORTED_ERROR_KINDS = [ERROR_KIND.invalidResponse, ERROR_KIND.unknown];

/** Reports `error` if it indicates a defect, and returns its serializable form. */
export const reportRequestError = (error, crashReporter) => {
  const apiError = toApiError(error);
  if (REPORTED_ERROR_KINDS.includes(apiError.kind)) {
    crashReporter.captureError(error);
  }
  return apiError.toJSON();
};

const sendRequest = async ({ isPublic, ...options }, { signal, extra }) => {
  const { apiClient, services } = extra;
  const request = isPublic ? apiClient.requestPublic : apiClient.request;
  try {
    const { data, status, headers } = await request({ ...options, signal });
    return { data, meta: { status, etag: headers.etag } };
  } catch (error) {
    return { error: reportRequestError(error, services.crashReporter) };
  }
};

/**
 * The query cache is also the offline cache. Tags, `refetchOnFocus` and
 * `refetchOnReconnect` are unused because they remove entries that no screen
 * shows; `refreshContent` does their job.
 */
export const baseApi = createApi({
  baseQuery: sendRequest,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  extractRehydrationInfo: (action, { reducerPath }) =>
    action.type === REHYDRATE ? action.payload?.[reducerPath] : undefined,
  endpoints: () => ({}),
});
