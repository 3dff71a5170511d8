import { createId } from '../../../dev/stub-server/fixtures/ids';
import { flushAsyncWork } from '../../../dev/testing/flushAsyncWork';
import { launchStore } from '../../../dev/testing/launchStore';
import { NETWORK_FAILURE } from '../../../dev/testing/responses';
import { refetchQuery } from '../refreshContent';

const saveWheatBudget = (app, price) =>
  app.runMutation('saveBudget', { commodityCode: 'WHEAT', price });

const listPrices = app =>
  app.getQuery('listBudgets').data.items.map(({ price }) => price);

test('saving replaces the cached budget', async () => {
  const app = await launchStore();

  await saveWheatBudget(app, 230);
  await saveWheatBudget(app, 240);

  expect(listPrices(app)).toEqual([240]);
});

test('deleting removes the cached budget', async () => {
  const app = await launchStore();
  await saveWheatBudget(app, 230);

  await app.runMutation('deleteBudget', 'WHEAT');

  expect(listPrices(app)).toEqual([]);
});

test('a failed save changes nothing', async () => {
  const app = await launchStore();
  await saveWheatBudget(app, 230);
  app.server.overrideRoute('PUT /budgets/WHEAT', NETWORK_FAILURE);

  const { error } = await saveWheatBudget(app, 240);

  expect(error.kind).toBe('network');
  expect(listPrices(app)).toEqual([230]);
});

test('an older list response does not undo a save', async () => {
  const app = await launchStore();
  const releaseResponse = app.server.delayRoute('GET /budgets');
  app.store.dispatch(refetchQuery('listBudgets'));
  await flushAsyncWork();

  await saveWheatBudget(app, 230);
  await flushAsyncWork(releaseResponse);

  expect(listPrices(app)).toEqual([230]);
});

test('a save loads a list that had failed', async () => {
  const app = await launchStore({
    beforeLaunch: ({ server }) => {
      server.faults.rateLimited = true;
    },
  });
  app.server.faults.rateLimited = false;

  await saveWheatBudget(app, 230);

  expect(listPrices(app)).toEqual([230]);
});

test('a new forecast reloads the probabilities', async () => {
  const app = await launchStore();
  await saveWheatBudget(app, 230);
  const newForecastId = createId('forecast', 999_999);
  app.server.state.forecasts[0].id = newForecastId;
  app.server.state.users[0].budgets.WHEAT.forecastId = newForecastId;

  await app.fetchQuery('listForecasts');

  expect(app.getQuery('listBudgets').data.items[0].forecastId).toBe(
    newForecastId,
  );
});
