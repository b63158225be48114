import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, { Easing, SlideInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/context/ThemeContext";
import { RADIUS, SHADOWS, SPACING } from "@/theme";

const ENTERING = SlideInDown.duration(260).easing(Easing.bezier(0, 0, 0.58, 1));

/** The surface of a bottom sheet. */
export function SheetPanel({ style, children, ...props }: ViewProps) {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return (
    <Animated.View
      entering={ENTERING}
      style={[styles.panel, { backgroundColor: colors.cardBackground, paddingBottom }, style]}
      {...props}
    >
      <View style={[styles.handle, { backgroundColor: colors.controlBorder }]} />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.compact,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    ...SHADOWS.floating,
  },
  handle: { width: 44, height: 5, alignSelf: "center", borderRadius: RADIUS.pill },
});
