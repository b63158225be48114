import { useFonts } from "expo-font";
import { Sora_600SemiBold } from "@expo-google-fonts/sora/600SemiBold";
import { Sora_700Bold } from "@expo-google-fonts/sora/700Bold";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { CrashScreen } from "@/components/common/CrashScreen";
import { ICON_FONTS } from "@/components/common/Icon";
import { AppContext, type AppDependencies } from "@/context/AppContext";

import { AppThemeProvider } from "./AppThemeProvider";

/** Keeps the splash screen up until the fonts and the stored data have loaded. */
export function AppProviders({
  services,
  views,
  children,
}: AppDependencies & { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts({ Sora_600SemiBold, Sora_700Bold, ...ICON_FONTS });
  const [loadResult, setLoadResult] = useState<{ error?: Error }>();
  const isReady = loadResult !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    services.loaded.then(
      () => setLoadResult({}),
      (error) => setLoadResult({ error }),
    );
  }, [services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppContext value={{ services, views }}>
      <I18nextProvider i18n={services.i18n}>
        <AppThemeProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                {loadResult.error ? <CrashScreen error={loadResult.error} /> : children}
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </AppThemeProvider>
      </I18nextProvider>
    </AppContext>
  );
}
