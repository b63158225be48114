import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";

import type { Device, Unsubscribe } from "@/device/types";
import { createConnectivityService } from "@/services/connectivity.service";
import { createLocationService } from "@/services/location.service";
import { createSessionService } from "@/services/session.service";
import { createSettingsService } from "@/services/settings.service";
import type { Services } from "@/services/types";
import { loadUserServices, type UserServices } from "@/services/userServices";
import { subscribeToValue } from "@/stores/subscribeToValue";
import { createToastStore } from "@/stores/toastStore";

import type { AppConfig } from "./config";
import { createI18n, resolveLocale } from "./i18n";
import { startUserServices } from "./startUserServices";

/** Builds and starts the services outside React, so the background task shares them with the screens. */
export function createServices(device: Device, { apiUrl, departmentName }: AppConfig): Services {
  const i18n = createI18n();
  const settings = createSettingsService(device);
  const connectivity = createConnectivityService(device);
  const session = createSessionService(device, apiUrl);
  const shared = { device, i18n, settings, connectivity, session };
  const userStore = createStore<{ userServices: UserServices | null }>(() => ({
    userServices: null,
  }));
  const userMutex = new Mutex();
  const subscriptions: Unsubscribe[] = [];
  let stopUserServices: Unsubscribe | undefined;

  function switchUser(): Promise<void> {
    return userMutex.runExclusive(async () => {
      stopUserServices?.();
      stopUserServices = undefined;
      userStore.setState({ userServices: null });
      const userId = session.store.getState().session?.user.id;
      if (!userId) return;
      const userServices = await loadUserServices(shared, userId);
      stopUserServices = startUserServices(shared, userServices);
      userStore.setState({ userServices });
    });
  }

  function applyLanguage(): void {
    void i18n.changeLanguage(
      resolveLocale(settings.store.getState().language, device.getLanguageCodes()),
    );
    device.push
      .setChannelNames({
        "fire-alerts": i18n.t("alerts.urgentChannel"),
        "report-updates": i18n.t("alerts.updatesChannel"),
      })
      .catch((error) => device.logError("naming the notification channels failed", error));
  }

  function checkSession(): void {
    session.updateLock();
    if (connectivity.isOnline()) void session.refreshSession();
  }

  function handleForegroundChange(isForeground: boolean): void {
    if (!isForeground) return;
    applyLanguage();
    checkSession();
  }

  async function startServices(): Promise<void> {
    subscriptions.push(connectivity.startMonitoring());
    await Promise.all([
      settings.loadSettings(),
      session.loadSession(),
      connectivity.refreshConnectionType(),
    ]);
    applyLanguage();
    subscriptions.push(
      subscribeToValue(settings.store, (state) => state.language, applyLanguage),
      subscribeToValue(session.store, (state) => state.session?.user.id, switchUser),
      subscribeToValue(connectivity.store, (state) => state.connectionType, checkSession),
      subscribeToValue(connectivity.store, (state) => state.isForeground, handleForegroundChange),
    );
    await switchUser();
    checkSession();
  }

  return {
    ...shared,
    departmentName,
    location: createLocationService(device),
    toastStore: createToastStore(),
    userStore,
    loaded: startServices(),
    stopServices() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      stopUserServices?.();
    },
  };
}
