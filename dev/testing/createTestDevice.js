import { createTokenStorage } from '../../src/api/tokenStorage';
import { createPersistConfig } from '../../src/store/persistence/persistConfig';
import { rootReducer } from '../../src/store/rootReducer';
import { signedIn } from '../../src/store/slices/sessionSlice';
import { createFakeServices, createMemoryBackingStore } from '../fakes';
import { TEST_LOGINS } from '../testLogins';
import { createTestServer } from './createTestServer';

const storeSession = async (services, session, { settings, preferences }) => {
  const state = rootReducer(undefined, signedIn(session.user));
  await createTokenStorage(services.secureStorage).setTokens(session);
  await createPersistConfig(services).storage.setItem('root', {
    ...state,
    settings: { ...state.settings, ...settings },
    preferences: { ...state.preferences, ...preferences },
  });
};

/**
 * Creates a phone's storage and a server. Each `createServices` call stands for
 * one launch of the app on that phone.
 *
 * @param {object} [options]
 * @param {object | null} [options.login] Signed in, with an empty cache.
 * @param {object} [options.server] From `createTestServer`.
 * @param {object} [options.services] Replaces individual fakes.
 * @param {object} [options.settings] Stored with `login`.
 * @param {object} [options.preferences] Stored with `login`.
 */
export const createTestDevice = async ({
  login = TEST_LOGINS.everything,
  server = createTestServer(),
  services: serviceOverrides,
  ...storedState
} = {}) => {
  const backingStore = createMemoryBackingStore();

  const createServices = launchOverrides => {
    const overrides = { ...serviceOverrides, ...launchOverrides };
    const services = createFakeServices({
      backingStore,
      ...overrides,
      config: { apiBaseUrl: server.baseUrl, ...overrides.config },
    });
    services.files.setFetch(server.fetchFile);
    return services;
  };

  if (login) {
    await storeSession(
      createServices(),
      server.createSession(login),
      storedState,
    );
  }
  return { server, createServices };
};
