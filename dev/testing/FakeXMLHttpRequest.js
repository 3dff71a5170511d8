const handlersByOrigin = new Map();
const openRequests = new Set();

/**
 * Routes the requests for `origin` to `handleRequest`, which resolves with a
 * response in the stub API's format. Its `chunks` may be an async iterable.
 */
export const registerOrigin = (origin, handleRequest) =>
  handlersByOrigin.set(origin, handleRequest);

/** Ends every open request without an event, as the end of a process does. */
export const closeAllConnections = () =>
  openRequests.forEach(xhr => xhr.close());

/** Fails every open request with a network error. */
export const cutAllConnections = () =>
  openRequests.forEach(xhr => xhr.fail('error'));

/** The part of XMLHttpRequest that axios uses. Only a timeout needs a timer. */
export class FakeXMLHttpRequest {
  status = 0;
  responseText = '';
  timeout = 0;
  onloadend = null;

  requestHeaders = {};
  responseHeaders = {};
  progressListeners = new Set();

  open(method, url) {
    this.method = method;
    this.url = url;
  }

  setRequestHeader(name, value) {
    this.requestHeaders[name] = value;
  }

  getAllResponseHeaders() {
    return Object.entries(this.responseHeaders)
      .map(([name, value]) => `${name}: ${value}`)
      .join('\r\n');
  }

  addEventListener(_type, listener) {
    this.progressListeners.add(listener);
  }

  removeEventListener(_type, listener) {
    this.progressListeners.delete(listener);
  }

  send(body) {
    openRequests.add(this);
    if (this.timeout > 0) {
      this.timeoutTimer = setTimeout(() => this.fail('timeout'), this.timeout);
    }
    this.receiveResponse(body).catch(console.error);
  }

  abort() {
    this.fail('abort');
  }

  async receiveResponse(body) {
    const { method, url, requestHeaders: headers } = this;
    const handleRequest = handlersByOrigin.get(new URL(url).origin);
    if (!handleRequest) {
      throw new Error(`no test server is registered for ${url}`);
    }
    const isOpen = () => openRequests.has(this);
    const response = await handleRequest({
      method,
      url,
      headers,
      body,
      isOpen,
    });

    this.status = response.status;
    this.responseHeaders = response.headers;
    for await (const chunk of response.chunks) {
      this.receiveChunk(chunk);
    }
    if (response.ending === 'cut') {
      this.fail('error');
    } else if (response.ending === 'end' && this.close()) {
      this.onloadend(this.createEvent());
    }
  }

  receiveChunk(chunk) {
    if (openRequests.has(this)) {
      this.responseText += chunk;
      [...this.progressListeners].forEach(listener =>
        listener(this.createEvent()),
      );
    }
  }

  /** As on Android, `loaded` does not advance for a text response. */
  createEvent() {
    return { target: this, loaded: 0, lengthComputable: false };
  }

  fail(eventType) {
    if (this.close()) {
      this[`on${eventType}`](this.createEvent());
    }
  }

  /** Returns whether the request was still open. */
  close() {
    clearTimeout(this.timeoutTimer);
    return openRequests.delete(this);
  }
}
