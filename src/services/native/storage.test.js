import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

test('opens the database that released versions use', () => {
  createStorage();
  expect(createAsyncStorage).toHaveBeenCalledWith('sheaf');
});
