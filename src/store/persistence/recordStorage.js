import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import * as z from 'zod';
import { describeSchemaError, parseJson } from '../../api/parsing';
import { countUtf8Bytes } from '../../format';
import { migrateRecord, STORAGE_VERSION } from './migrations';

const KEY_PREFIX = 'store/';

/** AsyncStorage on Android cannot read back a value above about 2 MB. */
const MAX_RECORD_BYTES = 1_900_000;

const envelopeSchema = z.object({
  version: z.int().positive(),
  value: z.unknown(),
});

/** A deep comparison that skips the parts that are the same object. */
const isUnchanged = (storedValue, value) =>
  copyWithStructuralSharing(storedValue, value) === storedValue;

/** Stores named, versioned JSON objects, each under its own key. */
export const createRecordStorage = ({ storage, crashReporter }) => {
  /** Has an entry for every stored record; `undefined` if it was not loaded. */
  const storedValues = new Map();

  /** Finds the stored records. Call it before any other function. */
  const loadRecordNames = async () => {
    (await storage.getAllKeys())
      .filter(key => key.startsWith(KEY_PREFIX))
      .forEach(key =>
        storedValues.set(key.slice(KEY_PREFIX.length), undefined),
      );
  };

  /** Resolves with `undefined` for a missing or corrupt record. */
  const readRecord = async (name, schema) => {
    if (!storedValues.has(name)) {
      return undefined;
    }
    try {
      const text = await storage.getItem(KEY_PREFIX + name);
      const envelope = envelopeSchema.parse(parseJson(text));
      const value = schema.parse(migrateRecord({ name, ...envelope }));
      storedValues.set(name, value);
      return value;
    } catch (error) {
      crashReporter.captureEvent('stored_record_discarded', {
        reason: error.issues ? describeSchemaError(error) : error.message,
      });
      return undefined;
    }
  };

  const removeRecord = async name => {
    await storage.removeItem(KEY_PREFIX + name);
    storedValues.delete(name);
  };

  const writeRecord = async (name, value) => {
    const text = JSON.stringify({ version: STORAGE_VERSION, value });
    if (countUtf8Bytes(text) <= MAX_RECORD_BYTES) {
      await storage.setItem(KEY_PREFIX + name, text);
    } else {
      await storage.removeItem(KEY_PREFIX + name);
    }
    storedValues.set(name, value);
  };

  /**
   * Makes the storage hold exactly `records`, a Map from name to value. It
   * removes first, then writes the changed records in order, and stops at the
   * first failure. An oversized record is left out.
   */
  const replaceRecords = async records => {
    const obsoleteNames = [...storedValues.keys()].filter(
      name => !records.has(name),
    );
    await Promise.all(obsoleteNames.map(removeRecord));
    for (const [name, value] of records) {
      if (!isUnchanged(storedValues.get(name), value)) {
        await writeRecord(name, value);
      }
    }
  };

  return { loadRecordNames, readRecord, replaceRecords };
};
