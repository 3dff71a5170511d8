import { NativeModules } from 'react-native';
import { deviceAuth } from './deviceAuth';

// Runs the library's own JavaScript, so that its option values are checked too.
jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {};
  return jest.requireActual('react-native-keychain');
});

const keychain = NativeModules.RNKeychainManager;

beforeEach(() => {
  Object.assign(keychain, {
    isPasscodeAuthAvailable: jest.fn(async () => true),
    getSupportedBiometryType: jest.fn(),
    getGenericPasswordForOptions: jest.fn(async () => ({
      password: 'appLock',
    })),
    setGenericPasswordForOptions: jest.fn(async () => ({})),
    resetGenericPasswordForOptions: jest.fn(async () => true),
  });
});

test.each([
  ['FaceID', true, 'face'],
  ['TouchID', true, 'fingerprint'],
  ['Fingerprint', true, 'fingerprint'],
  [null, true, 'passcode'],
  [null, false, 'none'],
])(
  'getMethod maps biometry %s with passcode %s to %s',
  async (biometryType, hasPasscode, expectedMethod) => {
    keychain.getSupportedBiometryType.mockResolvedValue(biometryType);
    keychain.isPasscodeAuthAvailable.mockResolvedValue(hasPasscode);
    expect(await deviceAuth.getMethod()).toBe(expectedMethod);
  },
);

test('enroll writes an item that requires biometrics or the passcode', async () => {
  expect(await deviceAuth.enroll('Turn on')).toBe('success');
  expect(keychain.setGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessControl: 'BiometryAnyOrDevicePasscode',
    accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    storage: 'KeystoreAESGCM',
  });
});

test.each([
  ['Android', 'setGenericPasswordForOptions'],
  ['iOS', 'getGenericPasswordForOptions'],
])('enroll reports a prompt cancelled on %s', async (_platform, methodName) => {
  keychain[methodName].mockRejectedValue({ code: 'E_AUTH_CANCELED' });
  expect(await deviceAuth.enroll('Turn on')).toBe('cancelled');
});

test('authenticate shows the title and allows the passcode', async () => {
  expect(await deviceAuth.authenticate('Unlock Sheaf')).toBe('success');
  expect(keychain.getGenericPasswordForOptions.mock.calls[0][0]).toMatchObject({
    accessControl: 'BiometryAnyOrDevicePasscode',
    authenticationPrompt: { title: 'Unlock Sheaf' },
  });
});

test('authenticate never treats a missing item as success', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValue(false);
  expect(await deviceAuth.authenticate('Unlock')).toBe('missing');
});

test.each([
  ['E_AUTH_CANCELED', true, 'cancelled'],
  ['E_AUTH_INVALIDATED', true, 'missing'],
  ['E_BIOMETRIC_LOCKOUT', true, 'failed'],
  ['E_INTERNAL_ERROR', false, 'missing'],
])(
  'authenticate maps %s with passcode %s to %s',
  async (code, hasPasscode, expectedOutcome) => {
    keychain.getGenericPasswordForOptions.mockRejectedValue({ code });
    keychain.isPasscodeAuthAvailable.mockResolvedValue(hasPasscode);
    expect(await deviceAuth.authenticate('Unlock')).toBe(expectedOutcome);
  },
);
