import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { TourWebViewProps } from '@/lib/studio/tourMessages';
import { TOUR_PAGE_HTML } from '@/lib/studio/tourPage';
import { useTheme } from '@/lib/theme';

/** The base URL is never requested. It makes the page a secure context, which the gyroscope requires. */
const PAGE_SOURCE = { html: TOUR_PAGE_HTML, baseUrl: 'https://localhost/' };

export default function NativeTourWebView({ ref, onEvent }: TourWebViewProps): ReactNode {
  const { colors } = useTheme();
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    sendCommand: (command) => webViewRef.current?.postMessage(JSON.stringify(command)),
  }));

  function reportFailure(): void {
    onEvent({ type: 'failed' });
  }

  return (
    <WebView
      ref={webViewRef}
      source={PAGE_SOURCE}
      // The web view opens an origin outside this list in the system browser, so the callback below refuses it instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_SOURCE.baseUrl || url === 'about:blank'}
      onMessage={({ nativeEvent }) => onEvent(JSON.parse(nativeEvent.data))}
      onError={reportFailure}
      onContentProcessDidTerminate={reportFailure}
      onRenderProcessGone={reportFailure}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      containerStyle={StyleSheet.absoluteFill}
      style={{ backgroundColor: colors.backdrop }}
    />
  );
}
