import { screen } from '@testing-library/react-native';

import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { createApiErrorResponse } from '../../dev/testing/responses';
import { TEST_LOGINS } from '../../dev/testLogins';
import { freezeClock, listRowNames, pullToRefresh } from './forecastSteps';

const login = TEST_LOGINS.wheatAndCocoa;

const getWheatRow = () => screen.getByRole('button', { name: /^Wheat,/ });

beforeEach(() => {
  freezeClock();
});

describe('rows', () => {
  it('show unit, update time, last price and 4-week change', async () => {
    await renderApp({ login });
    expect(getWheatRow()).toHaveTextContent(
      /Wheat.*EUR\/t · 2 h ago.*215\.00.*\+2\.2%/,
    );
  });

  it('are unread until opened, and again after a new forecast', async () => {
    const { server } = await renderApp({ login });
    expect(getWheatRow()).toHaveAccessibleName(/Unread$/);

    await pressButton(/^Wheat,/);
    await pressButton('Back');
    expect(getWheatRow()).not.toHaveAccessibleName(/Unread$/);

    server.state.forecasts[0].id = '7b1c2a52-3d0e-4f6a-9b8c-0d1e2f3a4b5c';
    await pullToRefresh('forecast-list');
    expect(getWheatRow()).toHaveAccessibleName(/Unread$/);
  });

  it('are marked once the forecast is older than 14 days', async () => {
    await renderApp({
      login,
      beforeLaunch: ({ server }) => {
        server.state.forecasts[0].asOf = '2026-12-25T12:00:00Z';
      },
    });
    expect(screen.queryByText(/days old/)).toBeNull();

    await flushAsyncWork(() => jest.advanceTimersByTime(60_000));
    expect(getWheatRow()).toHaveTextContent(/14 days old/);
  });
});

describe('controls', () => {
  it('are hidden for a two-commodity user', async () => {
    await renderApp({ login });
    expect(
      screen.queryByRole('button', { name: /^(Search|Sort|All)$/ }),
    ).toBeNull();
    await pressButton(/^Wheat,/);
    expect(screen.queryByLabelText('Add to favourites')).toBeNull();
  });

  it('filter by category', async () => {
    await renderApp();
    await pressButton('Meat');
    expect(listRowNames()).toEqual(['Pork', 'Beef']);
  });

  it('search all categories, ignoring case and word order', async () => {
    await renderApp();
    await pressButton('Meat');
    await pressButton('Search');
    await fillField('Search markets', ' MEAL rape');
    expect(listRowNames()).toEqual(['Rapeseed meal']);
  });

  it('offer to clear a search without matches', async () => {
    await renderApp();
    await pressButton('Search');
    await fillField('Search markets', 'barley');
    await pressButton('Clear search');
    expect(listRowNames()).toHaveLength(15);
  });

  it.each([
    ['Name', 'Beef'],
    ['Change, biggest rise first', 'Rapeseed'],
    ['Change, biggest fall first', 'Rapeseed meal'],
    ['Update time, newest first', 'Oats'],
  ])('sort by "%s" with %s first', async (option, expectedName) => {
    await renderApp({
      beforeLaunch: ({ server }) => {
        server.state.forecasts[2].asOf = '2027-01-08T06:30:00-05:00';
      },
    });
    await pressButton('Sort');
    await pressControl('radio', option);
    expect(listRowNames()[0]).toBe(expectedName);
  });

  it('keep a favourite on top across a relaunch', async () => {
    const app = await renderApp();
    await pressButton(/^Cocoa,/);
    await pressButton('Add to favourites');
    await app.relaunch();
    expect(screen.getByRole('heading', { name: 'Favourites' })).toBeVisible();
    expect(listRowNames().slice(0, 2)).toEqual(['Cocoa', 'Wheat']);
  });
});

describe('states', () => {
  it('accounts for a commodity without a forecast', async () => {
    await renderApp({
      login,
      beforeLaunch: ({ server }) => server.state.forecasts.shift(),
    });
    await pressButton('Which?');
    expect(
      screen.getByText('Waiting for your provider’s forecast: Wheat.'),
    ).toBeVisible();
  });

  it('explains an empty list', async () => {
    await renderApp({
      login,
      beforeLaunch: ({ server }) => server.state.forecasts.splice(0),
    });
    expect(screen.getByText('No forecasts yet')).toBeVisible();
  });

  it('loads on Retry after a failure', async () => {
    let restoreRoute;
    await renderApp({
      login,
      beforeLaunch: ({ server }) => {
        restoreRoute = server.overrideRoute(
          'GET /forecasts',
          createApiErrorResponse(500, 'internal'),
        );
      },
    });
    restoreRoute();
    await pressButton('Retry');
    expect(listRowNames()).toEqual(['Wheat', 'Cocoa']);
  });
});
