import { createId } from '../../dev/stub-server/fixtures/ids';
import { launchHook } from '../../dev/testing/launchHook';
import { publishYearOfContent } from '../../dev/testing/publishYearOfContent';
import {
  useIsBriefingUnread,
  useIsForecastUnread,
  useMarkBriefingRead,
  useMarkForecastRead,
  useUnreadBriefingCount,
} from './useReadState';

const LATEST_FORECAST = {
  id: 'latest',
  commodityCode: 'WHEAT',
  isSuperseded: false,
};

test.each([
  ['nothing', undefined, true],
  ['that forecast', LATEST_FORECAST, false],
  ['its predecessor', { ...LATEST_FORECAST, id: 'previous' }, true],
])(
  'a forecast after opening %s (%j) has isUnread %p',
  async (_name, openedForecast, expected) => {
    const { result } = await launchHook(() => {
      useMarkForecastRead(openedForecast);
      return useIsForecastUnread(LATEST_FORECAST);
    });

    expect(result.current).toBe(expected);
  },
);

test('opening a superseded forecast leaves the latest one read', async () => {
  const { result } = await launchHook(() => {
    useMarkForecastRead(LATEST_FORECAST);
    useMarkForecastRead({ ...LATEST_FORECAST, id: 'old', isSuperseded: true });
    return useIsForecastUnread(LATEST_FORECAST);
  });

  expect(result.current).toBe(false);
});

test('opening a briefing marks it as read and lowers the count', async () => {
  const id = createId('briefing', 0);

  const { result, server } = await launchHook(() => {
    useMarkBriefingRead({ id });
    return {
      isUnread: useIsBriefingUnread(id),
      unreadCount: useUnreadBriefingCount(),
    };
  });

  expect(result.current).toEqual({
    isUnread: false,
    unreadCount: server.state.briefings.length - 1,
  });
});

test('loading older briefings does not raise the count', async () => {
  const app = await launchHook(useUnreadBriefingCount, {
    beforeLaunch: publishYearOfContent,
  });

  await app.fetchQuery('listBriefings', undefined, { direction: 'forward' });

  expect(app.result.current).toBe(20);
});
