import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FullScreenModal } from "@/components/common/FullScreenModal";
import { ThemeContext, useTheme } from "@/context/ThemeContext";

/** A black screen for the camera and the photo viewer, whose controls use the dark theme. */
export function DarkModal({ onClose, children }: { onClose(): void; children: ReactNode }) {
  const theme = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <FullScreenModal onClose={onClose}>
      <StatusBar style="light" />
      <ThemeContext value={{ ...theme, colorScheme: "dark" }}>
        <View style={{ flex: 1, paddingTop: top, paddingBottom: bottom, backgroundColor: "black" }}>
          {children}
        </View>
      </ThemeContext>
    </FullScreenModal>
  );
}
