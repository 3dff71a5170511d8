import { isWebUrl } from '../../../format';
import { useServices } from '../../../services/ServicesContext';

// react-native-webview passes a URL outside `originWhitelist` to the operating
// system, without asking. With every origin listed, `isAllowedRequest` decides.
const ALL_ORIGINS = ['*'];

const EMPTY_FRAME_URLS = ['about:blank', 'about:srcdoc'];

/** Other 4xx responses are often a paywall or a challenge that the reader can pass. */
const isFailureStatus = status =>
  status === 404 || status === 410 || status >= 500;

const isAllowedRequest = ({ url, isTopFrame }) =>
  isWebUrl(url) || (isTopFrame === false && EMPTY_FRAME_URLS.includes(url));

/**
 * A web view for untrusted pages: http(s) only, with no request header and no
 * message bridge. `onPageChange` receives the changed fields of
 * `{url, title, canGoBack, progress, hasFailed}`.
 */
const RestrictedWebView = ({ ref, url, onPageChange, onOpenWindow }) => {
  const { WebView } = useServices().components;
  const reportFailure = () => onPageChange({ hasFailed: true });

  return (
    <WebView
      ref={ref}
      source={{ uri: url }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isAllowedRequest}
      mediaCapturePermissionGrantType="deny"
      thirdPartyCookiesEnabled={false}
      allowsInlineMediaPlayback
      decelerationRate="normal"
      onNavigationStateChange={({ url: pageUrl, title, canGoBack }) => {
        if (isWebUrl(pageUrl)) {
          onPageChange({ url: pageUrl, title, canGoBack });
        }
      }}
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (isWebUrl(targetUrl)) {
          onOpenWindow(targetUrl);
        }
      }}
      onLoadProgress={({ nativeEvent: { progress } }) =>
        onPageChange({ progress })
      }
      onLoadEnd={() => onPageChange({ progress: 1 })}
      onHttpError={({ nativeEvent }) => {
        if (isFailureStatus(nativeEvent.statusCode)) {
          onPageChange({ url: nativeEvent.url, hasFailed: true });
        }
      }}
      onError={reportFailure}
      onRenderProcessGone={reportFailure}
      onContentProcessDidTerminate={reportFailure}
    />
  );
};

export default RestrictedWebView;
