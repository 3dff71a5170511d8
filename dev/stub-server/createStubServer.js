import http from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { FAULT_NAMES } from './createStubApi.js';
import { createJsonResponse } from './responses.js';

const CHUNK_INTERVAL_MS = 120;

/** `GET /faults?timeout&cutStream` enables the named faults and disables all others. */
const switchFaults = (faults, searchParams) => {
  FAULT_NAMES.forEach(name => {
    faults[name] = searchParams.has(name);
  });
  return { ...createJsonResponse(faults), ending: 'end' };
};

const writeResponse = async (response, { status, headers, chunks, ending }) => {
  if (status === 0) {
    return;
  }
  response.writeHead(status, headers).flushHeaders();
  for (const chunk of chunks) {
    response.write(chunk);
    if (chunks.length > 1) {
      await delay(CHUNK_INTERVAL_MS);
    }
  }
  if (ending === 'end') {
    response.end();
  } else if (ending === 'cut') {
    response.destroy();
  }
};

export const createStubServer = api =>
  http.createServer(async (request, response) => {
    const { method, url, headers } = request;
    const [path, search] = url.split('?');
    try {
      const body = await text(request);
      await writeResponse(
        response,
        path === '/faults'
          ? switchFaults(api.faults, new URLSearchParams(search))
          : api.handleRequest({ method, url, headers, body }),
      );
    } catch (error) {
      console.error(`${method} ${path} failed: ${error.message}`);
      response.destroy();
    }
  });
