import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { useColors } from "@/context/ThemeContext";
import type { AccentTone } from "@/theme";

interface Props {
  tone: AccentTone | "summary";
  radius: number;
}

/** A diagonal gradient behind its parent's other children. */
export function GradientFill({ tone, radius }: Props) {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors[`${tone}GradientStart`], colors[`${tone}GradientEnd`]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
