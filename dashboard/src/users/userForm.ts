import { z } from "zod";

import schemas from "@/api/schemas.generated.json";
import { roleValues, type UserInput } from "@/api/types";

import { t } from "../i18n";

export const USER_LIMITS = schemas.UserInput.properties;

export const ROLE_OPTIONS = roleValues.map((value) => ({ value, label: t(`role.${value}`) }));

export const userSchema = z
  .object({
    name: z.string().trim().min(1, "Enter a name."),
    email: z
      .string()
      .trim()
      .regex(z.regexes.html5Email, "Enter an email address, such as name@example.org."),
    role: z.enum(roleValues),
    divisionId: z.string().optional(),
  })
  .refine(({ role, divisionId }) => role === "admin" || divisionId !== undefined, {
    path: ["divisionId"],
    error: "Choose a division.",
  }) satisfies z.ZodType<UserInput>;
