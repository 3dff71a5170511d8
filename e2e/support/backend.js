import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createProviderClient } from '../../dev/providerClient.js';
import { CONNECTION_FILE, MAIL_FILE } from './environment.js';

export const callProvider = async (method, path, body) => {
  const connection = JSON.parse(await readFile(CONNECTION_FILE, 'utf8'));
  return createProviderClient(connection)(method, path, body);
};

/** Creates a private copy of a test login, so that tests share no user state. */
export const createUser = async login => {
  const input = {
    ...login,
    email: `buyer-${randomUUID().slice(0, 8)}@example.com`,
  };
  const { id } = await callProvider('POST', '/users', input);
  return { ...input, id };
};

export const listMail = async recipient => {
  const lines = (await readFile(MAIL_FILE, 'utf8')).split('\n').filter(Boolean);
  return lines
    .map(line => JSON.parse(line))
    .filter(({ to }) => to.includes(recipient));
};
