import * as z from 'zod';
import { zUser } from '../../api/generated/schemas';
import { invalidForecastsSchema } from '../slices/invalidForecastsSlice';
import { preferencesSchema } from '../slices/preferencesSlice';
import { readStateSchema } from '../slices/readStateSlice';
import { settingsSchema } from '../slices/settingsSlice';
import {
  fetchTimesSchema,
  queryRecordSchema,
  toApiState,
  toStoredQueries,
} from './storedQueries';

/**
 * One record holds the settings and the session, and `isAppLockEnabled` has no
 * fallback, so that corruption cannot drop the app lock and keep the user.
 */
const deviceSchema = z.object({
  settings: settingsSchema.extend({ isAppLockEnabled: z.boolean() }),
  user: zUser.nullable(),
  isExpired: z.boolean(),
});

const USER_SLICE_SCHEMAS = {
  preferences: preferencesSchema,
  readState: readStateSchema,
  invalidForecasts: invalidForecastsSchema,
};

const USER_SLICE_NAMES = Object.keys(USER_SLICE_SCHEMAS);

export const STORED_SLICE_NAMES = [
  'api',
  'session',
  'settings',
  ...USER_SLICE_NAMES,
];

const DEVICE_RECORD_NAME = 'device';
const getUserRecordName = (user, name) => `users/${user.id}/${name}`;
const getQueryRecordName = (user, cacheKey) =>
  getUserRecordName(user, `queries/${cacheKey}`);

/** `fetchTimes` follows the data, so that it never overstates freshness. */
const toUserRecords = (state, user) => {
  const queries = toStoredQueries(state.api);
  const fetchTimes = Object.fromEntries(
    queries.map(({ cacheKey, fetchedAt }) => [cacheKey, fetchedAt]),
  );
  return [
    ...USER_SLICE_NAMES.map(name => [
      getUserRecordName(user, name),
      state[name],
    ]),
    ...queries.map(({ cacheKey, record }) => [
      getQueryRecordName(user, cacheKey),
      record,
    ]),
    [getUserRecordName(user, 'fetchTimes'), fetchTimes],
  ];
};

/**
 * Splits the state into records, in write order. The user comes last: after an
 * interrupted write the old entitlements remain, and a purge is repeated.
 */
export const toRecords = state => {
  const { settings, session } = state;
  const { user, isExpired } = session;
  return new Map([
    ...(user ? toUserRecords(state, user) : []),
    [DEVICE_RECORD_NAME, { settings, user, isExpired }],
  ]);
};

const readApiState = async (readRecord, user) => {
  const fetchTimes = await readRecord(
    getUserRecordName(user, 'fetchTimes'),
    fetchTimesSchema,
  );
  const queries = await Promise.all(
    Object.entries(fetchTimes ?? {}).map(async ([cacheKey, fetchedAt]) => ({
      cacheKey,
      fetchedAt,
      record: await readRecord(
        getQueryRecordName(user, cacheKey),
        queryRecordSchema,
      ),
    })),
  );
  return toApiState(queries.filter(({ record }) => record));
};

const readUserState = async (readRecord, user) => {
  const slices = await Promise.all(
    Object.entries(USER_SLICE_SCHEMAS).map(async ([name, schema]) => [
      name,
      await readRecord(getUserRecordName(user, name), schema),
    ]),
  );
  return {
    ...Object.fromEntries(slices.filter(([, slice]) => slice)),
    api: await readApiState(readRecord, user),
  };
};

/** Inverts `toRecords`. Only the records of the stored user are read. */
export const readStoredState = async readRecord => {
  const device = await readRecord(DEVICE_RECORD_NAME, deviceSchema);
  if (!device) {
    return undefined;
  }
  const { settings, ...session } = device;
  return {
    settings,
    session,
    ...(session.user && (await readUserState(readRecord, session.user))),
  };
};
