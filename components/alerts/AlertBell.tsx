import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/common/AppText";
import { IconButton } from "@/components/common/IconButton";
import { useUserServices } from "@/context/SignedInContext";
import { useColors } from "@/context/ThemeContext";
import { RADIUS, SPACING } from "@/theme";

export function AlertBell() {
  const { t } = useTranslation();
  const colors = useColors();
  const { alerts = [], readIds } = useStore(useUserServices().alerts.store);
  const count = alerts.filter(({ id }) => !readIds.includes(id)).length;

  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t("alerts.bellUnread", { count }) : t("alerts.title")}
      onPress={() => router.navigate("/alerts")}
    >
      {count > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.fire }]}>
          <AppText variant="smallBold" color="onAccent" allowFontScaling={false} isLatin>
            {count}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: -3,
    right: -3,
    minWidth: 21,
    height: 21,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
