import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { GradientFill } from "@/components/common/GradientFill";
import { Icon } from "@/components/common/Icon";
import { useColors } from "@/context/ThemeContext";
import { TAB_BAR_HEIGHT, TAB_BUTTON_OVERHANG, useTabBarMargin } from "@/hooks/useTabBarInset";
import { RADIUS, SHADOWS, SPACING } from "@/theme";

import { NewReportSheet } from "./NewReportSheet";
import { TabButton } from "./TabButton";

const TAB_ICONS = {
  index: "home",
  map: "map",
  reports: "document-text",
  settings: "settings",
} as const;

/** A screen hides the bar by setting this as its `tabBarStyle` option. */
export const HIDDEN_TAB_BAR = { display: "none" } as const;

export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const bottom = useTabBarMargin();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const route = state.routes[state.index];
  if (!route || descriptors[route.key]?.options.tabBarStyle === HIDDEN_TAB_BAR) return null;
  // Review opens from Home and has no tab of its own.
  const activeName = route.name === "review" ? "index" : route.name;

  function renderTab(name: keyof typeof TAB_ICONS) {
    const isActive = name === activeName;
    const icon = TAB_ICONS[name];
    return (
      <TabButton
        role="tab"
        aria-selected={isActive}
        label={t(`tabs.${name}`)}
        onPress={() => navigation.navigate(name)}
      >
        {isActive && <View style={[styles.indicator, { backgroundColor: colors.onGradient }]} />}
        <Icon
          name={isActive ? icon : `${icon}-outline`}
          size={24}
          color={isActive ? "onGradient" : "onGradientMuted"}
        />
      </TabButton>
    );
  }

  return (
    <View style={[styles.bar, { bottom }]}>
      <View style={[styles.background, { outlineColor: colors.pageBackground }]}>
        <GradientFill tone="brand" radius={RADIUS.pill} />
      </View>
      {renderTab("index")}
      {renderTab("map")}
      <TabButton
        label={t("tabs.newReport")}
        style={styles.centerTab}
        onPress={() => setIsSheetOpen(true)}
      >
        <View style={[styles.centerRing, { backgroundColor: colors.pageBackground }]}>
          <View style={styles.centerDisc}>
            <GradientFill tone="brand" radius={RADIUS.pill} />
            <Icon name="add" size={34} color="onGradient" />
          </View>
        </View>
      </TabButton>
      {renderTab("reports")}
      {renderTab("settings")}
      {isSheetOpen && <NewReportSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bar's box includes the raised button: Android delivers no touch outside a parent's bounds.
  bar: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.md,
    height: TAB_BAR_HEIGHT + TAB_BUTTON_OVERHANG,
    flexDirection: "row",
    alignItems: "flex-end",
    paddingHorizontal: SPACING.sm,
    pointerEvents: "box-none",
  },
  background: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: TAB_BAR_HEIGHT,
    borderRadius: RADIUS.pill,
    outlineWidth: 2,
    outlineStyle: "solid",
    ...SHADOWS.floating,
  },
  indicator: { position: "absolute", top: 5, width: 16, height: 4, borderRadius: RADIUS.pill },
  centerTab: { height: "100%" },
  centerRing: {
    position: "absolute",
    top: -2,
    width: 64,
    height: 64,
    padding: 5,
    borderRadius: RADIUS.pill,
  },
  centerDisc: { flex: 1, alignItems: "center", justifyContent: "center" },
});
