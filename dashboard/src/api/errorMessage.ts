import { ApiError, type ApiErrorCode } from "@/api/errors";

import { t } from "../i18n";

/** Wording for failures that only the dashboard meets, or that the app words for a phone. */
const DASHBOARD_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  network_error: "The server cannot be reached. Check the connection and try again.",
  conflict: "Someone else has just changed this. Check it and try again.",
  email_taken: "Another account already uses this email.",
  name_taken: "Another division already has this name.",
  last_administrator:
    "This is the last active administrator. Make someone else an administrator first.",
  payload_too_large: "This file is too large. Split it, or simplify its outlines.",
  not_found: "This no longer exists. Reload the page.",
  validation_failed: "The server did not accept these values. Check them and try again.",
};

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return t("errors.unexpected");
  // The server words this one for the person who chose the file.
  if (error.code === "invalid_file") return error.message;
  return DASHBOARD_MESSAGES[error.code] ?? t(`errors.${error.code}`, t("errors.unexpected"));
}
