import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  // Each screen renders its own ScreenHeader.
  headerShown: false,
  // The full-screen swipe back of iOS 26 would take a chart's horizontal drag.
  fullScreenGestureEnabled: false,
};

/** A native stack that starts at the first of `routes`. */
const StackNavigator = ({ routes }) => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    {routes.map(route => (
      <Stack.Screen key={route.name} {...route} />
    ))}
  </Stack.Navigator>
);

export default StackNavigator;
