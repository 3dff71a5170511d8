import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from './paths.js';
import { startProcess } from './processes.js';

const createViteArguments = (command, ...options) => [
  'node_modules/vite/bin/vite.js',
  command,
  '--config=dev/preview/vite.config.mjs',
  '--logLevel=warn',
  ...options,
];

const startVite = (command, { port, serverUrl }) =>
  startProcess({
    name: 'The preview',
    command: process.execPath,
    args: createViteArguments(command, `--port=${port}`, '--strictPort'),
    env: { SHEAF_API_TARGET: serverUrl },
    port,
  });

export const startLivePreview = options => startVite('dev', options);

/** One bundle loads faster than live modules. Development mode keeps React's warnings. */
export const startBundledPreview = async options => {
  await promisify(execFile)(
    process.execPath,
    createViteArguments('build', '--mode=development', '--minify=false'),
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, NODE_ENV: 'development' },
    },
  );
  await startVite('preview', options);
};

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
