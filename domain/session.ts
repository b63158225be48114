import type { TFunction } from "i18next";
import { z } from "zod";

import { roleValues } from "@/api/types";
import { DAY_MS } from "@/utils/duration";

export const OFFLINE_SESSION_DAYS = 30;

const sessionUserSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  role: z.enum(roleValues),
  divisionId: z.string().optional(),
  divisionName: z.string().optional(),
  mustChangePassword: z.boolean(),
  satelliteAlertsMuted: z.boolean(),
});

export const sessionSchema = z.object({
  user: sessionUserSchema,
  /** The server's latest verdict on the token. */
  status: z.enum(["active", "expired", "deactivated"]),
  /** On the phone's clock, so that a wrong clock does not shorten the offline period. */
  lastContactAt: z.number(),
});

export type SessionUser = z.infer<typeof sessionUserSchema>;
export type Session = z.infer<typeof sessionSchema>;

export function isOfflinePeriodOver(session: Session, now: number): boolean {
  return now - session.lastContactAt > OFFLINE_SESSION_DAYS * DAY_MS;
}

export function canCallApi(session: Session): boolean {
  return session.status === "active" && !session.user.mustChangePassword;
}

export function isPasswordChangeRequired(session: Session): boolean {
  return session.status === "active" && session.user.mustChangePassword;
}

/** "Sambalpur Division", or "All divisions" for an administrator. */
export function getScopeLabel({ role, divisionName }: SessionUser, t: TFunction): string {
  return role === "admin"
    ? t("session.allDivisions")
    : t("session.division", { name: divisionName });
}

export function canReview(session: Session): boolean {
  return session.status === "active" && session.user.role !== "field";
}
