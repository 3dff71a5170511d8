import { screen } from '@testing-library/react-native';

import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../dev/testing/interactions';
import {
  freezeClock,
  openWheatForecast,
  transformResponse,
} from './forecastSteps';

const FIELD_LABEL = 'Budget price in EUR/t';
const SAVE_ROUTE = 'PUT /budgets/WHEAT';
const GERMAN_LOCALE = {
  decimalSeparator: ',',
  groupingSeparator: '.',
  uses24HourClock: true,
};

const saveBudget = async text => {
  await fillField(FIELD_LABEL, text);
  await pressButton('Save');
};

const listSavedPrices = server =>
  server.getRequests(SAVE_ROUTE).map(({ body }) => body.price);

beforeEach(() => {
  freezeClock();
});

it('draws a saved budget on the fan chart', async () => {
  await openWheatForecast();
  await saveBudget('230');
  expect(screen.getByTestId('chart-reference-line')).toHaveTextContent(
    'Budget 230.00',
  );
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('230.00');
});

it('requests a Done key, which the iOS number pad otherwise lacks', async () => {
  await openWheatForecast();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveProp('enterKeyHint', 'done');
});

it('shows the probability of the selected horizon', async () => {
  await openWheatForecast();
  await saveBudget('230');
  expect(screen.getByText('About 30%')).toBeVisible();

  await pressControl('radio', '4 weeks');
  expect(screen.getByText('About 15%')).toBeVisible();
  expect(screen.getByText('chance above it on 5 Feb')).toBeVisible();
});

it('hides the probability during an edit, and restores both on Cancel', async () => {
  await openWheatForecast();
  await saveBudget('230');
  await fillField(FIELD_LABEL, '250');
  expect(screen.queryByText('About 30%')).toBeNull();

  await pressButton('Cancel');
  expect(screen.getByText('About 30%')).toBeVisible();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('230.00');
});

it('hides a probability that was computed from another forecast', async () => {
  const { server } = await openWheatForecast();
  transformResponse(server, SAVE_ROUTE, budget => ({
    ...budget,
    forecastId: server.state.forecasts[1].id,
  }));
  await saveBudget('230');
  expect(screen.queryByText('About 30%')).toBeNull();
  expect(screen.getByText(/^Refresh to see the chance/)).toBeVisible();
});

it.each([
  ['under', 10, 'Under 10%', /budget is above the whole/],
  ['over', 90, 'Over 90%', /budget is below the whole/],
])(
  'explains the qualifier "%s"',
  async (qualifier, probabilityAbovePct, headline, explanation) => {
    const { server } = await openWheatForecast();
    transformResponse(server, SAVE_ROUTE, budget => ({
      ...budget,
      probabilities: budget.probabilities.map(item => ({
        ...item,
        qualifier,
        probabilityAbovePct,
      })),
    }));
    await saveBudget('230');
    expect(screen.getByText(headline)).toBeVisible();
    expect(screen.getByText(explanation)).toBeVisible();
  },
);

it.each(['0', '-5', 'abc', '1.2.3', '2000000000'])(
  'rejects "%s" without a request',
  async text => {
    const { server } = await openWheatForecast();
    await saveBudget(text);
    expect(screen.getByRole('alert')).toHaveTextContent(/such as 215\.00/);
    expect(listSavedPrices(server)).toEqual([]);
  },
);

it.each([
  ['English', {}, /more than double/, 4500],
  ['German', { locale: GERMAN_LOCALE }, /less than half/, 4.5],
])(
  'parses "4,500" in %s and saves it after confirmation',
  async (_language, services, warning, expectedPrice) => {
    const { server } = await openWheatForecast({ services });
    await saveBudget('4,500');
    expect(screen.getByText(warning)).toBeVisible();

    await pressButton('Save it');
    expect(listSavedPrices(server)).toEqual([expectedPrice]);
  },
);

it.each([430, 107.5])(
  'saves %d, at a factor of exactly 2, without confirmation',
  async price => {
    const { server } = await openWheatForecast();
    await saveBudget(String(price));
    expect(listSavedPrices(server)).toEqual([price]);
  },
);

it('keeps the text and saves nothing if the confirmation is cancelled', async () => {
  const { server } = await openWheatForecast();
  await saveBudget('2300');
  await pressButton('Cancel');
  expect(listSavedPrices(server)).toEqual([]);
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('2300');
});

it('reports a failed save and keeps the text', async () => {
  const app = await openWheatForecast();
  await app.setAirplaneMode(true);
  await saveBudget('230');
  expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('230');
});

it('does not carry typed text to the commodity that a link opens', async () => {
  const { services } = await openWheatForecast();
  await fillField(FIELD_LABEL, '230');
  await flushAsyncWork(() =>
    services.linking.emitUrl('sheaf://forecasts/COCOA'),
  );
  expect(screen.getByLabelText('Budget price in GBP/t')).toHaveDisplayValue('');
});

describe('removal', () => {
  const removeBudget = async () => {
    await pressButton('Remove budget price');
    await pressButton('Remove');
  };

  it('clears the field and the line', async () => {
    await openWheatForecast();
    await saveBudget('230');
    await removeBudget();
    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('');
    expect(screen.queryByTestId('chart-reference-line')).toBeNull();
  });

  it('reports a failure and keeps the budget', async () => {
    const app = await openWheatForecast();
    await saveBudget('230');
    await app.setAirplaneMode(true);
    await removeBudget();
    expect(screen.getByRole('alert')).toHaveTextContent(/Not removed/);
    expect(screen.getByText('About 30%')).toBeVisible();
  });
});
