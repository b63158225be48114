import { StyleSheet, View } from "react-native";

import { useColors } from "@/context/ThemeContext";
import { RADIUS, type Tone, TONES } from "@/theme";

import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  tone?: Tone | "onGradient";
  size?: number;
}

const GRADIENT_TONE = { foreground: "onGradient", tint: "gradientHighlight" } as const;

export function IconDisc({ icon, tone = "brand", size = 44 }: Props) {
  const { foreground, tint } = tone === "onGradient" ? GRADIENT_TONE : TONES[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: useColors()[tint] }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: "center", justifyContent: "center" },
});
