import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";

import type { WebViewProps } from "@/device/types";

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, "*") };</script>`;

/** A sandboxed frame with the same bridge as react-native-webview. */
export function FrameWebView({ ref, html, onMessage }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, "*"),
  }));

  const handleMessage = useEffectEvent((event: MessageEvent) => {
    if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
  });
  useEffect(() => {
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title="Map"
      sandbox="allow-scripts"
      srcDoc={html.replace("<head>", `<head>${BRIDGE_SCRIPT}`)}
      style={{ width: "100%", height: "100%", border: 0 }}
    />
  );
}
