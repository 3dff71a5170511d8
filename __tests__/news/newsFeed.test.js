import { screen } from '@testing-library/react-native';

import { createId } from '../../dev/stub-server/fixtures/ids';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import {
  openTab,
  pressButton,
  pressControl,
} from '../../dev/testing/interactions';
import { publishYearOfContent } from '../../dev/testing/publishYearOfContent';
import { createApiErrorResponse } from '../../dev/testing/responses';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
  launchOnTab,
  listItemIds,
  reachListEnd,
} from '../briefings/briefingSteps';
import { pullToRefresh } from '../forecasts/forecastSteps';

const DAY_MS = 24 * 60 * 60 * 1000;
const NEW_ITEM_ID = createId('news', 9999);

const launchOnFeed = options => launchOnTab('News', options);
const getCards = () => screen.getAllByTestId('news-card');
const getSelectedChip = () => screen.getByRole('button', { selected: true });
const listDayHeadings = () =>
  screen
    .getAllByRole('heading')
    .slice(1)
    .map(heading => heading.props.children);

const selectAssessment = async label => {
  await pressButton('Filter by assessment');
  await pressControl('radio', new RegExp(label));
};

const publishItem = ({ state }) =>
  state.news.unshift({ ...state.news[0], id: NEW_ITEM_ID });

describe('feed', () => {
  test('shows an item’s source, time, assessment, headline, rationale and tags', async () => {
    await launchOnFeed();

    expect(getCards()[0]).toHaveTextContent(
      /^Sample Wire · \d\d:\d\d.*BullishNorth African buyers.*Fresh demand.*Wheat$/,
    );
  });

  describe('day headings', () => {
    const prepareServer = ({ state }) => {
      state.news = [0, 0, 1, 3].map((ageDays, index) => ({
        ...state.news[0],
        id: createId('news', index),
        publishedAt: new Date(Date.now() - ageDays * DAY_MS).toISOString(),
      }));
    };

    test('appear once per day', async () => {
      await launchOnFeed({ prepareServer });

      expect(listDayHeadings()).toEqual([
        'Today',
        'Yesterday',
        expect.stringMatching(/^\w{3} \d\sJan$/),
      ]);
    });

    test('update when the date changes offline', async () => {
      const app = await launchOnFeed({ prepareServer });
      await app.setAirplaneMode(true);

      await app.setAppState('background');
      jest.setSystemTime(Date.now() + DAY_MS);
      await app.setAppState('active');

      expect(listDayHeadings()[0]).toBe('Yesterday');
    });
  });

  test('pull to refresh adds a new item at the top', async () => {
    const { server } = await launchOnFeed();
    publishItem(server);

    await pullToRefresh('news-list');

    expect(listItemIds('news-list')[0]).toBe(NEW_ITEM_ID);
  });

  test('shows the empty state without news', async () => {
    await launchOnFeed({ prepareServer: ({ state }) => state.news.splice(0) });

    expect(screen.getByText('No news yet')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  let app;

  beforeEach(async () => {
    app = await launchOnFeed();
  });

  test('offer entitled commodities only', () => {
    expect(screen.getByRole('button', { name: 'Cocoa' })).toBeOnTheScreen();
    expect(screen.queryByText('Corn')).toBeNull();
  });

  test.each([
    ['online', false],
    ['offline', true],
  ])('combine commodity and assessment %s', async (_name, isOffline) => {
    await app.setAirplaneMode(isOffline);

    await pressButton('Wheat');
    await selectAssessment('Bearish');

    expect(screen.getByTestId('news-card')).toHaveTextContent(/Wheat stocks/);
  });

  test('Show all clears the assessment and keeps the commodity', async () => {
    await pressButton('Wheat');
    await selectAssessment('Bearish');

    await pressButton('Show all');

    expect(getCards()).toHaveLength(3);
  });

  test('can be cleared when nothing matches', async () => {
    await pressButton('Cocoa');
    await selectAssessment('Bullish');

    await pressButton('Clear filters');

    expect(getCards()).toHaveLength(4);
  });

  test('drop a commodity whose entitlement is revoked', async () => {
    await pressButton('Cocoa');
    app.server.getUser(TEST_LOGINS.wheatAndCocoa).entitlements = ['WHEAT'];

    await app.setAppState('background');
    await app.setAppState('active');

    expect(getCards()).toHaveLength(3);
    expect(screen.queryByText(/Cocoa/)).toBeNull();
  });
});

describe('with several pages', () => {
  let app;

  beforeEach(async () => {
    app = await launchOnFeed({ beforeLaunch: publishYearOfContent });
  });

  test('More news of a forecast replaces both filters', async () => {
    await pressButton('Cocoa');
    await selectAssessment('Bearish');
    await openTab('Forecasts');
    await pressButton(/^Wheat,/);

    await pressButton('More news');

    expect(getSelectedChip()).toHaveTextContent('Wheat');
    expect(screen.queryByText('Bearish news only')).toBeNull();
  });

  test('an item that arrives between pages causes no gap and no duplicate', async () => {
    const expectedIds = app.server.state.news
      .filter(({ commodityCodes }) => /WHEAT|COCOA/.test(commodityCodes[0]))
      .slice(0, 40)
      .map(({ id }) => id);
    publishItem(app.server);

    await reachListEnd('news-list');

    expect(listItemIds('news-list')).toEqual(expectedIds);
  });

  test('a failed page keeps the list, and loads on Retry only', async () => {
    const restoreRoute = app.server.overrideRoute(
      'GET /news',
      createApiErrorResponse(500, 'internal'),
    );
    await reachListEnd('news-list');
    restoreRoute();
    await reachListEnd('news-list');
    expect(listItemIds('news-list')).toHaveLength(20);

    await pressButton('Retry');

    expect(listItemIds('news-list')).toHaveLength(40);
  });

  test('a page that was requested offline loads after reconnecting', async () => {
    await app.setAirplaneMode(true);
    await reachListEnd('news-list');
    expect(screen.getByText(/^Reconnect to load/)).toBeOnTheScreen();

    await app.setAirplaneMode(false);
    await flushAsyncWork();

    expect(listItemIds('news-list')).toHaveLength(40);
  });

  test('pull to refresh requests the first page only', async () => {
    await reachListEnd('news-list');
    app.server.clearRequests();

    await pullToRefresh('news-list');

    expect(app.server.getRequests('GET /news')).toHaveLength(1);
  });
});
