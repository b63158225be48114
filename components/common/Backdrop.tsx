import { Pressable, StyleSheet } from "react-native";

import { useColors } from "@/context/ThemeContext";

export function Backdrop({ onPress }: { onPress(): void }) {
  const backgroundColor = useColors().backdrop;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    />
  );
}
