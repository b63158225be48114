export const FONTS = { semibold: "Sora_600SemiBold", bold: "Sora_700Bold" } as const;
