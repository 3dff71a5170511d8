// Starts the real server on a new database, then the preview.
import { execFileSync } from 'node:child_process';
import { appendFile, mkdir, rm, writeFile } from 'node:fs/promises';
import {
  createServerSettings,
  startBackend,
} from '../../dev/environment/backend.js';
import { startBundledPreview } from '../../dev/environment/frontend.js';
import { requireFreePorts } from '../../dev/environment/prerequisites.js';
import { runUntilSignal } from '../../dev/environment/processes.js';
import {
  CONNECTION_FILE,
  MAIL_FILE,
  PORTS,
  STATE_DIRECTORY,
} from './environment.js';

const DATABASE_NAME = 'sheaf_e2e';
const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres:///postgres';

const createSettings = () => {
  const defaults = createServerSettings({ name: 'e2e', ports: PORTS });
  const databaseUrl = new URL(ADMIN_DATABASE_URL);
  databaseUrl.pathname = DATABASE_NAME;
  return {
    ...defaults,
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: process.env.TEST_REDIS_URL ?? defaults.REDIS_URL,
  };
};

const resetState = async () => {
  execFileSync('psql', [
    '--quiet',
    `--dbname=${ADMIN_DATABASE_URL}`,
    `--command=DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`,
  ]);
  await rm(STATE_DIRECTORY, { recursive: true, force: true });
  await mkdir(STATE_DIRECTORY, { recursive: true });
  await writeFile(MAIL_FILE, '');
};

await runUntilSignal(async () => {
  await requireFreePorts(PORTS);
  await resetState();
  const connection = await startBackend({
    settings: createSettings(),
    ports: PORTS,
    onMail: mail => appendFile(MAIL_FILE, `${JSON.stringify(mail)}\n`),
  });
  await writeFile(CONNECTION_FILE, JSON.stringify(connection));
  await startBundledPreview({
    port: PORTS.preview,
    serverUrl: connection.serverUrl,
  });
});
