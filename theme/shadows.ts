export const SHADOWS = {
  card: { boxShadow: "0 2px 10px rgba(0, 0, 0, 0.05)" },
  button: { boxShadow: "0 4px 10px rgba(0, 0, 0, 0.16)" },
  floating: { boxShadow: "0 6px 16px rgba(0, 0, 0, 0.16)" },
} as const;
