import { isReportItem, isSynced, type OutboxItem, type ReportItem } from "./outbox";

function getSendableItems(items: OutboxItem[], excludedIds: { has(id: string): boolean }) {
  return items
    .filter((item) => !isSynced(item) && item.syncError?.isRetryable !== false)
    .filter(({ id }) => !excludedIds.has(id))
    .sort((first, second) => first.sequence - second.sequence);
}

/** The oldest item with a JSON request to send. A comment waits for its report's record. */
export function getNextRecordItem(
  items: OutboxItem[],
  excludedIds: { has(id: string): boolean },
): OutboxItem | undefined {
  const unacceptedReportIds = new Set(
    items.filter((item) => isReportItem(item) && !item.isRecordAccepted).map(({ id }) => id),
  );
  return getSendableItems(items, excludedIds).find((item) => {
    if (item.kind === "report") return !item.isRecordAccepted;
    return item.kind === "verification" || !unacceptedReportIds.has(item.reportId);
  });
}

/** The oldest accepted report with files left to upload, fire reports first. */
export function getNextUploadItem(
  items: OutboxItem[],
  excludedIds: { has(id: string): boolean },
): ReportItem | undefined {
  const reports = getSendableItems(items, excludedIds)
    .filter(isReportItem)
    .filter((item) => item.isRecordAccepted);
  return reports.find((item) => item.record.type === "fire") ?? reports[0];
}
