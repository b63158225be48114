import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import type { AppDependencies } from "@/context/AppContext";

import { AppProviders } from "./AppProviders";

void preventAutoHideAsync();

export function AppRoot(dependencies: AppDependencies) {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={require.context("../app")} />
    </AppProviders>
  );
}
