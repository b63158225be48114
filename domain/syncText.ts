import type { TFunction } from "i18next";

import { getErrorText } from "./errors";
import { getSyncState, type OutboxItem } from "./outbox";

/** Says why an item has not been sent, if an attempt has failed. */
export function getFailureText(item: OutboxItem, t: TFunction): string | undefined {
  if (!item.syncError) return undefined;
  if (!item.syncError.isRetryable) return getErrorText(item.syncError.code, t);
  const reason = t(
    item.syncError.code === "network_error" ? "sync.noAnswer" : "sync.serverProblem",
  );
  const outcome =
    getSyncState(item) === "failed"
      ? t("sync.gaveUp", { count: item.failureCount })
      : t("sync.willRetry");
  return `${reason} ${outcome}`;
}
