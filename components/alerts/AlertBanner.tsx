import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { IconButton } from "@/components/common/IconButton";
import { useServices } from "@/context/AppContext";
import { useUserServices } from "@/context/SignedInContext";
import { getAlertText, isUrgentAlert } from "@/domain/alert";
import { SHADOWS, SPACING } from "@/theme";
import { SECOND_MS } from "@/utils/duration";

import { AlertCard } from "./AlertCard";

const ROUTINE_ALERT_DURATION_MS = 6 * SECOND_MS;

/** Shows an alert that arrives while the app is open. An urgent one stays until it is dismissed. */
export function AlertBanner() {
  const { t } = useTranslation();
  const { clock } = useServices().device;
  const { alerts } = useUserServices();
  const alert = useStore(alerts.store, (state) => state.bannerAlert);
  const top = useSafeAreaInsets().top + SPACING.xs;

  useEffect(() => {
    if (!alert) return;
    AccessibilityInfo.announceForAccessibility(getAlertText(alert, t).title);
    if (!isUrgentAlert(alert)) {
      return clock.startTimer(alerts.dismissBanner, ROUTINE_ALERT_DURATION_MS);
    }
    void notificationAsync(NotificationFeedbackType.Warning);
  }, [alert, alerts, clock, t]);

  if (!alert) return null;
  return (
    <Animated.View key={alert.id} entering={FadeInUp} style={[styles.banner, { top }]}>
      <AlertCard
        alert={alert}
        isUnread
        style={SHADOWS.floating}
        action={
          <IconButton
            isPlain
            icon="close"
            label={t("alerts.dismiss")}
            onPress={alerts.dismissBanner}
          />
        }
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: { position: "absolute", left: SPACING.sm, right: SPACING.sm },
});
