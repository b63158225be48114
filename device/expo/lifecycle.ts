import { reloadAppAsync } from "expo";
import { AppState, Linking } from "react-native";

import type { Lifecycle } from "../types";

// iOS reports "inactive" during a permission prompt, while the app is still on screen.
export const lifecycle: Lifecycle = {
  isForeground: () => AppState.currentState !== "background",

  onChange(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state !== "background"),
    );
    return () => subscription.remove();
  },

  openAppSettings: () => Linking.openSettings(),
  restart: () => reloadAppAsync(),
};
