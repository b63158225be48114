import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { useColors } from "@/context/ThemeContext";
import type { ColorToken } from "@/theme";

/** An Ionicons name, or a Material Community name for fire and animals. */
export type IconName =
  keyof typeof Ionicons.glyphMap | { material: keyof typeof MaterialCommunityIcons.glyphMap };

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

export function Icon({ name, size = 20, color = "text" }: Props) {
  const props = { size, color: useColors()[color], "aria-hidden": true };
  return typeof name === "string" ? (
    <Ionicons name={name} {...props} />
  ) : (
    <MaterialCommunityIcons name={name.material} {...props} />
  );
}
