import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import ErrorBoundary from './src/components/ErrorBoundary';
import { configureFormat } from './src/format';
import { usePushRegistration } from './src/hooks/usePushRegistration';
import { useSetting } from './src/hooks/useSetting';
import { i18n } from './src/i18n';
import PendingLinkProvider from './src/navigation/links/PendingLinkProvider';
import RootNavigator from './src/navigation/RootNavigator';
import AppLockGate from './src/screens/lock/AppLockGate';
import { ServicesProvider } from './src/services/ServicesContext';
import StoreProvider from './src/store/StoreProvider';
import { ThemeProvider } from './src/theme';

/** The part of the app that reads the restored store. */
const AppContent = () => {
  const [appearance] = useSetting('appearance');
  usePushRegistration();

  return (
    <ThemeProvider appearance={appearance}>
      <PendingLinkProvider>
        <ErrorBoundary>
          <AppLockGate>
            <RootNavigator />
          </AppLockGate>
        </ErrorBoundary>
      </PendingLinkProvider>
    </ThemeProvider>
  );
};

const App = ({ services }) => {
  const { SafeAreaProvider } = services.components;
  // Not in an effect: children format values during their first render.
  configureFormat(services.locale);

  return (
    <ServicesProvider services={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar barStyle="light-content" />
            <StoreProvider>
              <AppContent />
            </StoreProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesProvider>
  );
};

export default App;
