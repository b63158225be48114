import type { AppMessage, PageMessage } from "./protocol";

declare global {
  interface Window {
    ReactNativeWebView: { postMessage: (data: string) => void };
  }
}

export function postToApp(message: PageMessage) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function addAppListener(listener: (message: AppMessage) => void) {
  // Android dispatches on `document` and iOS on `window`; the capture phase receives both.
  window.addEventListener("message", (event) => listener(JSON.parse(event.data)), {
    capture: true,
  });
}
