const path = require('node:path');

const ENTRY_FILE = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // .env also holds the server's secrets, and the plugin would inline them
      // into any file that mentions `process.env.NAME`.
      test: filename => filename === ENTRY_FILE,
      plugins: [
        [
          'module:react-native-dotenv',
          { allowlist: ['API_BASE_URL', 'SENTRY_DSN'], quiet: true },
        ],
      ],
    },
  ],
};
