/** The format version that every stored record carries. */
export const STORAGE_VERSION = 1;

/**
 * `MIGRATIONS[n]` takes `(value, recordName)` of version `n - 1` and returns the
 * value of version `n`.
 */
export const MIGRATIONS = {};

/** Returns the value of a record in the format of `targetVersion`. */
export const migrateRecord = (
  { name, version, value },
  { targetVersion = STORAGE_VERSION, migrations = MIGRATIONS } = {},
) => {
  if (version > targetVersion) {
    throw new Error(`record version ${version} is newer than ${targetVersion}`);
  }
  let migratedValue = value;
  for (let next = version + 1; next <= targetVersion; next += 1) {
    migratedValue = migrations[next](migratedValue, name);
  }
  return migratedValue;
};
