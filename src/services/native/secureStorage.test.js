import EncryptedStorage from 'react-native-encrypted-storage';
import { secureStorage } from './secureStorage';

jest.mock('react-native-encrypted-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  removeItem: jest.fn(),
}));

const ITEM_NOT_FOUND = { code: '-25300' };
const PHONE_LOCKED = { code: '-25308' };

test('setItem writes to encrypted storage', async () => {
  await secureStorage.setItem('tokens', 'value');
  expect(EncryptedStorage.setItem).toHaveBeenCalledWith('tokens', 'value');
});

test('getItem resolves to null for a missing key', async () => {
  EncryptedStorage.getItem.mockResolvedValue(undefined);
  expect(await secureStorage.getItem('tokens')).toBeNull();
});

test('removeItem accepts a missing key on iOS', async () => {
  EncryptedStorage.removeItem.mockRejectedValue(ITEM_NOT_FOUND);
  await expect(secureStorage.removeItem('tokens')).resolves.toBeUndefined();
});

test.each(['getItem', 'removeItem'])(
  '%s rejects while the keychain is locked',
  async methodName => {
    EncryptedStorage[methodName].mockRejectedValue(PHONE_LOCKED);
    await expect(secureStorage[methodName]('tokens')).rejects.toBe(
      PHONE_LOCKED,
    );
  },
);
