import { View } from "react-native";

import { useColors } from "@/context/ThemeContext";

export function Divider({ isVertical }: { isVertical?: boolean }) {
  const { border, divider } = useColors();
  return (
    <View
      style={
        isVertical
          ? { width: 1, alignSelf: "stretch", backgroundColor: border }
          : { height: 1, backgroundColor: divider }
      }
    />
  );
}
