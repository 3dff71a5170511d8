import { version } from '../../package.json';
import { createFakeAppState } from './appState';
import { createMemoryBackingStore } from './backingStore';
import { createFakeCrashReporter } from './crashReporter';
import { createFakeDeviceAuth } from './deviceAuth';
import FakeLinearGradient from './FakeLinearGradient';
import FakeSafeAreaProvider from './FakeSafeAreaProvider';
import FakeWebView from './FakeWebView';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeLinking } from './linking';
import { createFakeNetwork } from './network';
import { createFakePrivacyScreen } from './privacyScreen';
import { createFakePushService } from './push';
import { createFakeShare } from './share';
import { createFakeSecureStorage, createFakeStorage } from './storage';

export { createMemoryBackingStore };

/**
 * Creates one fake per service. Services created on the same `backingStore`
 * simulate successive launches on one phone; the preview passes `localStorage`.
 */
export const createFakeServices = ({
  backingStore = createMemoryBackingStore(),
  config,
  ...overrides
} = {}) => {
  const appState = overrides.appState ?? createFakeAppState();
  const network = overrides.network ?? createFakeNetwork(backingStore);
  const files = overrides.files ?? createFakeFiles(backingStore, network);
  return {
    config: {
      apiBaseUrl: 'http://127.0.0.1:8080',
      appVersion: version,
      ...config,
    },
    storage: createFakeStorage(backingStore),
    secureStorage: createFakeSecureStorage(backingStore),
    network,
    appState,
    privacyScreen: createFakePrivacyScreen(),
    deviceAuth: createFakeDeviceAuth(backingStore),
    files,
    share: createFakeShare(files),
    push: createFakePushService(backingStore, appState),
    linking: createFakeLinking(),
    crashReporter: createFakeCrashReporter(),
    locale: {
      decimalSeparator: '.',
      groupingSeparator: ',',
      uses24HourClock: true,
    },
    haptics: createFakeHaptics(),
    createUuid: () => crypto.randomUUID(),
    components: {
      LinearGradient: FakeLinearGradient,
      SafeAreaProvider: FakeSafeAreaProvider,
      WebView: FakeWebView,
    },
    ...overrides,
  };
};
