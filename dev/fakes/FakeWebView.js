import { useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../src/services/ServicesContext';

const IFRAME_STYLE = { flex: 1, border: 0 };

/**
 * Shows `source.uri` in an iframe, and fails to load in airplane mode. `goBack`
 * reports a return to `source.uri`. Jest tests fire react-native-webview's
 * events on the test ID "web-view".
 */
const FakeWebView = ({
  ref,
  source,
  style,
  onError,
  onLoad,
  onLoadEnd,
  onLoadProgress,
  onNavigationStateChange,
}) => {
  const { network } = useServices();

  const handleLoad = () => {
    if (network.getReachability() === false) {
      onError?.({ nativeEvent: { url: source.uri } });
      return;
    }
    const nativeEvent = {
      url: source.uri,
      title: '',
      loading: false,
      progress: 1,
      canGoBack: false,
      canGoForward: false,
    };
    onLoadProgress?.({ nativeEvent });
    onLoad?.({ nativeEvent });
    onLoadEnd?.({ nativeEvent });
    onNavigationStateChange?.(nativeEvent);
  };

  useImperativeHandle(ref, () => ({ goBack: handleLoad }));

  return (
    <View testID="web-view" style={[styles.container, style]}>
      <iframe
        title={source.uri}
        src={source.uri}
        sandbox=""
        style={IFRAME_STYLE}
        onLoad={handleLoad}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});

export default FakeWebView;
