import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { createLatestForecasts } from '../../../dev/stub-server/fixtures/forecasts';
import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import FanChart from './FanChart';
import Sparkline from './Sparkline';

const [forecast] = createLatestForecasts(Date.parse('2027-01-08T12:00:00Z'));
const commodity = {
  name: 'Wheat',
  currency: 'EUR',
  unit: 't',
  priceDecimals: 2,
};

const createFlatForecast = price => ({
  ...forecast,
  lastPrice: price,
  history: forecast.history.map(({ date }) => ({ date, value: price })),
  path: forecast.path.map(({ date }) => ({ date, p50: price })),
  bands: forecast.bands.map(({ date }) => ({
    date,
    p10: price,
    p25: price,
    p75: price,
    p90: price,
  })),
});

it('summarizes the selected horizon in one sentence', async () => {
  await renderWithProviders(
    <FanChart forecast={forecast} commodity={commodity} horizonWeeks={4} />,
  );
  expect(screen.getByTestId('fan-chart')).toHaveAccessibleName(
    'Wheat is forecast to go from 215.00 to 219.73 EUR/t by 5 February 2027, with 8 in 10 outcomes between 210.17 and 229.29.',
  );
});

it.each([
  ['no history', { ...forecast, history: [] }],
  [
    'a single history point',
    { ...forecast, history: forecast.history.slice(-1) },
  ],
  ['a flat series at 1.74', createFlatForecast(1.74)],
  ['a flat series at 10,500', createFlatForecast(10500)],
])(
  'draws the fan chart and sparkline of %s at finite, non-negative coordinates',
  async (_title, edgeCase) => {
    await renderWithProviders(
      <>
        <FanChart forecast={edgeCase} commodity={commodity} />
        <Sparkline forecast={edgeCase} />
      </>,
    );
    screen
      .UNSAFE_getAllByType(Path)
      .forEach(path => expect(path.props.d).toMatch(/^M[\d.,MLHVZ]+$/));
  },
);
