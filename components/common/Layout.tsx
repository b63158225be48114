import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACING } from "@/theme";

interface Props extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space of its parent. */
  fills?: boolean;
}

interface RowProps extends Props {
  wraps?: boolean;
  /** Pushes the children to both ends. */
  isSpread?: boolean;
}

export function Row({ gap = "sm", fills, wraps, isSpread, style, ...props }: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { gap: SPACING[gap] },
        fills && styles.fill,
        wraps && styles.wrap,
        isSpread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

export function Column({ gap, fills, style, ...props }: Props) {
  return <View style={[gap && { gap: SPACING[gap] }, fills && styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
