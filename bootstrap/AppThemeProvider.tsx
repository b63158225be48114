import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";

import { useServices } from "@/context/AppContext";
import { ThemeContext } from "@/context/ThemeContext";
import { COLORS } from "@/theme";

export function AppThemeProvider({ children }: { children: ReactNode }) {
  const { i18n } = useTranslation();
  const { theme: choice } = useStore(useServices().settings.store);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = choice === "system" ? systemScheme : choice;

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[colorScheme].pageBackground);
  }, [colorScheme]);

  return (
    <ThemeContext value={{ colorScheme, isIndicScript: i18n.language !== "en" }}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
