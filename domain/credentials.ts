import { z } from "zod";

import { PASSWORD_LIMITS } from "@/api/limits";

/** A validation issue's message is one of these codes; the form translates it. */
export type CredentialsValidationCode =
  | "emailRequired"
  | "passwordRequired"
  | "passwordTooShort"
  | "passwordUnchanged"
  | "passwordMismatch";

export const signInSchema = z.object({
  email: z.string().trim().min(1, "emailRequired"),
  password: z.string().min(1, "passwordRequired"),
});

export const passwordChangeSchema = z
  .object({
    currentPassword: z.string().min(1, "passwordRequired"),
    newPassword: z.string().min(PASSWORD_LIMITS.minLength, "passwordTooShort"),
    repeatedPassword: z.string(),
  })
  .refine((values) => values.newPassword !== values.currentPassword, {
    path: ["newPassword"],
    error: "passwordUnchanged",
  })
  .refine((values) => values.repeatedPassword === values.newPassword, {
    path: ["repeatedPassword"],
    error: "passwordMismatch",
  });
