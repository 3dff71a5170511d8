import { API_BASE_URL, SENTRY_DSN } from '@env';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { version } from './package.json';
import ForegroundGate from './src/components/ForegroundGate';
import { createNativeServices } from './src/services/native';

const services = createNativeServices({
  apiBaseUrl: API_BASE_URL,
  sentryDsn: SENTRY_DSN,
  appVersion: version,
  isRelease: !__DEV__,
});

const Root = () => (
  <ForegroundGate appState={services.appState}>
    <App services={services} />
  </ForegroundGate>
);

AppRegistry.registerComponent(appName, () => Root);
