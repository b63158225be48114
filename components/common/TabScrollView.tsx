import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { useTabBarInset } from "@/hooks/useTabBarInset";
import { SPACING } from "@/theme";

export function TabScrollView({ children }: { children: ReactNode }) {
  const paddingBottom = useTabBarInset() + SPACING.md;
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: SPACING.md },
});
