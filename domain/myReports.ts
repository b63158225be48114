import type { Report, ReportStatus, ReportType } from "@/api/types";

import type { Draft, ReportRecord } from "./draft";
import { isSynced, type ReportItem } from "./outbox";

interface RowFields {
  key: string;
  id: string;
  type: ReportType;
  status: ReportStatus;
  capturedAt: string;
}

export type DraftRow = RowFields & { kind: "draft"; draft: Draft };

/** `item` is absent for a report that only the server holds. */
export type SubmittedRow = RowFields & {
  kind: "submitted";
  record: ReportRecord;
  item?: ReportItem;
};

export type MyReportRow = DraftRow | SubmittedRow;

function toDraftRow(draft: Draft): DraftRow {
  const { id, type, capturedAt } = draft;
  return { kind: "draft", key: `draft-${id}`, id, type, status: "draft", capturedAt, draft };
}

function toSubmittedRow(
  id: string,
  record: ReportRecord,
  status: ReportStatus,
  item?: ReportItem,
): SubmittedRow {
  const { type, capturedAt } = record;
  return { kind: "submitted", key: id, id, type, status, capturedAt, record, item };
}

function isUnfinished(row: MyReportRow): boolean {
  return row.kind === "draft" || (row.item !== undefined && !isSynced(row.item));
}

/** Drafts and unsynced reports come first, as they need attention; within each group, newest first. */
export function buildMyReportRows(
  drafts: Draft[],
  items: ReportItem[],
  serverReports: Report[],
): MyReportRow[] {
  const submittedRows = new Map(
    items.map((item) => [item.id, toSubmittedRow(item.id, item.record, "submitted", item)]),
  );
  for (const report of serverReports) {
    const item = submittedRows.get(report.id)?.item;
    submittedRows.set(report.id, toSubmittedRow(report.id, report, report.status, item));
  }
  const rows = [...drafts.map(toDraftRow), ...submittedRows.values()]
    .map((row) => ({ row, time: Date.parse(row.capturedAt) }))
    .sort((first, second) => second.time - first.time)
    .map(({ row }) => row);
  return [...rows.filter(isUnfinished), ...rows.filter((row) => !isUnfinished(row))];
}

/** The species of the phone's wildlife reports, most recent first. */
export function getRecentSpeciesNames(items: ReportItem[]): string[] {
  const names = [...items]
    .sort((first, second) => second.sequence - first.sequence)
    .flatMap(({ record }) => (record.type === "wildlife" ? record.details.species : []));
  return [...new Set(names)];
}
