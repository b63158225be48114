import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/context/ThemeContext";

/** A screen's background, with its content below the status bar. */
export function Page({ hasTintedTop, children }: { hasTintedTop?: boolean; children: ReactNode }) {
  const { brandTint, pageBackground } = useColors();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={{ flex: 1, paddingTop, backgroundColor: pageBackground }}>
      {hasTintedTop && <LinearGradient colors={[brandTint, pageBackground]} style={styles.tint} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tint: { position: "absolute", top: 0, left: 0, right: 0, height: 280 },
});
