import { launchStore } from '../../../dev/testing/launchStore';
import { readStoredValues } from '../../../dev/testing/readStoredValues';
import { selectCurrentUser } from '../slices/sessionSlice';
import version1 from './__fixtures__/version1.json';
import { migrateRecord, STORAGE_VERSION } from './migrations';

/** What each released format wrote to a phone. Never edit an existing one. */
const SNAPSHOTS = { 1: version1 };

describe('migrateRecord', () => {
  const options = {
    targetVersion: 3,
    migrations: {
      2: (steps, name) => [...steps, `${name} to 2`],
      3: (steps, name) => [...steps, `${name} to 3`],
    },
  };
  const migrateFrom = version =>
    migrateRecord({ name: 'device', version, value: [] }, options);

  test.each([
    [1, ['device to 2', 'device to 3']],
    [2, ['device to 3']],
    [3, []],
  ])('migrates version %i with the steps %j', (version, expectedSteps) => {
    expect(migrateFrom(version)).toEqual(expectedSteps);
  });

  test('rejects a newer version', () => {
    expect(() => migrateFrom(4)).toThrow('record version 4 is newer than 3');
  });
});

test('the current format has a snapshot', () => {
  expect(SNAPSHOTS[STORAGE_VERSION]).toBeDefined();
});

describe.each(Object.entries(SNAPSHOTS))(
  'storage of version %s',
  (_version, snapshot) => {
    const installSnapshot = async ({ server, services }) => {
      server.setReachable(false);
      for (const [serviceName, values] of Object.entries(snapshot)) {
        for (const [key, value] of Object.entries(values)) {
          await services[serviceName].setItem(key, JSON.stringify(value));
        }
      }
    };

    let app;

    beforeEach(async () => {
      app = await launchStore({ login: null, beforeLaunch: installSnapshot });
    });

    test('keeps every record', async () => {
      expect(app.services.crashReporter.getEvents()).toEqual([]);
      expect(Object.keys(await readStoredValues(app))).toEqual(
        expect.arrayContaining(Object.keys(snapshot.storage)),
      );
    });

    test('keeps the user signed in', () => {
      expect(app.select(selectCurrentUser).entitlements).toEqual(['WHEAT']);
    });

    test('keeps the settings, preferences and read state', () => {
      expect(app.store.getState()).toMatchObject({
        settings: {
          appearance: 'dark',
          isAppLockEnabled: true,
          areNotificationsEnabled: false,
          isNotificationPromptDismissed: true,
        },
        preferences: {
          favouriteCodes: ['WHEAT'],
          forecastSort: 'name',
          horizonWeeks: 12,
          reactionInputs: { shockPct: 10 },
          seasonalInputs: { years: 5 },
        },
        readState: {
          forecastIdByCommodity: { WHEAT: expect.any(String) },
          briefingIds: [expect.any(String)],
        },
      });
    });

    test('serves every query under the cache key that screens use', () => {
      const records = Object.values(snapshot.storage)
        .map(({ value }) => value)
        .filter(({ endpointName }) => endpointName);

      expect(
        records.filter(
          ({ endpointName, arg }) =>
            app.getQuery(endpointName, arg ?? undefined).data,
        ),
      ).toHaveLength(11);
    });

    test('attempts the pending logout', () => {
      expect(app.server.getRequests('POST /auth/logout')).toMatchObject([
        { headers: { authorization: 'Bearer access-0' } },
      ]);
    });
  },
);
