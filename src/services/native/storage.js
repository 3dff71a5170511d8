import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Renaming the database would orphan every installation's data. */
const DATABASE_NAME = 'sheaf';

/** Uses a named database: the default one is capped at 6 MB on Android. */
export const createStorage = () => createAsyncStorage(DATABASE_NAME);
