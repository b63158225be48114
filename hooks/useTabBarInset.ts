import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/theme";

export const TAB_BAR_HEIGHT = 68;
export const TAB_BUTTON_OVERHANG = 22;

/** The distance from the bottom of the screen to the bottom of the floating tab bar. */
export function useTabBarMargin(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.md);
}

/** The height that the tab bar covers, its raised button included. */
export function useTabBarInset(): number {
  return useTabBarMargin() + TAB_BAR_HEIGHT + TAB_BUTTON_OVERHANG;
}
