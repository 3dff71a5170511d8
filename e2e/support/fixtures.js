import { test as baseTest, expect } from '@playwright/test';
import { listenOnLoopback } from '../../dev/environment/network.js';
import { createStubApi } from '../../dev/stub-server/createStubApi.js';
import { createStubServer } from '../../dev/stub-server/createStubServer.js';

// Chromium itself logs every 4xx response and refused connection, and
// react-native-web reports that a browser has no native animation driver.
const BROWSER_ONLY_MESSAGE =
  /^(Failed to load resource|Animated: `useNativeDriver` is not supported)/;

export const test = baseTest.extend({
  /** Fails the test on any console warning, console error or uncaught error. */
  page: async ({ page }, provideFixture) => {
    const messages = [];
    page.on('pageerror', error => messages.push(error.stack));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !BROWSER_ONLY_MESSAGE.test(message.text())
      ) {
        messages.push(message.text());
      }
    });
    await provideFixture(page);
    expect(messages).toEqual([]);
  },

  /** Sends the page's API requests to a stub server of this test's own. */
  stub: async ({ page, baseURL }, provideFixture) => {
    const api = createStubApi();
    const server = createStubServer(api);
    const stubUrl = await listenOnLoopback(server, 0);
    await page.route(`${baseURL}/api/**`, route =>
      route.continue({
        url: route.request().url().replace(`${baseURL}/api`, stubUrl),
      }),
    );
    await provideFixture(api);
    server.close().closeAllConnections();
  },
});

export { expect };
