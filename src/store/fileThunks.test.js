import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { launchStore } from '../../dev/testing/launchStore';
import {
  createApiErrorResponse,
  NETWORK_FAILURE,
} from '../../dev/testing/responses';
import { TEST_LOGINS } from '../../dev/testLogins';
import { downloadFile } from './fileThunks';
import { signOut } from './sessionThunks';

const PATH = 'briefings/week.pdf';

let app;
let url;

const startDownload = () =>
  app.store.dispatch(downloadFile({ url, path: PATH }));

beforeEach(async () => {
  app = await launchStore();
  url = `/briefings/${app.server.state.briefings[0].id}/pdf`;
});

test('refreshes an expired token and downloads the file', async () => {
  app.server.state.accessTokens.clear();

  await startDownload();

  expect(app.services.files.readText(PATH)).toMatch(/^%PDF/);
});

test.each([
  ['not_found', createApiErrorResponse(404, 'not_found')],
  ['network', NETWORK_FAILURE],
])('rejects with kind %s', async (kind, response) => {
  app.server.overrideRoute(`GET ${url}`, response);

  await expect(startDownload()).rejects.toMatchObject({ kind });
});

test.each([
  ['a sign-out', () => app.dispatchAndFlush(signOut())],
  [
    'a revocation',
    () => {
      app.server.getUser(TEST_LOGINS.everything).entitlements = ['WHEAT'];
      return app.fetchQuery('getCurrentUser');
    },
  ],
])('a download that outlasts %s leaves no file', async (_name, endAccess) => {
  const releaseResponse = app.server.delayRoute(`GET ${url}`);
  const result = startDownload().catch(error => error);
  await flushAsyncWork();

  await endAccess();
  releaseResponse();

  expect(await result).toMatchObject({ kind: 'aborted' });
  expect(await app.services.files.list()).toEqual([]);
});
