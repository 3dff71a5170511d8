import { spawnSync } from 'node:child_process';
import { LOOPBACK_HOST, isPortOpen } from './network.js';

const DEFAULT_REDIS_PORT = 6379;

export const requireGo = () => {
  if (spawnSync('go', ['version']).error) {
    throw new Error('Install Go 1.26 or later: `go` is not on PATH.');
  }
};

export const requireRedis = async redisUrl => {
  const { hostname, port, host } = new URL(redisUrl);
  if (!(await isPortOpen(hostname, port || DEFAULT_REDIS_PORT))) {
    throw new Error(`Start Redis on ${host}, or set REDIS_URL.`);
  }
};

export const requireFreePorts = async ports => {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortOpen(LOOPBACK_HOST, port)) {
      throw new Error(
        `Stop the process on port ${port} (needed for: ${name}).`,
      );
    }
  }
};
