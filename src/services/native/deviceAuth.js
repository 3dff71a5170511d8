import * as Keychain from 'react-native-keychain';

const { ACCESS_CONTROL, ACCESSIBLE, BIOMETRY_TYPE, ERROR_CODE, STORAGE_TYPE } =
  Keychain;

const SERVICE = 'sheaf.appLock';
/** The item's content is irrelevant: being allowed to read it is the proof. */
const ITEM_CONTENT = 'appLock';

const METHODS_BY_BIOMETRY_TYPE = {
  [BIOMETRY_TYPE.TOUCH_ID]: 'fingerprint',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.FACE_ID]: 'face',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'face',
};

const OUTCOMES_BY_ERROR_CODE = {
  [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [ERROR_CODE.AUTH_INVALIDATED]: 'missing',
};

const createItemOptions = promptTitle => ({
  service: SERVICE,
  accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  authenticationPrompt: { title: promptTitle },
});

/** @returns {Promise<'none' | 'passcode' | 'fingerprint' | 'face'>} */
const getMethod = async () => {
  if (!(await Keychain.isPasscodeAuthAvailable())) {
    return 'none';
  }
  return (
    METHODS_BY_BIOMETRY_TYPE[await Keychain.getSupportedBiometryType()] ??
    'passcode'
  );
};

/** Android reports a removed screen lock as an internal error. */
const getErrorOutcome = async error =>
  OUTCOMES_BY_ERROR_CODE[error.code] ??
  ((await Keychain.isPasscodeAuthAvailable()) ? 'failed' : 'missing');

/**
 * Shows the system prompt by reading the protected keychain item.
 * @returns {Promise<'success' | 'cancelled' | 'failed' | 'missing'>}
 */
const authenticate = promptTitle =>
  Keychain.getGenericPassword(createItemOptions(promptTitle)).then(
    credentials => (credentials ? 'success' : 'missing'),
    getErrorOutcome,
  );

const unenroll = async () => {
  await Keychain.resetGenericPassword({ service: SERVICE });
};

/**
 * Creates the item with one prompt. iOS prompts for the read only. Android
 * prompts for the write, which also authorises reads for five seconds.
 */
const enroll = async promptTitle => {
  try {
    // Android would reuse a key that a removed screen lock has invalidated.
    await unenroll();
    await Keychain.setGenericPassword(ITEM_CONTENT, ITEM_CONTENT, {
      ...createItemOptions(promptTitle),
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    });
  } catch (error) {
    return getErrorOutcome(error);
  }
  return authenticate(promptTitle);
};

export const deviceAuth = { getMethod, enroll, authenticate, unenroll };
