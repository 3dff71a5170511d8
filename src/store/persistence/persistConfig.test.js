import { createId } from '../../../dev/stub-server/fixtures/ids';
import { flushAsyncWork } from '../../../dev/testing/flushAsyncWork';
import { launchStore } from '../../../dev/testing/launchStore';
import { publishYearOfContent } from '../../../dev/testing/publishYearOfContent';
import { readStoredValues } from '../../../dev/testing/readStoredValues';
import { flattenPages } from '../pagination';
import { refreshContent } from '../refreshContent';
import { favouriteToggled, selectPreference } from '../slices/preferencesSlice';
import { selectSessionStatus } from '../slices/sessionSlice';

const relaunchOffline = async (app, options) => {
  await app.setAirplaneMode(true);
  return app.relaunch(options);
};

const loadAllPages = async (app, endpointName) => {
  while (app.getQuery(endpointName).hasNextPage) {
    await app.fetchQuery(endpointName, undefined, { direction: 'forward' });
  }
};

const getContentByCacheKey = ({ store }) =>
  Object.fromEntries(
    Object.entries(store.getState().api.queries)
      .filter(([, { endpointName }]) => endpointName !== 'getCurrentUser')
      .map(([cacheKey, { data }]) => [cacheKey, data]),
  );

const listWrittenRecords = async (app, changeState) => {
  await readStoredValues(app);
  const setItem = jest.spyOn(app.services.storage, 'setItem');
  await changeState();
  await readStoredValues(app);
  return setItem.mock.calls.map(([key]) => key.split('/').at(-1));
};

const corruptValues =
  (keyPattern, corruptText) =>
  async ({ services: { storage } }) => {
    const keys = (await storage.getAllKeys()).filter(key =>
      keyPattern.test(key),
    );
    for (const key of keys) {
      await storage.setItem(key, corruptText(await storage.getItem(key)));
    }
  };

describe('size', () => {
  test('a year of content for 15 commodities reopens from a storage with a 2 MB limit', async () => {
    const app = await launchStore({ beforeLaunch: publishYearOfContent });
    await loadAllPages(app, 'listBriefings');
    await loadAllPages(app, 'listNews');
    for (const { id } of app.server.state.briefings) {
      await app.fetchQuery('getBriefing', id);
    }
    for (const { id, commodityCode } of app.server.state.forecasts) {
      await app.fetchQuery('getForecast', id);
      await app.fetchQuery('getForecastAccuracy', commodityCode);
      await app.fetchQuery('listNews', { commodityCode });
    }
    const expectedContent = getContentByCacheKey(app);
    expect(JSON.stringify(expectedContent).length).toBeGreaterThan(8_000_000);

    const relaunchedApp = await relaunchOffline(app);

    expect(getContentByCacheKey(relaunchedApp)).toEqual(expectedContent);
    expect(app.services.crashReporter.getErrors()).toEqual([]);
  });

  test('only the most recently fetched forecasts are stored', async () => {
    let app = await launchStore();
    const [forecast] = app.server.state.forecasts;
    const ids = Array.from({ length: 61 }, (_, index) =>
      createId('forecast', 900_000 + index),
    );
    for (const id of ids) {
      forecast.id = id;
      jest.advanceTimersByTime(1);
      await app.fetchQuery('getForecast', id);
    }

    app = await relaunchOffline(app);

    expect(ids.filter(id => app.getQuery('getForecast', id).data)).toEqual(
      ids.slice(1),
    );
  });

  test('an oversized list keeps its first pages', async () => {
    let app = await launchStore({ beforeLaunch: publishYearOfContent });
    app.server.state.briefings.at(-1).overview = '€'.repeat(300_000);
    await loadAllPages(app, 'listBriefings');

    app = await relaunchOffline(app);

    expect(flattenPages(app.getQuery('listBriefings').data)).toHaveLength(40);
    expect(app.getQuery('listBriefings').hasNextPage).toBe(true);
  });

  test('an oversized correction removes the outdated briefing and nothing else', async () => {
    let app = await launchStore();
    const [briefing, otherBriefing] = app.server.state.briefings;
    briefing.overview = '€'.repeat(400_000);
    await app.fetchQuery('getBriefing', briefing.id);

    app = await relaunchOffline(app);

    expect(app.getQuery('getBriefing', briefing.id).data).toBeUndefined();
    expect(app.getQuery('getBriefing', otherBriefing.id).data.id).toBe(
      otherBriefing.id,
    );
  });
});

