import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

const DSN = 'https://key@sentry.test/1';
const ACCESS_TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl';
const EMAIL = 'client@example.com';
const MESSAGE_TEXT = 'Should we fix 500 t of wheat?';

const createReporter = dsn => createCrashReporter({ dsn, appVersion: '1.2.3' });

const getSentText = async () => {
  await Sentry.flush();
  return fetch.mock.calls.map(([, request]) => request.body).join('\n');
};

beforeEach(() => {
  // In development Sentry also posts each stack to Metro.
  jest.replaceProperty(global, '__DEV__', false);
  jest.spyOn(global, 'fetch').mockImplementation(async () => new Response());
});

afterEach(async () => {
  await Sentry.close();
  fetch.mockClear();
});

test('sends nothing without a DSN', async () => {
  createReporter(undefined).captureError(new Error('render failed'));
  expect(await getSentText()).toBe('');
});

test('sends an error with the release', async () => {
  createReporter(DSN).captureError(new Error('render failed'));
  const sentText = await getSentText();
  expect(sentText).toContain('render failed');
  expect(sentText).toContain('"release":"sheaf@1.2.3"');
});

test('sends an event with its data', async () => {
  createReporter(DSN).captureEvent('invalid bands', { commodityCode: 'WHEAT' });
  const sentText = await getSentText();
  expect(sentText).toContain('invalid bands');
  expect(sentText).toContain('"commodityCode":"WHEAT"');
});

test.each([
  ACCESS_TOKEN,
  'Bearer opaque-token',
  EMAIL,
  encodeURIComponent(EMAIL),
])('redacts %s', async secret => {
  const reporter = createReporter(DSN);
  reporter.captureError(new Error(`request with ${secret} failed`));
  reporter.captureEvent('request failed', { values: [secret] });
  const sentText = await getSentText();
  expect(sentText).toContain('request with [redacted] failed');
  expect(sentText).not.toContain(secret);
});

test('omits message text in breadcrumbs and in a thrown object', async () => {
  const reporter = createReporter(DSN);
  Sentry.addBreadcrumb({ message: MESSAGE_TEXT });
  reporter.captureError({ question: MESSAGE_TEXT });
  const sentText = await getSentText();
  expect(sentText).toContain('"exception"');
  expect(sentText).not.toContain(MESSAGE_TEXT);
});

test('drops an event while Sentry is unreachable', async () => {
  const reporter = createReporter(DSN);
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  reporter.captureError(new Error('first error'));
  await getSentText();
  fetch.mockClear();

  reporter.captureError(new Error('second error'));
  const sentText = await getSentText();
  expect(sentText).toContain('second error');
  expect(sentText).not.toContain('first error');
});
