import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import FakeWebView from '../../dev/fakes/FakeWebView';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import {
  openTab,
  pressButton,
  pressControl,
} from '../../dev/testing/interactions';
import { launchOnTab } from '../briefings/briefingSteps';

const HEADLINE = /North African buyers/;
const ARTICLE_URL = 'https://news.example/articles/0';
const NEXT_PAGE = {
  url: 'https://www.ports.example/queue',
  title: 'Port queue',
  canGoBack: true,
};

const getTitle = () => screen.getAllByRole('heading')[0];
const getWebViewProps = () => screen.UNSAFE_getByType(FakeWebView).props;

const emitEvent = (name, nativeEvent) =>
  fireEvent(screen.getByTestId('web-view'), name, { nativeEvent });

const followLink = () =>
  fireEvent(screen.getByTestId('web-view'), 'navigationStateChange', NEXT_PAGE);

const launchOnArticle = async options => {
  const app = await launchOnTab('News', options);
  await pressControl('link', HEADLINE);
  return app;
};

afterEach(() => jest.restoreAllMocks());

test('refuses an article whose URL is not http(s)', async () => {
  await launchOnArticle({
    prepareServer: ({ state }) => {
      state.news[0].url = 'file:///article.html';
    },
  });

  expect(screen.getByText('This link can’t be opened')).toBeOnTheScreen();
  expect(screen.queryByTestId('web-view')).toBeNull();
});

describe('an open article', () => {
  let app;

  beforeEach(async () => {
    app = await launchOnArticle();
  });

  test('shows its headline and host', () => {
    expect(getTitle()).toHaveTextContent(HEADLINE);
    expect(screen.getByText('news.example')).toBeOnTheScreen();
  });

  test('receives its URL and no token', () => {
    const props = getWebViewProps();
    const [accessToken] = app.server.state.accessTokens.keys();

    expect(props.source).toEqual({ uri: ARTICLE_URL });
    expect(props.onMessage).toBeUndefined();
    expect(JSON.stringify(props)).not.toContain(accessToken);
  });

  test('shows progress until it has loaded', () => {
    emitEvent('loadProgress', { progress: 0.6 });
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 60,
    });

    emitEvent('loadEnd', {});
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('navigates to http(s) only, and passes no URL to the system', () => {
    const { originWhitelist, onShouldStartLoadWithRequest } = getWebViewProps();
    const allowedRequests = [
      { url: 'https://ports.example/' },
      { url: 'http://ports.example/' },
      { url: 'about:blank', isTopFrame: false },
    ];
    const refusedRequests = [
      { url: 'sheaf://forecasts/WHEAT' },
      { url: 'tel:123', isTopFrame: false },
      { url: 'file:///article.html' },
      { url: 'about:blank', isTopFrame: true },
    ];

    expect(originWhitelist).toEqual(['*']);
    expect(
      [...allowedRequests, ...refusedRequests].filter(
        onShouldStartLoadWithRequest,
      ),
    ).toEqual(allowedRequests);
  });

  test.each([
    [NEXT_PAGE.url, 'ports.example'],
    ['tel:123', 'news.example'],
  ])('after a new window for %s, the host is %s', async (targetUrl, host) => {
    emitEvent('openWindow', { targetUrl });
    await flushAsyncWork();

    expect(screen.getByText(host)).toBeOnTheScreen();
  });

  test('shows the title and host of a later page', () => {
    followLink();

    expect(getTitle()).toHaveTextContent('Port queue');
    expect(screen.getByText('ports.example')).toBeOnTheScreen();
  });

  test('opens the current page externally', async () => {
    followLink();

    await pressButton('Open in browser');

    expect(app.services.linking.getOpenedUrls()).toEqual([NEXT_PAGE.url]);
  });

  test('Back goes through the page history, then to the feed', async () => {
    followLink();

    await pressButton('Back');
    expect(getTitle()).toHaveTextContent(HEADLINE);

    await pressButton('Back');
    expect(getTitle()).toHaveTextContent('News');
  });

  test('Close skips the page history', async () => {
    followLink();

    await pressButton('Close');

    expect(getTitle()).toHaveTextContent('News');
  });

  describe('Android back', () => {
    const handlers = new Set();

    beforeEach(() => {
      jest.replaceProperty(Platform, 'OS', 'android');
      jest
        .spyOn(BackHandler, 'addEventListener')
        .mockImplementation((_eventName, handler) => {
          handlers.add(handler);
          return { remove: () => handlers.delete(handler) };
        });
      followLink();
    });

    test('goes through the page history, then defers to the navigator', async () => {
      await flushAsyncWork(() => handlers.forEach(handler => handler()));

      expect(getTitle()).toHaveTextContent(HEADLINE);
      expect(handlers.size).toBe(0);
    });

    test('is not intercepted on another tab', async () => {
      await openTab('Forecasts');

      expect(handlers.size).toBe(0);
    });
  });

  test.each([
    ['error', {}],
    ['httpError', { url: NEXT_PAGE.url, statusCode: 404 }],
    ['renderProcessGone', {}],
  ])('Retry reloads the current page after %s', async (name, nativeEvent) => {
    followLink();
    emitEvent(name, nativeEvent);
    expect(screen.getByText('This page didn’t load')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getWebViewProps().source.uri).toBe(NEXT_PAGE.url);
  });

  test('a failed later page offers the article again', async () => {
    followLink();
    emitEvent('error', {});

    await pressButton('Back to the article');

    expect(getWebViewProps().source.uri).toBe(ARTICLE_URL);
  });

  test('keeps the publisher’s own page for a 403', () => {
    emitEvent('httpError', { url: ARTICLE_URL, statusCode: 403 });

    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });

  test('names the missing connection as the cause of a failure', async () => {
    await app.setAirplaneMode(true);

    emitEvent('error', {});

    expect(screen.getByText(/^Articles need a connection/)).toBeOnTheScreen();
  });
});
