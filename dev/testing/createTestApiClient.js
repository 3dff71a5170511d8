import { getApiClient } from '../../src/api/apiClient';
import { createFakeSecureStorage } from '../fakes/storage';
import { TEST_LOGINS } from '../testLogins';
import { createTestServer } from './createTestServer';

/** Creates a signed-in API client without a store. */
export const createTestApiClient = async () => {
  const server = createTestServer();
  const services = {
    config: { apiBaseUrl: server.baseUrl },
    secureStorage: createFakeSecureStorage(),
  };
  const apiClient = getApiClient(services);
  const { email, password } = TEST_LOGINS.everything;
  await apiClient.startSession({ email, password });
  server.clearRequests();
  return { apiClient, server, services };
};
