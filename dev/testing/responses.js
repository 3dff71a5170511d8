import { createErrorResponse } from '../stub-server/responses';

export {
  createEventStreamResponse,
  createJsonResponse,
} from '../stub-server/responses';

export const NETWORK_FAILURE = { status: 0, ending: 'cut' };

export const NO_RESPONSE = { status: 0, ending: 'stall' };

export const createApiErrorResponse = (status, code, details) =>
  createErrorResponse({ status, code, message: code, details });

/** What a captive portal or a gateway sends. */
export const createHtmlResponse = status => ({
  status,
  headers: { 'content-type': 'text/html' },
  chunks: ['<html><body>Not the API</body></html>'],
});
