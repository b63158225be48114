export const RADIUS = { sm: 10, md: 14, lg: 20, xl: 26, sheet: 30, pill: 999 } as const;