describe('writes', () => {
  test('a change is written without waiting for the app to close', async () => {
    const app = await launchStore();
    await readStoredValues(app);
    const setItem = jest.spyOn(app.services.storage, 'setItem');

    app.store.dispatch(favouriteToggled('CORN'));
    await flushAsyncWork(() => jest.runOnlyPendingTimers());

    expect(setItem.mock.calls).toEqual([
      [
        expect.stringMatching(/\/preferences$/),
        expect.stringContaining('CORN'),
      ],
    ]);
  });

  test('a refresh with unchanged content writes only the fetch times', async () => {
    const app = await launchStore();
    jest.advanceTimersByTime(1000);

    expect(
      await listWrittenRecords(app, () =>
        app.dispatchAndFlush(refreshContent()),
      ),
    ).toEqual(['fetchTimes']);
  });

  test('an offline launch writes nothing', async () => {
    let app = await launchStore();
    await app.fetchQuery('listNews', {
      commodityCode: 'WHEAT',
      assessment: undefined,
    });

    app = await relaunchOffline(app, {
      beforeLaunch: ({ services }) => jest.spyOn(services.storage, 'setItem'),
    });
    await readStoredValues(app);

    expect(app.services.storage.setItem).not.toHaveBeenCalled();
  });

  test('content stays stored while its refetch is pending', async () => {
    let app = await launchStore();
    app.server.faults.timeout = true;
    app.store.dispatch(refreshContent());
    await flushAsyncWork();

    app = await app.relaunch();

    expect(app.getQuery('listForecasts').data.items).toHaveLength(15);
  });

  test('a full storage is reported once, and the write is repeated later', async () => {
    let app = await launchStore();
    const setItem = jest
      .spyOn(app.services.storage, 'setItem')
      .mockRejectedValue(new Error('disk is full'));
    for (const code of ['CORN', 'OATS']) {
      app.store.dispatch(favouriteToggled(code));
      await readStoredValues(app);
    }
    expect(app.services.crashReporter.getErrors()).toHaveLength(1);

    setItem.mockRestore();
    await app.fetchQuery('listKeyDates');
    app = await relaunchOffline(app);

    expect(app.select(selectPreference, 'favouriteCodes')).toEqual([
      'CORN',
      'OATS',
    ]);
  });
});

describe('restoring', () => {
  test('keeps the time of the last successful fetch', async () => {
    const fetchedAt = Date.now();
    let app = await launchStore();
    jest.advanceTimersByTime(3_600_000);

    app = await (await relaunchOffline(app)).relaunch();

    expect(app.getQuery('listForecasts').fulfilledTimeStamp).toBe(fetchedAt);
  });

  test.each([
    ['truncated', text => text.slice(0, 1000)],
    ['empty', () => ''],
    ['null', () => 'null'],
    ['of the wrong shape', text => text.replace('"bands":', '"bands":7,"x":')],
    [
      'from a newer release',
      text => text.replace(/"version":\d+/, '"version":999'),
    ],
  ])(
    'discards a record that is %s, and keeps the others',
    async (_name, corruptText) => {
      const app = await relaunchOffline(await launchStore(), {
        beforeLaunch: corruptValues(/listForecasts/, corruptText),
      });

      expect(app.getQuery('listForecasts').data).toBeUndefined();
      expect(Object.keys(await readStoredValues(app)).join()).not.toContain(
        'listForecasts',
      );
      expect(app.getQuery('listCommodities').data.items).toHaveLength(15);
      expect(app.services.crashReporter.getEvents()).toMatchObject([
        { name: 'stored_record_discarded' },
      ]);
    },
  );

  test('starts signed out, with no user data, if every record is corrupt', async () => {
    const app = await relaunchOffline(await launchStore(), {
      beforeLaunch: corruptValues(/./, () => '{'),
    });

    expect(app.select(selectSessionStatus)).toBe('signedOut');
    expect(Object.keys(await readStoredValues(app))).toEqual(['store/device']);
  });

  test.each([
    ['is not a boolean', '"isAppLockEnabled":null'],
    ['is missing', '"unknownSetting":true'],
  ])('starts signed out if the app lock setting %s', async (_name, field) => {
    const app = await relaunchOffline(await launchStore(), {
      beforeLaunch: corruptValues(/device/, text =>
        text.replace('"isAppLockEnabled":false', field),
      ),
    });

    expect(app.select(selectSessionStatus)).toBe('signedOut');
  });

  test('starts signed out, and reports it, if the storage is unreadable', async () => {
    const error = new Error('database disk image is malformed');

    const app = await launchStore({
      beforeLaunch: ({ services }) =>
        jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(error),
    });

    expect(app.select(selectSessionStatus)).toBe('signedOut');
    expect(app.services.crashReporter.getErrors()).toEqual([error]);
  });

  test('leaves the keys of other modules alone', async () => {
    const app = await launchStore({
      beforeLaunch: ({ services }) =>
        services.storage.setItem('other', 'value'),
    });

    expect(await readStoredValues(app)).toHaveProperty('other', 'value');
  });
});
