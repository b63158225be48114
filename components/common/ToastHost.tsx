import { useEffect } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useStore } from "zustand";

import { useServices } from "@/context/AppContext";
import { useColors } from "@/context/ThemeContext";
import { useTabBarInset } from "@/hooks/useTabBarInset";
import { RADIUS, SHADOWS, SPACING } from "@/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

const TOAST_KINDS = {
  success: { icon: "checkmark-circle", durationMs: 2500 },
  pending: { icon: "time", durationMs: 2500 },
  info: { icon: "information-circle", durationMs: 5000 },
  error: { icon: "alert-circle", durationMs: 5000 },
} as const;

export function ToastHost() {
  const { toastStore, device } = useServices();
  const { toast } = useStore(toastStore);
  const colors = useColors();
  const bottom = useTabBarInset() + SPACING.md;

  useEffect(() => {
    if (!toast) return;
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.text);
    return device.clock.startTimer(
      () => toastStore.setState({ toast: null }),
      TOAST_KINDS[toast.kind].durationMs,
    );
  }, [toast, toastStore, device]);

  if (!toast) return null;
  return (
    <View style={[styles.container, { bottom }]}>
      <Animated.View
        key={toast.text}
        role="status"
        entering={FadeInDown}
        style={[styles.toast, { backgroundColor: colors.text }]}
      >
        <Icon name={TOAST_KINDS[toast.kind].icon} color="pageBackground" />
        <AppText variant="captionBold" color="pageBackground">
          {toast.text}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.md,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.compact,
    borderRadius: RADIUS.xl,
    ...SHADOWS.floating,
  },
});
