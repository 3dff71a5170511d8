import { NavigationContainer } from '@react-navigation/native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import OverlayHost from '../../src/components/OverlayHost';
import '../../src/i18n';
import { ServicesProvider } from '../../src/services/ServicesContext';
import StoreProvider from '../../src/store/StoreProvider';
import { launchOnDevice } from './launchOnDevice';
import { renderWithStore } from './renderWithStore';

const createWrapper = services => {
  const { SafeAreaProvider } = services.components;
  return ({ children }) => (
    <ServicesProvider services={services}>
      <StoreProvider>
        <SafeAreaProvider>
          <GestureHandlerRootView>
            <OverlayHost>
              <NavigationContainer>{children}</NavigationContainer>
            </OverlayHost>
          </GestureHandlerRootView>
        </SafeAreaProvider>
      </StoreProvider>
    </ServicesProvider>
  );
};

/** Like `renderApp`, but renders `element` in place of the app's screens. */
export const renderWithProviders = (element, options) =>
  launchOnDevice(
    services => renderWithStore(element, { wrapper: createWrapper(services) }),
    options,
  );
