import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const IFRAME_STYLE = { flex: 1, border: 0 };

/**
 * Shows `source.uri` in an iframe. Jest tests fire react-native-webview's
 * events on the test ID "web-view".
 */
const FakeWebView = ({
  ref,
  source,
  style,
  onLoad,
  onLoadEnd,
  onLoadProgress,
  onNavigationStateChange,
}) => {
  const [loadCount, setLoadCount] = useState(0);

  useImperativeHandle(ref, () => {
    const reload = () => setLoadCount(count => count + 1);
    return { reload, goBack: reload };
  });

  const handleLoad = () => {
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

  return (
    <View testID="web-view" style={[styles.container, style]}>
      <iframe
        key={loadCount}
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
