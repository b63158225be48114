import { createContext } from "react";

import type { DeviceViews } from "@/device/types";
import type { Services } from "@/services/types";

import { useRequiredContext } from "./useRequiredContext";

export interface AppDependencies {
  services: Services;
  views: DeviceViews;
}

export const AppContext = createContext<AppDependencies | null>(null);

export function useServices(): Services {
  return useRequiredContext(AppContext, "AppContext").services;
}

export function useDeviceViews(): DeviceViews {
  return useRequiredContext(AppContext, "AppContext").views;
}
