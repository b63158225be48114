import type { TextStyle } from "react-native";

import { FONTS } from "./fonts";

export const TEXT_STYLES = {
  display: { fontSize: 34, lineHeight: 42, fontFamily: FONTS.bold, letterSpacing: -0.8 },
  title: { fontSize: 30, lineHeight: 38, fontFamily: FONTS.bold, letterSpacing: -0.8 },
  heading: { fontSize: 24, lineHeight: 31, fontFamily: FONTS.bold, letterSpacing: -0.5 },
  subtitle: { fontSize: 20, lineHeight: 26, fontFamily: FONTS.bold, letterSpacing: -0.4 },
  cardTitle: { fontSize: 17, lineHeight: 23, fontFamily: FONTS.semibold, letterSpacing: -0.3 },
  rowTitle: { fontSize: 15, lineHeight: 21, fontFamily: FONTS.semibold, letterSpacing: -0.2 },
  body: { fontSize: 17, lineHeight: 24 },
  bodyBold: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
  caption: { fontSize: 15, lineHeight: 21 },
  captionBold: { fontSize: 15, lineHeight: 20, fontWeight: "700" },
  small: { fontSize: 13, lineHeight: 18 },
  smallBold: { fontSize: 13, lineHeight: 18, fontWeight: "700" },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

const INDIC_LINE_HEIGHT_RATIO = 1.5;

/** Sora has no Indic glyphs, letter spacing breaks conjuncts, and vowel signs need taller lines. */
export function getIndicTextStyle(variant: TextVariant): TextStyle {
  const style = TEXT_STYLES[variant];
  return {
    fontSize: style.fontSize,
    lineHeight: Math.round(style.fontSize * INDIC_LINE_HEIGHT_RATIO),
    fontWeight: "fontFamily" in style || "fontWeight" in style ? "700" : "400",
  };
}
