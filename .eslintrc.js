module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['artifacts/', 'coverage/', 'src/api/generated/', 'vendor/'],
  rules: {
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['App.js', 'index.js', 'src/**/*.js'],
      excludedFiles: ['*.test.js'],
      rules: {
        'no-console': 'error',
        'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }],
      },
    },
    {
      files: ['*.mjs', '*.cjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
    { files: ['*.test.js'], env: { node: true } },
  ],
};
