import path from 'node:path';
import { ARTIFACTS_DIRECTORY } from '../../dev/environment/paths.js';

export const PORTS = {
  server: 18080,
  preview: 15173,
  smtp: 11025,
  articles: 18090,
};

export const STATE_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, 'e2e');
export const CONNECTION_FILE = path.join(STATE_DIRECTORY, 'connection.json');
export const MAIL_FILE = path.join(STATE_DIRECTORY, 'mail.jsonl');
