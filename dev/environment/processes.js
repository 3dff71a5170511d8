import { spawn } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';
import { LOOPBACK_HOST, isPortOpen } from './network.js';
import { ROOT_DIRECTORY } from './paths.js';

const POLL_INTERVAL_MS = 100;

/**
 * Starts a child process and resolves once it listens on `port`. If either the
 * child or this process exits, so does the other.
 */
export const startProcess = async ({ name, command, args, env, port }) => {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => child.kill());
  child.on('exit', exitCode => {
    console.error(`${name} exited with code ${exitCode}.`);
    process.exit(exitCode ?? 1);
  });
  while (!(await isPortOpen(LOOPBACK_HOST, port))) {
    await delay(POLL_INTERVAL_MS);
  }
};

/** Runs an entry point: a signal stops everything, and a failure prints only its message. */
export const runUntilSignal = async start => {
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal =>
    process.on(signal, () => process.exit(0)),
  );
  try {
    await start();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
};
