export class StubError extends Error {
  constructor(status, code, message, details) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

export const NO_CONTENT = { status: 204 };

export const createJsonResponse = (value, status = 200, headers = {}) => ({
  status,
  headers: { 'content-type': 'application/json', ...headers },
  chunks: [JSON.stringify(value)],
});

export const createErrorResponse = ({ status, code, message, details }) =>
  createJsonResponse(
    { code, message, details },
    status,
    status === 429 ? { 'retry-after': '900' } : {},
  );

/** Takes [name, data] pairs; each becomes one chunk. */
export const createEventStreamResponse = (events, ending = 'end') => ({
  status: 200,
  headers: { 'content-type': 'text/event-stream' },
  chunks: events.map(
    ([name, data]) => `event:${name}\ndata:${JSON.stringify(data)}\n\n`,
  ),
  ending,
});

export const requireEntitlement = (user, code) => {
  if (!user.entitlements.includes(code)) {
    throw new StubError(403, 'not_entitled', `entitlement ${code} is missing`);
  }
};

export const requireEntity = entity => {
  if (!entity) {
    throw new StubError(404, 'not_found', 'entity does not exist');
  }
  return entity;
};

export const filterEntitled = (user, items) =>
  items.filter(item => user.entitlements.includes(item.commodityCode));
