import { useState } from 'react';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { launchHook } from '../../dev/testing/launchHook';
import { flattenPages } from '../store/pagination';
import { useNews } from './useNews';

let app;

const useFilteredNews = () => {
  const [filter, setFilter] = useState({});
  return { query: useNews(filter), setFilter };
};

const applyFilter = async filter => {
  await flushAsyncWork(() => app.result.current.setFilter(filter));
  return app.result.current.query;
};

beforeEach(async () => {
  app = await launchHook(useFilteredNews);
});

test('offline, filters the cached feed and gives its time', async () => {
  const fetchedAt = Date.now();
  await app.setAirplaneMode(true);

  const query = await applyFilter({
    commodityCode: 'WHEAT',
    assessment: 'bearish',
  });

  expect(flattenPages(query.currentData)).toMatchObject([
    { headline: 'Wheat stocks come in above estimates' },
  ]);
  expect(query.fulfilledTimeStamp).toBe(fetchedAt);
});

test('offline, fails if no cached item matches', async () => {
  await app.setAirplaneMode(true);

  expect(await applyFilter({ commodityCode: 'BEEF' })).toMatchObject({
    currentData: undefined,
    error: { kind: 'network' },
  });
});

test('shows no cached item after a 403', async () => {
  app.server.faults.notEntitled = true;

  expect(await applyFilter({ commodityCode: 'WHEAT' })).toMatchObject({
    currentData: undefined,
    error: { kind: 'not_entitled' },
  });
});
