import { LOOPBACK_HOST } from './network.js';
import { startProcess } from './processes.js';

export const startPreview = ({ port, serverUrl, isHotReloadEnabled = true }) =>
  startProcess({
    name: 'The preview',
    command: process.execPath,
    args: [
      'node_modules/vite/bin/vite.js',
      '--config=dev/preview/vite.config.mjs',
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
      '--strictPort',
      '--logLevel=warn',
    ],
    env: {
      SHEAF_API_TARGET: serverUrl,
      PREVIEW_HMR: String(isHotReloadEnabled),
    },
    port,
  });

export const startMetro = ({ port, serverUrl }) =>
  startProcess({
    name: 'Metro',
    command: process.execPath,
    args: [
      'node_modules/react-native/cli.js',
      'start',
      '--no-interactive',
      `--port=${port}`,
    ],
    env: { API_BASE_URL: process.env.API_BASE_URL || serverUrl },
    port,
  });
