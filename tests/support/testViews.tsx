import { act } from "@testing-library/react-native";
import { useEffect, useEffectEvent, useImperativeHandle } from "react";

import { createPhotoUri } from "./reportBuilders";

function Camera({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => createPhotoUri() }));
  useEffect(() => void onReady(), [onReady]);
  return null;
}

/** A camera, and a WebView that plays the map page's side of the protocol. */
export function createTestViews() {
  const pages = [];

  function WebView({ ref, onMessage, onTerminate }) {
    const postToApp = useEffectEvent((message) => onMessage(JSON.stringify(message)));
    const terminatePage = useEffectEvent(onTerminate);
    useEffect(() => {
      const page = {
        messages: [],
        postToApp: (message) => postToApp(message),
        terminatePage: () => terminatePage(),
      };
      ref.current = { postMessage: (text) => page.messages.push(JSON.parse(text)) };
      pages.push(page);
      postToApp({ type: "ready" });
      return () => void pages.splice(pages.indexOf(page), 1);
    }, [ref]);
    return null;
  }

  /** The most recently mounted page. */
  const map = {
    getLastMessage: (type) => pages.at(-1).messages.findLast((message) => message.type === type),
    postToApp: (message) => act(() => pages.at(-1).postToApp(message)),
    terminatePage: () => act(async () => pages.at(-1).terminatePage()),
  };
  return { views: { Camera, WebView }, map };
}
