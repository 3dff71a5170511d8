import EncryptedStorage from 'react-native-encrypted-storage';

/** errSecItemNotFound, with which iOS rejects the removal of a missing key. */
const IOS_ITEM_NOT_FOUND_CODE = '-25300';

/** Has no `clear`: on iOS that would also delete the app lock's keychain item. */
export const secureStorage = {
  getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,
  setItem: async (key, value) => {
    await EncryptedStorage.setItem(key, value);
  },
  removeItem: async key => {
    try {
      await EncryptedStorage.removeItem(key);
    } catch (error) {
      if (error.code !== IOS_ITEM_NOT_FOUND_CODE) {
        throw error;
      }
    }
  },
};
