import { Text, type TextProps } from "react-native";

import { useColors, useTheme } from "@/context/ThemeContext";
import { type ColorToken, getIndicTextStyle, TEXT_STYLES, type TextVariant } from "@/theme";

export const MAX_FONT_SCALE = 1.6;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
  /** For figures and the product's name, which keep Sora in every language. */
  isLatin?: boolean;
}

export function AppText({
  variant = "caption",
  color = "text",
  isCentered,
  isLatin,
  style,
  ...props
}: Props) {
  const colors = useColors();
  const { isIndicScript } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        isIndicScript && !isLatin ? getIndicTextStyle(variant) : TEXT_STYLES[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...props}
    />
  );
}
