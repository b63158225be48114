import { fromByteArray } from "base64-js";
import { useEffect, useRef, useState } from "react";

import { useServices } from "@/context/AppContext";
import type { WebViewHandle } from "@/device/types";
import type { AppMessage, PageMessage } from "@/map/page/protocol";

export type MapEvent = Exclude<PageMessage, { type: "ready" | "readRange" }>;

/** A new object for every load of the page, so that effects send their state again. */
interface MapConnection {
  postMessage(message: AppMessage): void;
}

/** Implements the page's protocol: the handshake, asset reads, and remounting after a crash. */
export function useMapBridge(onEvent: ((event: MapEvent) => void) | undefined) {
  const { mapAssets, logError } = useServices().device;
  const webViewRef = useRef<WebViewHandle>(null);
  const [connection, setConnection] = useState<MapConnection | null>(null);
  const [mountCount, setMountCount] = useState(0);

  function postMessage(message: AppMessage): void {
    webViewRef.current?.postMessage(JSON.stringify(message));
  }

  async function handleMessage(text: string): Promise<void> {
    const message: PageMessage = JSON.parse(text);
    if (message.type === "ready") return setConnection({ postMessage });
    if (message.type !== "readRange") return onEvent?.(message);

    const { requestId, asset, offset, length } = message;
    const base64 = await mapAssets.readRange(asset, offset, length).then(fromByteArray, (error) => {
      logError(`reading map asset ${asset} at offset ${offset} failed`, error);
      return null;
    });
    postMessage({ type: "rangeRead", requestId, base64 });
  }

  function remountPage(): void {
    setConnection(null);
    setMountCount((count) => count + 1);
  }

  return { webViewRef, connection, mountCount, handleMessage, remountPage };
}

/** Sends the messages for `value` when it changes, and again whenever the page has loaded. */
export function useMapState<Value>(
  connection: MapConnection | null,
  value: Value,
  buildMessages: (value: Value) => AppMessage[],
): void {
  useEffect(() => {
    if (connection) buildMessages(value).forEach(connection.postMessage);
  }, [connection, value, buildMessages]);
}
