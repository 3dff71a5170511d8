import { createFakeStorage } from '../../dev/fakes/storage';
import { addConversation } from '../../dev/testing/addConversation';
import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { launchStore } from '../../dev/testing/launchStore';
import { readStoredValues } from '../../dev/testing/readStoredValues';
import { NO_RESPONSE } from '../../dev/testing/responses';
import { TEST_LOGINS } from '../../dev/testLogins';
import { getApiClient } from '../api/apiClient';
import { PENDING_LOGOUTS_KEY } from '../api/tokenStorage';
import { refreshContent } from './refreshContent';
import { signIn, signOut } from './sessionThunks';
import { favouriteToggled, selectPreference } from './slices/preferencesSlice';
import { selectCurrentUser, selectSessionStatus } from './slices/sessionSlice';
import { selectSetting } from './slices/settingsSlice';

const LOGOUT_ROUTE = 'POST /auth/logout';

/** Launches with one of each kind of user data on the device. */
const launchWithUserData = async () => {
  const app = await launchStore({ settings: { appearance: 'dark' } });
  await app.fetchQuery('getConversation', addConversation(app.server).id);
  await app.services.files.writeText('briefings/week.pdf', '%PDF');
  app.store.dispatch(favouriteToggled('CORN'));
  return app;
};

const describeUserData = async app => ({
  forecastCount: app.getQuery('listForecasts').data?.items.length ?? 0,
  hasConversation: JSON.stringify(app.store.getState()).includes(
    'Cocoa is forecast',
  ),
  favouriteCodes: app.select(selectPreference, 'favouriteCodes'),
  filePaths: await app.services.files.list(),
});

const ALL_USER_DATA = {
  forecastCount: 15,
  hasConversation: true,
  favouriteCodes: ['CORN'],
  filePaths: ['briefings/week.pdf'],
};

const NO_USER_DATA = {
  forecastCount: 0,
  hasConversation: false,
  favouriteCodes: [],
  filePaths: [],
};

describe('signIn', () => {
  test('loads the user and prefetches the content', async () => {
    const app = await launchStore({ login: null });

    await app.dispatchAndFlush(signIn(TEST_LOGINS.wheatAndCocoa));

    expect(app.select(selectCurrentUser).entitlements).toEqual([
      'WHEAT',
      'COCOA',
    ]);
    expect(app.getQuery('listForecasts').data.items).toHaveLength(2);
  });

  test('rejects a wrong password without a refresh', async () => {
    const app = await launchStore({ login: null });

    await expect(
      app.store.dispatch(
        signIn({ ...TEST_LOGINS.everything, password: 'wrong' }),
      ),
    ).rejects.toMatchObject({ kind: 'unauthenticated' });

    expect(app.select(selectSessionStatus)).toBe('signedOut');
    expect(app.server.getRequests()).toHaveLength(1);
  });

  test('keeps the tokens and the password out of the state and plain storage', async () => {
    const app = await launchStore({ login: null });

    await app.dispatchAndFlush(signIn(TEST_LOGINS.everything));

    const text = JSON.stringify([
      app.store.getState(),
      await readStoredValues(app),
    ]);
    expect(text).not.toMatch(/access-1|refresh-1/);
    expect(text).not.toContain(TEST_LOGINS.everything.password);
  });
});

describe('after a rejected refresh', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithUserData();
    app.server.state.accessTokens.clear();
    app.server.state.refreshTokens.clear();
    await app.dispatchAndFlush(refreshContent());
    app.server.overrideRoute('GET /forecasts', NO_RESPONSE);
  });

  test('the session is expired and has no current user', () => {
    expect(app.select(selectSessionStatus)).toBe('expired');
    expect(app.select(selectCurrentUser)).toBeNull();
  });

  test('an offline relaunch does not unlock the cache', async () => {
    await app.setAirplaneMode(true);

    app = await app.relaunch();

    expect(app.select(selectSessionStatus)).toBe('expired');
  });

  test('the same user gets the cache back', async () => {
    app = await app.relaunch();

    await app.dispatchAndFlush(signIn(TEST_LOGINS.everything));

    expect(await describeUserData(app)).toEqual(ALL_USER_DATA);
  });

  test('another user gets none of it', async () => {
    await app.dispatchAndFlush(signIn(TEST_LOGINS.noSeasonal));

    expect(await describeUserData(app)).toEqual(NO_USER_DATA);
    expect(JSON.stringify(await readStoredValues(app))).not.toContain(
      app.server.getUser(TEST_LOGINS.everything).id,
    );
  });
});

