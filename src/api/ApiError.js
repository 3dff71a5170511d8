import * as z from 'zod';
import { zError } from './generated/schemas';

export const ERROR_KIND = {
  /** The caller aborted the request, or the session ended while it ran. */
  aborted: 'aborted',
  conflict: 'conflict',
  /** An event stream ended before its final event. */
  interrupted: 'interrupted',
  /** 400, 413 or 422; `code` and `details` give the reason. */
  invalidRequest: 'invalid_request',
  invalidResponse: 'invalid_response',
  network: 'network',
  notEntitled: 'not_entitled',
  notFound: 'not_found',
  rateLimited: 'rate_limited',
  server: 'server',
  timeout: 'timeout',
  unauthenticated: 'unauthenticated',
  /** A failure on the device, such as unreadable encrypted storage. */
  unknown: 'unknown',
};

const KIND_BY_STATUS = {
  400: ERROR_KIND.invalidRequest,
  401: ERROR_KIND.unauthenticated,
  403: ERROR_KIND.notEntitled,
  404: ERROR_KIND.notFound,
  409: ERROR_KIND.conflict,
  413: ERROR_KIND.invalidRequest,
  422: ERROR_KIND.invalidRequest,
  429: ERROR_KIND.rateLimited,
};

/** Sent by a gateway or a captive portal that cannot reach the server. */
const GATEWAY_STATUSES = [502, 503, 504, 511];

/** Accepts codes that a newer server adds. */
export const errorBodySchema = zError.extend({ code: z.string() });

/** The one error type of the API client. `message` is not for display. */
export class ApiError extends Error {
  /**
   * @param {string} kind One of `ERROR_KIND`.
   * @param {string} message
   * @param {object} [response]
   * @param {number} [response.status] The HTTP status.
   * @param {string} [response.code] The server's error code.
   * @param {{field: string, message: string}[]} [response.details]
   * @param {number} [response.retryAt] When a rate limit lifts, in epoch ms.
   */
  constructor(kind, message, { status, code, details = [], retryAt } = {}) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.details = details;
    this.retryAt = retryAt;
  }

  /** Returns the same fields as a plain object, which Redux state can hold. */
  toJSON() {
    const { kind, message, status, code, details, retryAt } = this;
    return { kind, message, status, code, details, retryAt };
  }
}

/** Creates the error for an HTTP status that the server sent. */
export const createStatusError = (status, { message, ...fields } = {}) =>
  new ApiError(
    KIND_BY_STATUS[status] ?? ERROR_KIND.server,
    message ?? `request failed with status ${status}`,
    { ...fields, status },
  );

const parseRetryAt = retryAfterHeader => {
  const delaySeconds = Number.parseInt(retryAfterHeader, 10);
  return Number.isNaN(delaySeconds)
    ? undefined
    : Date.now() + delaySeconds * 1000;
};

/**
 * Creates the error for a failed response. A body outside the contract comes
 * from an intermediary, so its status says nothing about the session or the
 * user's access.
 */
export const createResponseError = ({ status, headers, body }) => {
  const result = errorBodySchema.safeParse(body);
  if (!result.success) {
    return new ApiError(
      GATEWAY_STATUSES.includes(status)
        ? ERROR_KIND.network
        : ERROR_KIND.invalidResponse,
      `response with status ${status} has no API error body`,
      { status },
    );
  }
  return createStatusError(status, {
    ...result.data,
    retryAt: parseRetryAt(headers['retry-after']),
  });
};

/** Returns any thrown value as an `ApiError`. */
export const toApiError = error =>
  error instanceof ApiError
    ? error
    : new ApiError(ERROR_KIND.unknown, error.message);
