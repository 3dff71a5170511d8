import { createStubApi } from '../stub-server/createStubApi';
import { cutAllConnections, registerOrigin } from './FakeXMLHttpRequest';
import { NETWORK_FAILURE } from './responses';

const RESPONSE_DEFAULTS = { headers: {}, chunks: [], ending: 'end' };

let serverCount = 0;

/**
 * Serves a new stub API to the fake XMLHttpRequest. A `route` is a method and a
 * path without the query, such as 'GET /forecasts'.
 */
export const createTestServer = stubOptions => {
  serverCount += 1;
  // Its own origin keeps the late requests of an earlier test away.
  const baseUrl = `https://server-${serverCount}.test`;
  const stub = createStubApi(stubOptions);
  const requests = [];
  const overrides = new Map();
  let isReachable = true;

  const handleRequest = async ({ method, url, headers, body, isOpen }) => {
    const { pathname, search, searchParams } = new URL(url);
    const request = {
      route: `${method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      headers: Object.fromEntries(new Headers(headers)),
      body: body ? JSON.parse(body) : undefined,
      isOpen,
    };
    requests.push(request);

    const callStub = () =>
      stub.handleRequest({
        method,
        url: pathname + search,
        headers: request.headers,
        body,
      });
    const respond = overrides.get(request.route) ?? callStub;
    return {
      ...RESPONSE_DEFAULTS,
      ...(isReachable ? await respond(request, callStub) : NETWORK_FAILURE),
    };
  };
  registerOrigin(baseUrl, handleRequest);

  /**
   * Answers `route` with a response, or with the result of
   * `response(request, callStub)`. Returns a function that restores the route.
   */
  const overrideRoute = (route, response) => {
    overrides.set(
      route,
      typeof response === 'function' ? response : () => response,
    );
    return () => {
      overrides.delete(route);
    };
  };

  /** Computes responses at once, but delivers them when the result is called. */
  const delayRoute = route => {
    let resolveDelay;
    const delay = new Promise(resolve => {
      resolveDelay = resolve;
    });
    const restoreRoute = overrideRoute(route, async (_request, callStub) => {
      const response = callStub();
      await delay;
      return response;
    });
    return () => {
      restoreRoute();
      resolveDelay();
    };
  };

  /** Stands in for `fetch` in the file service's downloads. */
  const fetchFile = async (url, { headers }) => {
    const response = await handleRequest({ method: 'GET', url, headers });
    if (response.ending !== 'end') {
      throw new Error(`response for ${url} is incomplete`);
    }
    return new Response(response.chunks.join(''), { status: response.status });
  };

  return {
    ...stub,
    baseUrl,
    overrideRoute,
    delayRoute,
    fetchFile,
    /** Lists the attempted requests for `route`, or all of them. */
    getRequests: route =>
      requests.filter(request => !route || request.route === route),
    clearRequests: () => {
      requests.length = 0;
    },
    setReachable: value => {
      isReachable = value;
      if (!isReachable) {
        cutAllConnections();
      }
    },
  };
};