describe('signOut', () => {
  test('leaves only the device settings', async () => {
    const app = await launchWithUserData();
    await readStoredValues(app);

    await app.dispatchAndFlush(signOut());

    expect(await describeUserData(app)).toEqual(NO_USER_DATA);
    expect(await readStoredValues(app)).toEqual({
      'store/device': expect.stringContaining('"user":null'),
    });
    expect(await app.services.secureStorage.getAllKeys()).toEqual([]);
    expect(app.select(selectSetting, 'appearance')).toBe('dark');
  });

  test('ends the session on the server', async () => {
    const app = await launchWithUserData();

    await app.dispatchAndFlush(signOut());

    expect(app.server.state.accessTokens.size).toBe(0);
    expect(app.server.getUser(TEST_LOGINS.everything).conversations).toEqual(
      [],
    );
  });

  test('does not wait for a server that does not answer', async () => {
    const app = await launchWithUserData();
    app.server.faults.timeout = true;

    await app.dispatchAndFlush(signOut());

    expect(await describeUserData(app)).toEqual(NO_USER_DATA);
    expect(await app.services.secureStorage.getAllKeys()).toEqual([
      PENDING_LOGOUTS_KEY,
    ]);
  });

  test('offline, sends the logout at the next contact, also after a relaunch', async () => {
    let app = await launchWithUserData();
    await app.setAirplaneMode(true);
    await app.dispatchAndFlush(signOut());
    app = await app.relaunch();
    expect(app.select(selectSessionStatus)).toBe('signedOut');
    app.server.clearRequests();

    await app.setAirplaneMode(false);

    expect(app.server.getRequests()).toMatchObject([{ route: LOGOUT_ROUTE }]);
    expect(await app.services.secureStorage.getAllKeys()).toEqual([]);
  });

  test('responses in flight restore nothing', async () => {
    const app = await launchWithUserData();
    const releasers = ['GET /me', 'GET /forecasts'].map(app.server.delayRoute);
    app.store.dispatch(refreshContent());
    await flushAsyncWork();

    await app.dispatchAndFlush(signOut());
    await flushAsyncWork(() =>
      releasers.forEach(releaseResponse => releaseResponse()),
    );

    expect(app.store.getState().api.queries).toEqual({});
    expect(app.select(selectSessionStatus)).toBe('signedOut');
  });

  test('completes when the files cannot be removed, and reports it', async () => {
    const app = await launchWithUserData();
    const error = new Error('file is busy');
    jest.spyOn(app.services.files, 'remove').mockRejectedValue(error);

    await app.dispatchAndFlush(signOut());

    expect(app.server.getRequests(LOGOUT_ROUTE)).toHaveLength(1);
    expect(app.services.crashReporter.getErrors()).toEqual([error]);
  });
});

describe('restoreSession', () => {
  test('wipes the tokens and files of an earlier installation', async () => {
    let app = await launchWithUserData();
    app.server.clearRequests();

    app = await app.relaunch({ services: { storage: createFakeStorage() } });

    expect(app.select(selectSessionStatus)).toBe('signedOut');
    expect(await app.services.secureStorage.getAllKeys()).toEqual([]);
    expect(await app.services.files.list()).toEqual([]);
    expect(app.server.getRequests()).toEqual([]);
  });

  test.each([
    ['missing', apiClient => apiClient.discardTokens()],
    [
      "another user's",
      apiClient => apiClient.startSession(TEST_LOGINS.noSeasonal),
    ],
  ])('locks the cache if the tokens are %s', async (_name, changeTokens) => {
    let app = await launchWithUserData();

    app = await app.relaunch({
      beforeLaunch: ({ services }) => changeTokens(getApiClient(services)),
    });

    expect(app.select(selectSessionStatus)).toBe('expired');
    expect(await app.services.secureStorage.getAllKeys()).toEqual([]);
  });

  test('stays signed in while encrypted storage is unreadable', async () => {
    let app = await launchWithUserData();

    app = await app.relaunch({
      beforeLaunch: ({ services }) =>
        jest
          .spyOn(services.secureStorage, 'getItem')
          .mockRejectedValue(new Error('keychain is locked')),
    });

    expect(app.select(selectSessionStatus)).toBe('signedIn');
    expect(await describeUserData(app)).toEqual(ALL_USER_DATA);
  });
});
