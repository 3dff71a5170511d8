import { screen } from '@testing-library/react-native';

import { createId } from '../../dev/stub-server/fixtures/ids';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { pressButton, pressControl } from '../../dev/testing/interactions';
import { refreshContent } from '../../src/store/refreshContent';
import {
  launchTool,
  listRequestBodies,
  selectCommodity,
  SHOCK_LABEL,
  startDrag,
  submitField,
} from './toolSteps';

const launchLab = options => launchTool('Reaction Lab', options);
const getReadout = () => screen.getByTestId('reaction-readout');
const getChip = name => screen.getByRole('button', { name });
const listBarLabels = field =>
  screen
    .getAllByTestId(`${field}-bar`)
    .map(bar => bar.props.accessibilityLabel);

/** Replaces wheat's forecast with one whose drivers all have an elasticity of 0.9. */
const publishWheatForecast = ({ server }) => {
  const [wheat] = server.state.forecasts;
  Object.assign(wheat, {
    id: createId('forecast', 9000),
    asOfDate: '2027-01-09',
    drivers: wheat.drivers.map(driver => ({ ...driver, elasticity: 0.9 })),
  });
};

describe('result', () => {
  beforeEach(() => launchLab());

  it('draws the shifted path, the baseline and its band', () => {
    expect(screen.getByTestId('chart-line-shifted')).toBeOnTheScreen();
    expect(screen.getByTestId('chart-line-baseline')).toBeOnTheScreen();
    expect(screen.getByTestId('chart-band-band')).toBeOnTheScreen();
  });

  it('moves the readout with the crosshair', async () => {
    expect(getReadout()).toHaveTextContent(
      /With this shock, 9 Jul.*\+5\.2% vs baseline/,
    );

    await startDrag('reaction-chart', 0);

    expect(getReadout()).toHaveTextContent(
      /With this shock, 15 Jan.*\+1\.2% vs baseline/,
    );
  });

  it('states the sensitivity and lag of the selected driver', async () => {
    await pressButton('Stocks');

    expect(
      screen.getByText(
        'Stocks: each 1% rise lowers the wheat price by about 0.8%, and half of that arrives within 6 weeks.',
      ),
    ).toBeVisible();
  });

  it('compares all drivers up and down at the chosen horizon, strongest first', async () => {
    await pressControl('radio', '4 weeks');

    expect(listBarLabels('riseEffectPct')).toEqual([
      'Stocks, −8.0%',
      'Export demand, +3.0%',
      'Energy costs, +1.5%',
    ]);
    expect(listBarLabels('fallEffectPct')).toEqual([
      'Stocks, +8.0%',
      'Export demand, −3.0%',
      'Energy costs, −1.5%',
    ]);
  });

  it('explains a zero shock', async () => {
    await submitField(SHOCK_LABEL, '0');

    expect(
      screen.getByText('With no shock, the path is the baseline'),
    ).toBeVisible();
    expect(screen.queryByTestId('riseEffectPct-bar')).toBeNull();
  });

  it('shows a driver without parameters as unavailable, with the reason', async () => {
    await selectCommodity('Corn');

    expect(getChip('Weather')).toBeDisabled();
    expect(
      screen.getByText(/^Weather is unavailable: .*sensitivity and lag/),
    ).toBeVisible();
  });
});

describe('with a baseline of 200', () => {
  beforeEach(() =>
    launchLab({
      beforeLaunch: ({ server }) =>
        server.state.forecasts[0].horizonPoints.forEach(point =>
          Object.assign(point, {
            p10: 180,
            p25: 190,
            p50: 200,
            p75: 210,
            p90: 220,
          }),
        ),
    }),
  );

  it('has a table row per horizon', () => {
    expect(screen.getAllByRole('row')).toHaveLength(3);
    expect(
      screen.getByRole('row', {
        name: '4 weeks, Baseline 200.00, With shock 206.00, Difference +6.00',
      }),
    ).toBeVisible();
  });

  it('shows the cost of a volume at the chosen horizon', async () => {
    await submitField('Volume', '1,500');
    expect(screen.getByText('+13,500 EUR')).toBeVisible();

    await pressControl('radio', '4 weeks');
    expect(screen.getByTestId('cost-result')).toHaveTextContent(
      /\+9,000 EUR.*1,500 t of wheat costs more.*300,000 EUR.*309,000 EUR/,
    );
  });
});

describe('changed forecast', () => {
  it('shows no cached reaction of the previous forecast', async () => {
    const app = await launchLab();
    await pressButton('Stocks');
    publishWheatForecast(app);
    await flushAsyncWork(() => {
      app.store.dispatch(refreshContent());
    });

    await pressButton('Export demand');

    expect(screen.getByText(/Export demand: .* lifts .* 0\.9%/)).toBeVisible();
  });

  it('loads the forecast that a result is based on', async () => {
    publishWheatForecast(await launchLab());

    await pressButton('Stocks');

    expect(screen.getByText('Forecast of 9 Jan')).toBeVisible();
  });

  it('falls back to the first driver when the server has lost the selected one', async () => {
    const app = await launchLab();
    app.server.state.forecasts[0].drivers.pop();

    await pressButton('Stocks');

    expect(getChip('Export demand')).toBeSelected();
    expect(getReadout()).toBeVisible();
  });

  it.each(['Freight', 'Weather'])(
    'replaces the remembered driver %s, which cannot be shocked',
    async driver => {
      const app = await launchLab({
        preferences: { reactionInputs: { commodityCode: 'CORN', driver } },
      });

      expect(listRequestBodies(app, '/reaction')).toMatchObject([
        { driver: 'Export demand' },
      ]);
    },
  );
});

it.each([
  ['No forecast yet', forecasts => forecasts.shift()],
  [
    'No driver to shock',
    ([wheat]) => {
      wheat.drivers = [
        {
          name: 'Weather',
          direction: 'up',
          contribution: 0.2,
          elasticity: 0.4,
        },
      ];
    },
  ],
])(
  'shows "%s" without a request, and allows another commodity',
  async (title, changeForecasts) => {
    const app = await launchLab({
      beforeLaunch: ({ server }) => changeForecasts(server.state.forecasts),
    });
    expect(screen.getByText(title)).toBeVisible();
    expect(listRequestBodies(app, '/reaction')).toEqual([]);

    await selectCommodity('Corn');
    expect(getReadout()).toBeVisible();
  },
);
