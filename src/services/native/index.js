// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { Platform } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { WebView } from 'react-native-webview';
import { v4 as createUuid } from 'uuid';
import { getApiClient } from '../../api/apiClient';
import { createConfig } from '../createConfig';
import { createPushService } from '../push/createPushService';
import { appState } from './appState';
import { createBackgroundFetch } from './backgroundFetch';
import { createCrashReporter } from './crashReporter';
import { deviceAuth } from './deviceAuth';
import { createFiles } from './files';
import { haptics } from './haptics';
import { linking } from './linking';
import { readLocale } from './locale';
import NativeSafeAreaProvider from './NativeSafeAreaProvider';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { privacyScreen } from './privacyScreen';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { createStorage } from './storage';

/** Creates the phone's services and registers their background tasks. */
export const createNativeServices = ({ sentryDsn, ...buildSettings }) => {
  const config = createConfig(buildSettings);
  const crashReporter = createCrashReporter({
    dsn: sentryDsn,
    appVersion: config.appVersion,
  });
  const storage = createStorage();
  const network = createNetwork(config.apiBaseUrl);
  const push = createPushService({
    apiClient: getApiClient({ config, secureStorage }),
    appState,
    crashReporter,
    createBackgroundFetch,
    createUuid,
    network,
    notifier: createNotifier({ storage, crashReporter }),
    platform: Platform.OS,
    storage,
  });

  return {
    config,
    storage,
    secureStorage,
    network,
    appState,
    privacyScreen,
    deviceAuth,
    files: createFiles(),
    share,
    push,
    linking,
    crashReporter,
    locale: readLocale(),
    haptics,
    createUuid,
    components: {
      LinearGradient,
      SafeAreaProvider: NativeSafeAreaProvider,
      WebView,
    },
  };
};
