import { createConfig } from './createConfig';

test.each([
  'http://sheaf.example.com',
  'http://127.0.0.1:8080',
  'sheaf.example.com',
  'https://',
  undefined,
])('a release build refuses apiBaseUrl %s', apiBaseUrl => {
  expect(() => createConfig({ apiBaseUrl, isRelease: true })).toThrow(
    'must be an https URL',
  );
});

test('a debug build accepts http', () => {
  const config = createConfig({
    apiBaseUrl: 'http://127.0.0.1:8080',
    isRelease: false,
  });
  expect(config.apiBaseUrl).toBe('http://127.0.0.1:8080');
});

test('removes a trailing slash and keeps the path', () => {
  const config = createConfig({
    apiBaseUrl: 'https://example.com/sheaf/',
    isRelease: true,
  });
  expect(config.apiBaseUrl).toBe('https://example.com/sheaf');
});
