const path = require('node:path');

const ENTRY_FILE = path.join(__dirname, 'index.js');
const MARKED_FILE = require.resolve('marked');

module.exports = {
  // zod uses `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      test: filename => filename !== MARKED_FILE,
      presets: ['module:@react-native/babel-preset'],
    },
    {
      // marked concatenates the `source` of its regular expressions. The React
      // Native preset rewrites their `u` flag and named groups into patterns
      // that do not concatenate, which breaks emphasis beside emoji and backticks.
      test: filename => filename === MARKED_FILE,
      presets: [
        [
          '@babel/preset-env',
          {
            targets: { node: '20' },
            modules: 'commonjs',
            include: [
              'transform-block-scoping',
              'transform-class-properties',
              'transform-private-methods',
              'transform-unicode-property-regex',
            ],
          },
        ],
      ],
    },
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
