import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useColors } from "@/context/ThemeContext";
import { type ColorToken, RADIUS } from "@/theme";

import { Row } from "./Layout";

interface Props {
  segmentCount: number;
  /** A fraction fills part of a segment. */
  filledCount: number;
  color: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function SegmentMeter({ segmentCount, filledCount, color, style }: Props) {
  const colors = useColors();
  return (
    <Row gap="xs" aria-hidden style={style}>
      {Array.from({ length: segmentCount }, (_, index) => {
        const percent = 100 * Math.min(1, Math.max(0, filledCount - index));
        return (
          <View key={index} style={[styles.segment, { backgroundColor: colors.disabled }]}>
            <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors[color] }} />
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 7, borderRadius: RADIUS.pill, overflow: "hidden" },
});
