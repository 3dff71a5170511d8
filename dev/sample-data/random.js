import { hash } from 'node:crypto';

// Each value depends only on its key, so generating further dates never
// changes the values of earlier ones.

/** Returns a number in (0, 1). */
export const getUniform = key =>
  (hash('sha256', key, 'buffer').readUInt32BE() + 0.5) / 2 ** 32;

/** Returns a standard normal number (Box-Muller transform). */
export const getNormal = key =>
  Math.sqrt(-2 * Math.log(getUniform(`${key}:radius`))) *
  Math.cos(2 * Math.PI * getUniform(`${key}:angle`));

export const getInteger = (key, min, max) =>
  min + Math.floor(getUniform(key) * (max - min + 1));
