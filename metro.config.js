const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const envFileStats = fs.statSync(path.join(__dirname, '.env'), {
  throwIfNoEntry: false,
});

const config = {
  // Babel inlines the build's settings, so a change must invalidate the cache.
  cacheVersion: JSON.stringify([
    process.env.API_BASE_URL,
    process.env.SENTRY_DSN,
    envFileStats?.mtimeMs,
  ]),
};

module.exports = withSentryConfig(
  mergeConfig(getDefaultConfig(__dirname), config),
  {
    enableSourceContextInDevelopment: false,
    includeWebReplay: false,
    includeWebFeedback: false,
  },
);
