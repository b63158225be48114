import type { TFunction } from "i18next";

import { ApiError, type ApiErrorCode } from "@/api/errors";

export type LocalErrorCode =
  | "file_missing"
  | "file_too_large"
  | "file_not_pdf"
  | "image_unreadable"
  | "too_many_attachments"
  | "storage_low"
  | "save_failed"
  | "viewer_missing";

export type AppErrorCode = ApiErrorCode | LocalErrorCode | "unexpected";

/** A failure on the phone for which the user gets a specific message. */
export class LocalError extends Error {
  readonly code: LocalErrorCode;

  constructor(code: LocalErrorCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = "LocalError";
    this.code = code;
  }
}

/** Words a stored or thrown error code for the user. */
export function getErrorText(code: string, t: TFunction): string {
  return t(`errors.${code}`, { defaultValue: t("errors.unexpected") });
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof ApiError || error instanceof LocalError ? error.code : "unexpected";
}
