import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

const NativeSafeAreaProvider = ({ children }) => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    {children}
  </SafeAreaProvider>
);

export default NativeSafeAreaProvider;
