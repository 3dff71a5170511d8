import { launchHook } from '../../dev/testing/launchHook';
import { NETWORK_FAILURE, NO_RESPONSE } from '../../dev/testing/responses';
import { TEST_LOGINS } from '../../dev/testLogins';
import { useLatestForecasts } from './useLatestForecasts';

test("pairs each forecast with its commodity, in the commodities' order", async () => {
  const { result } = await launchHook(useLatestForecasts, {
    login: TEST_LOGINS.wheatAndCocoa,
    beforeLaunch: ({ server }) => server.state.forecasts.reverse(),
  });

  expect(result.current.data).toMatchObject([
    { commodity: { code: 'WHEAT' }, forecast: { commodityCode: 'WHEAT' } },
    { commodity: { code: 'COCOA' }, forecast: { commodityCode: 'COCOA' } },
  ]);
});

test.each([
  ['pending', NO_RESPONSE, { isLoading: true, error: undefined }],
  ['failed', NETWORK_FAILURE, { isLoading: false, error: { kind: 'network' } }],
])(
  'has no data while the commodity request is %s',
  async (_name, response, expectedResult) => {
    const { result } = await launchHook(useLatestForecasts, {
      beforeLaunch: ({ server }) =>
        server.overrideRoute('GET /commodities', response),
    });

    expect(result.current).toMatchObject({
      ...expectedResult,
      data: undefined,
    });
  },
);
