import { ApiError, hasErrorCode } from "@/api/errors";
import { MINUTE_MS, SECOND_MS } from "@/utils/duration";

import { getErrorCode } from "./errors";

export const MAX_FAILURE_COUNT = 10;

const RETRY_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 5 * MINUTE_MS, 15 * MINUTE_MS];
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;

const RETRYABLE_CLIENT_STATUSES = [408, 429];

export function getRetryDelayMs(failureCount: number): number {
  return RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}

/** A session error pauses the whole queue and is no failure of the item. */
export function isSessionError(error: unknown): boolean {
  return hasErrorCode(error, "unauthorized", "account_deactivated", "password_change_required");
}

export function isRetryable(error: unknown): boolean {
  if (error instanceof ApiError && error.status !== undefined) {
    return error.status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(error.status);
  }
  return getErrorCode(error) !== "file_missing";
}
