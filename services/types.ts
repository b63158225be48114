import type { i18n as I18n } from "i18next";
import type { StoreApi } from "zustand/vanilla";

import type { Device } from "@/device/types";
import type { createToastStore } from "@/stores/toastStore";

import type { ConnectivityService } from "./connectivity.service";
import type { createLocationService } from "./location.service";
import type { SessionService } from "./session.service";
import type { SettingsService } from "./settings.service";
import type { UserServices } from "./userServices";

/** The services that exist whether or not someone is signed in. */
export interface Services {
  device: Device;
  departmentName: string;
  i18n: I18n;
  settings: SettingsService;
  connectivity: ConnectivityService;
  session: SessionService;
  location: ReturnType<typeof createLocationService>;
  toastStore: ReturnType<typeof createToastStore>;
  /** `userServices` is null until the signed-in user's data has loaded. */
  userStore: StoreApi<{ userServices: UserServices | null }>;
  /** Resolves once the settings, the session and its user's data have loaded. */
  loaded: Promise<void>;
  stopServices(): void;
}
