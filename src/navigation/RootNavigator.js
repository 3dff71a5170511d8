import { NavigationContainer } from '@react-navigation/native';

import OverlayHost from '../components/OverlayHost';
import { useCurrentUser } from '../hooks/useSession';
import NoAccessScreen from '../screens/auth/NoAccessScreen';
import { routes as authRoutes } from '../screens/auth/routes';
import LinkHandler from './links/LinkHandler';
import StackNavigator from './StackNavigator';
import TabNavigator from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const getAccessState = user => {
  if (!user) {
    return 'signedOut';
  }
  return user.entitlements.length > 0 ? 'entitled' : 'noAccess';
};

const RootNavigator = () => {
  const accessState = getAccessState(useCurrentUser());
  const navigationTheme = useNavigationTheme();

  // The key discards the navigation state and open overlays of the previous state.
  return (
    <OverlayHost key={accessState}>
      <NavigationContainer theme={navigationTheme}>
        {accessState === 'signedOut' && <StackNavigator routes={authRoutes} />}
        {accessState === 'noAccess' && <NoAccessScreen />}
        {accessState === 'entitled' && (
          <>
            <TabNavigator />
            <LinkHandler />
          </>
        )}
      </NavigationContainer>
    </OverlayHost>
  );
};

export default RootNavigator;
