import { createStore } from "zustand/vanilla";

import type { Device } from "@/device/types";
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from "@/domain/settings";

import { createStoredValue } from "./storage.service";

export type SettingsService = ReturnType<typeof createSettingsService>;

/** Settings belong to the phone, not to a user: the sign-in screen needs the language and theme. */
export function createSettingsService(device: Device) {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);
  const storedSettings = createStoredValue(device, { name: "settings", schema: settingsSchema });

  async function loadSettings(): Promise<void> {
    store.setState((await storedSettings.read()) ?? DEFAULT_SETTINGS);
  }

  function updateSettings(changes: Partial<Settings>): Promise<void> {
    store.setState(changes);
    return storedSettings.write(store.getState());
  }

  return { store, loadSettings, updateSettings };
}
