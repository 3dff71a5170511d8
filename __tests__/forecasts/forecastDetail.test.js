import { screen } from '@testing-library/react-native';

import { createFakeLinking } from '../../dev/fakes/linking';
import { pressButton, pressControl } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
  freezeClock,
  openWheatForecast,
  pullToRefresh,
  transformResponse,
} from './forecastSteps';

const openLink = (url, options) =>
  renderApp({
    login: TEST_LOGINS.wheatAndCocoa,
    services: { linking: createFakeLinking(url) },
    ...options,
  });

beforeEach(() => {
  freezeClock();
});

describe('header', () => {
  it('shows the last price with its own date', async () => {
    await openWheatForecast({
      forecastFields: { lastPriceDate: '2026-12-01' },
    });
    expect(screen.getByText('Last price, 1 Dec 2026')).toBeVisible();
    expect(screen.getByText('215.00')).toBeVisible();
  });

  it('shows the benchmark without a line limit', async () => {
    const { server } = await openWheatForecast();
    expect(
      screen.getByText(server.state.commodities[0].benchmark),
    ).not.toHaveProp('numberOfLines');
  });
});

describe('horizons', () => {
  it('moves the readout to the selected horizon', async () => {
    await openWheatForecast();
    await pressControl('radio', '4 weeks');
    expect(screen.getByTestId('chart-readout')).toHaveTextContent(
      '5 Feb 2027Median219.73P25–P75214.72–224.74P10–P90210.17–229.29',
    );
  });

  it('offers only those of the forecast, and replaces a stored one that it lacks', async () => {
    await openWheatForecast({
      forecastFields: { horizons: [4, 12] },
      preferences: { horizonWeeks: 26 },
    });
    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.getByRole('radio', { name: '12 weeks' })).toBeChecked();
  });
});

describe('revision', () => {
  it('shows the median changes, driver changes and analyst note', async () => {
    await openWheatForecast();
    expect(
      screen.getByLabelText(
        'Median for 5 Feb, 1 Jan 217.34, 8 Jan 219.73, Change +1.1%',
      ),
    ).toBeVisible();
    expect(screen.getByText('+0.45 → +0.62')).toBeVisible();
    expect(screen.getByText('New, +0.28')).toBeVisible();
    expect(
      screen.getByText('Two large export tenders lift the near term.'),
    ).toBeVisible();
  });

  it('draws the previous median only after its switch is turned on', async () => {
    await openWheatForecast();
    expect(screen.queryByTestId('chart-line-previousMedian')).toBeNull();
    await pressControl('switch', 'Previous median on chart');
    expect(screen.getByTestId('chart-line-previousMedian')).toBeVisible();
  });

  it('explains a first forecast and keeps its analyst note', async () => {
    await openWheatForecast({ forecastFields: { revision: null } });
    expect(screen.getByText('First forecast')).toBeVisible();
    expect(screen.getByText('Analyst’s note')).toBeVisible();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('sheets', () => {
  it('explain the bands and the driver bars', async () => {
    await openWheatForecast();
    await pressButton('How to read this chart');
    expect(
      screen.getByText(
        /^8 times in 10 the price on that date lands in the pale band/,
      ),
    ).toBeVisible();
    expect(screen.getByText('Driver bars')).toBeVisible();
  });

  it('list the quantiles of every week', async () => {
    await openWheatForecast();
    await pressButton('Table');
    expect(screen.getAllByLabelText(/^Date .*, P90 /)).toHaveLength(26);
  });

  it('share the quantiles as a CSV file', async () => {
    const { services } = await openWheatForecast();
    await pressButton('Table');
    await pressButton('Share as CSV');

    const [{ path, mimeType }] = services.share.getSharedFiles();
    expect([path, mimeType]).toEqual([
      'forecasts/Sheaf WHEAT forecast 2027-01-08.csv',
      'text/csv',
    ]);
    expect(await services.files.readText(path)).toContain(
      '2027-02-05,210.17,214.72,219.73,224.74,229.29',
    );
  });

  it.each([
    ['failed', 1],
    ['dismissed', 0],
  ])(
    'show for the share outcome "%s" %d errors',
    async (outcome, errorCount) => {
      const { services } = await openWheatForecast();
      services.share.setOutcome(outcome);
      await pressButton('Table');
      await pressButton('Share as CSV');
      expect(screen.queryAllByRole('alert')).toHaveLength(errorCount);
    },
  );
});

describe('related content', () => {
  it('locks only the tool that is not entitled', async () => {
    await openWheatForecast({ login: TEST_LOGINS.noSeasonal });
    expect(screen.getByLabelText('Seasonal, Locked')).toBeVisible();
    expect(screen.getByLabelText('Reaction Lab')).toBeVisible();
  });

  it('lists the upcoming dates that are general or of this commodity', async () => {
    const keyDates = [
      { date: '2027-01-04', label: 'Past tender', commodityCodes: ['WHEAT'] },
      { date: '2027-01-12', label: 'Stocks report', commodityCodes: ['WHEAT'] },
      { date: '2027-01-13', label: 'Grindings', commodityCodes: ['COCOA'] },
      { date: '2027-01-14', label: 'Rate decision', commodityCodes: [] },
    ];
    await openWheatForecast({
      prepareServer: server =>
        transformResponse(
          server,
          'GET /key-dates',
          ({ items: [{ briefingId }] }) => ({
            items: keyDates.map(keyDate => ({ ...keyDate, briefingId })),
          }),
        ),
    });
    const rows = screen.getAllByTestId('key-date-row');
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/Stocks reportTue 12 Jan/);
    expect(rows[1]).toHaveTextContent(/Rate decision/);
  });

  it('lists only the news of this commodity', async () => {
    await openWheatForecast();
    screen
      .getAllByTestId('news-card')
      .forEach(card => expect(card).toHaveTextContent(/Wheat/));
  });
});

describe('states', () => {
  it('warns of a forecast older than 14 days', async () => {
    await openWheatForecast({
      forecastFields: { asOf: '2026-12-18T10:00:00Z' },
    });
    expect(screen.getByText(/^This forecast is 21 days old/)).toBeVisible();
  });

  it('refuses a link to a commodity that is not entitled', async () => {
    await openLink('sheaf://forecasts/CORN');
    expect(screen.getByText('Not included in your access.')).toBeVisible();
  });

  it('explains a link to a commodity without a forecast', async () => {
    await openLink('sheaf://forecasts/WHEAT', {
      beforeLaunch: ({ server }) => server.state.forecasts.shift(),
    });
    expect(screen.getByText('No forecast yet')).toBeVisible();
  });

  it('removes the forecast when its entitlement is revoked', async () => {
    const { server } = await openWheatForecast();
    server.getUser(TEST_LOGINS.wheatAndCocoa).entitlements = ['COCOA'];
    await pullToRefresh('forecast-detail');
    expect(screen.getByText('Not included in your access.')).toBeVisible();
    expect(screen.queryByTestId('fan-chart')).toBeNull();
  });

  it('shows offline a forecast that was never opened', async () => {
    const app = await renderApp({ login: TEST_LOGINS.wheatAndCocoa });
    await app.setAirplaneMode(true);
    await pressButton(/^Wheat,/);
    expect(screen.getByTestId('fan-chart')).toBeVisible();
    expect(screen.getByText(/^Offline – data as of/)).toBeVisible();
    expect(screen.getAllByTestId('news-card')[0]).toHaveTextContent(/Wheat/);
    expect(
      screen.getByText('Market analysis, not investment advice.'),
    ).toBeVisible();
  });
});
