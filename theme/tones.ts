import type { ColorToken } from "./colors";

/** A tone is a foreground colour and the tint on which it keeps its contrast. */
export const TONES = {
  brand: { foreground: "brand", tint: "brandTint" },
  wildlife: { foreground: "wildlife", tint: "wildlifeTint" },
  seizure: { foreground: "seizure", tint: "seizureTint" },
  fire: { foreground: "fire", tint: "fireTint" },
  danger: { foreground: "danger", tint: "dangerTint" },
  warning: { foreground: "warning", tint: "warningTint" },
  info: { foreground: "info", tint: "infoTint" },
  neutral: { foreground: "textSecondary", tint: "disabled" },
} as const satisfies Record<string, { foreground: ColorToken; tint: ColorToken }>;

export type Tone = keyof typeof TONES;

/** The tones that also have a gradient. */
export type AccentTone = "brand" | "wildlife" | "seizure" | "fire";
