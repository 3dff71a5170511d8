import { ApiError, ERROR_KIND } from './ApiError';

/** Returns `undefined` for malformed JSON, which a schema then rejects. */
export const parseJson = text => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** Describes the first issue of a zod error as `path: message`. */
export const describeSchemaError = ({ issues: [issue] }) =>
  `${issue.path.join('.') || 'body'}: ${issue.message}`;

/** Parses `body` with `schema`, or throws an `invalid_response` error. */
export const parseResponseBody = (schema, body) => {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new ApiError(
      ERROR_KIND.invalidResponse,
      describeSchemaError(result.error),
    );
  }
  return result.data;
};
