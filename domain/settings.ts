import { z } from "zod";

import { localeValues } from "@/api/types";

import { PHOTO_QUALITIES } from "./photo";

export const THEME_CHOICES = ["system", "light", "dark"] as const;
export const LANGUAGE_CHOICES = ["system", ...localeValues] as const;

export const settingsSchema = z.object({
  photoQuality: z.enum(PHOTO_QUALITIES).default("standard"),
  isWifiOnly: z.boolean().default(false),
  theme: z.enum(THEME_CHOICES).default("system"),
  language: z.enum(LANGUAGE_CHOICES).default("system"),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
