import { useWindowDimensions } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

const MIN_NOTCHED_PHONE_HEIGHT = 700;
const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Replaces the browser's zero insets with those of a phone of the same height. */
const PreviewSafeAreaProvider = ({ children }) => {
  const { height } = useWindowDimensions();
  const insets =
    height >= MIN_NOTCHED_PHONE_HEIGHT
      ? NOTCHED_PHONE_INSETS
      : SMALL_PHONE_INSETS;
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
};

export default PreviewSafeAreaProvider;
