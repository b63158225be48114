import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

import type { WebViewProps } from "../types";

export function ExpoWebView({ ref, html, onMessage, onTerminate }: WebViewProps) {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      style={styles.webView}
      source={{ html }}
      // An inline source has no origin, so it loads only under the wildcard.
      originWhitelist={["*"]}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={onTerminate}
      onContentProcessDidTerminate={onTerminate}
      // Keeps an enclosing scroll view from taking the map's gestures on Android.
      nestedScrollEnabled
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: "transparent" },
});
