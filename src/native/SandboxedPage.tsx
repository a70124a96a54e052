import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { SandboxedPageProps } from '../platform/views';

/** The URL of HTML that is loaded without a base URL. */
const PAGE_URL = 'about:blank';

export function SandboxedPage({
  ref,
  html,
  accessibilityLabel,
  onMessage,
  onCrash,
}: SandboxedPageProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={source}
      style={styles.page}
      accessibilityLabel={accessibilityLabel}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onRenderProcessGone={() => onCrash()}
      onContentProcessDidTerminate={() => onCrash()}
      // A URL outside originWhitelist opens in the browser, so the next prop does the blocking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      // With a handler, the library reports a new window instead of opening it.
      onOpenWindow={() => undefined}
      incognito
      cacheEnabled={false}
      domStorageEnabled={false}
      allowFileAccess={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      // The page implements zooming and scrolling.
      setBuiltInZoomControls={false}
      bounces={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
