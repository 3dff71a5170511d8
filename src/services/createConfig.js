const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/i;
const HTTP_OR_HTTPS_URL_PATTERN = /^https?:\/\/[^\s/?#]+[^\s?#]*$/i;

/** Validates the build's settings. A release build accepts only https. */
export const createConfig = ({ apiBaseUrl = '', appVersion, isRelease }) => {
  const [pattern, expectedScheme] = isRelease
    ? [HTTPS_URL_PATTERN, 'https']
    : [HTTP_OR_HTTPS_URL_PATTERN, 'http or https'];
  if (!pattern.test(apiBaseUrl)) {
    throw new Error(
      `API_BASE_URL ("${apiBaseUrl}") must be an ${expectedScheme} URL`,
    );
  }
  return { apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''), appVersion };
};
