import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig, transformWithOxc } from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

const apiTarget = process.env.SHEAF_API_TARGET ?? 'http://127.0.0.1:8080';

// Libraries ship their browser builds as `.web.js` files.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' };

/** Metro accepts JSX in `.js` files; Vite needs this transform for it. */
const createJsxPlugin = () => ({
  name: 'sheaf:jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
});

/** Without this, the browser's request stays open when the server aborts a stream. */
const forwardAbortedResponses = proxy =>
  proxy.on('proxyRes', (serverResponse, _request, browserResponse) =>
    serverResponse.on('error', () => browserResponse.destroy()),
  );

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  plugins: [createJsxPlugin(), react()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    include: [
      '@native-html/render',
      '@reduxjs/toolkit/query/react',
      'eventsource-parser',
      'formik',
      'marked',
      'react-native-gesture-handler',
      'react-native-svg',
      'victory-native',
      'victory-vendor/d3-array',
      'victory-vendor/d3-scale',
      'victory-vendor/d3-shape',
    ],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: {
    outDir: resolvePath('../../artifacts/preview'),
    emptyOutDir: true,
    // The preview is served from localhost only, as one chunk.
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes },
  },
  // `vite preview` inherits `host` and `proxy`.
  server: {
    host: '127.0.0.1',
    fs: { allow: [resolvePath('../..')] },
    proxy: {
      '/api/': {
        target: apiTarget,
        configure: forwardAbortedResponses,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
}));
