// `npm run dev`, and `npm run dev:stub` with --stub.
import { existsSync } from 'node:fs';
import {
  createServerSettings,
  getServerPort,
  startBackend,
} from './environment/backend.js';
import { startMetro, startLivePreview } from './environment/frontend.js';
import { formatLocalUrl, listenOnLoopback } from './environment/network.js';
import { requireFreePorts } from './environment/prerequisites.js';
import { runUntilSignal } from './environment/processes.js';
import { FAULT_NAMES, createStubApi } from './stub-server/createStubApi.js';
import { createStubServer } from './stub-server/createStubServer.js';
import { STUB_RESET_CODE } from './stub-server/routes/account.js';
import { TEST_LOGINS } from './testLogins.js';

const PORTS = {
  server: 8080,
  metro: 8081,
  preview: 5173,
  smtp: 1025,
  articles: 8090,
};

const readServerSettings = () =>
  Object.fromEntries(
    Object.entries(createServerSettings({ name: 'dev', ports: PORTS })).map(
      ([name, defaultValue]) => [name, process.env[name] || defaultValue],
    ),
  );

const printMail = ({ to, subject, text }) =>
  console.log(`\nMail to ${to}: ${subject}\n${text}`);

const startRealServer = async settings => {
  console.log('Building the server and publishing the sample data…');
  const { serverUrl, apiKey } = await startBackend({
    settings,
    ports: PORTS,
    onMail: printMail,
  });
  return {
    serverUrl,
    details: { 'API key': apiKey, Mail: 'printed in this terminal' },
  };
};

const startStubServer = async settings => {
  const serverUrl = await listenOnLoopback(
    createStubServer(createStubApi()),
    getServerPort(settings),
  );
  return {
    serverUrl,
    details: {
      Faults: `${serverUrl}/faults?NAME (${FAULT_NAMES.join(', ')})`,
      'Reset code': STUB_RESET_CODE,
    },
  };
};

const printSummary = ({ serverUrl, details }) => {
  const rows = {
    Preview: formatLocalUrl(PORTS.preview),
    Server: serverUrl,
    Metro: formatLocalUrl(PORTS.metro),
    ...details,
    Logins: Object.values(TEST_LOGINS)
      .map(({ email }) => email)
      .join(', '),
    Password: TEST_LOGINS.everything.password,
  };
  console.log('\nSheaf is running. Ctrl-C stops it.');
  Object.entries(rows).forEach(([label, value]) =>
    console.log(`  ${label.padEnd(11)}${value}`),
  );
};

await runUntilSignal(async () => {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  const settings = readServerSettings();
  await requireFreePorts({ ...PORTS, server: getServerPort(settings) });
  const startServer = process.argv.includes('--stub')
    ? startStubServer
    : startRealServer;
  const server = await startServer(settings);
  await Promise.all([
    startLivePreview({ port: PORTS.preview, serverUrl: server.serverUrl }),
    startMetro({ port: PORTS.metro, serverUrl: server.serverUrl }),
  ]);
  printSummary(server);
});
