import { createContext, use } from "react";

import { COLORS, type ColorScheme, type ThemeColors } from "@/theme";

export interface Theme {
  colorScheme: ColorScheme;
  isIndicScript: boolean;
}

export const ThemeContext = createContext<Theme>({ colorScheme: "light", isIndicScript: false });

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useColors(): ThemeColors {
  return COLORS[useTheme().colorScheme];
}
