import { StyleSheet, View, type ViewProps } from "react-native";

import { useColors } from "@/context/ThemeContext";
import { type ColorToken, RADIUS, SHADOWS, SPACING } from "@/theme";

interface Props extends ViewProps {
  borderColor?: ColorToken;
  /** For content that brings its own padding, such as rows and maps. */
  isFlush?: boolean;
}

export function Card({ borderColor = "border", isFlush, style, ...props }: Props) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        isFlush ? styles.flush : styles.padded,
        { backgroundColor: colors.cardBackground, borderColor: colors[borderColor] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.lg, ...SHADOWS.card },
  padded: { padding: SPACING.md, gap: SPACING.compact },
  flush: { overflow: "hidden" },
});
