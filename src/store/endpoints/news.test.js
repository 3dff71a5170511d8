import { launchStore } from '../../../dev/testing/launchStore';
import { publishYearOfContent } from '../../../dev/testing/publishYearOfContent';
import { flattenPages } from '../pagination';

test('sends the filters as query parameters', async () => {
  const app = await launchStore();

  await app.fetchQuery('listNews', {
    commodityCode: 'WHEAT',
    assessment: 'bearish',
  });

  expect(app.server.getRequests('GET /news').map(({ query }) => query)).toEqual(
    [{}, { commodity: 'WHEAT', assessment: 'bearish' }],
  );
});

test.each([{}, { commodityCode: null, assessment: undefined }])(
  'the filter %j reads the prefetched feed',
  async filter => {
    const app = await launchStore();

    expect(flattenPages(app.getQuery('listNews', filter).data)).toEqual(
      app.server.state.news,
    );
  },
);

test('an item that moves to the next page appears once', async () => {
  const app = await launchStore({ beforeLaunch: publishYearOfContent });
  const { news } = app.server.state;
  const expectedItems = news.slice(0, 39);
  news.splice(25, 0, news.shift());

  const { data } = await app.fetchQuery('listNews', undefined, {
    direction: 'forward',
  });

  expect(flattenPages(data)).toEqual(expectedItems);
});
