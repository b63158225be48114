import { createHash } from "node:crypto";

import { isSynced } from "@/domain/outbox";

function expectCompleteOnServer(api, id) {
  const report = api.reports.get(id);
  expect(report).toBeDefined();
  expect([...report.files.keys()].sort()).toEqual([...report.record.attachmentIds].sort());
}

/** Holds after every command. */
export function expectSafeState(model, { api, phone }) {
  for (const [id, report] of model.reports) {
    const item = phone.user.outbox.getReportItem(id);
    const isLost =
      report.acknowledgedVersions.length > 0 &&
      !report.mayBeAbsent &&
      !item &&
      !api.reports.has(id);
    expect({ id, isLost }).toEqual({ id, isLost: false });
    if (item && isSynced(item) && !report.predatesRestore) expectCompleteOnServer(api, id);
  }
  // Each report carries its own id in `notes`, so a copy under another id would show here.
  for (const [id, { record }] of api.reports) expect(record.notes).toContain(id);
}

/** Holds once the faults have ended and the phone has had time to send. */
export function expectDeliveredState(model, { api, phone }) {
  const { outbox, drafts } = phone.user;
  expect(outbox.store.getItems().filter((item) => !isSynced(item))).toEqual([]);

  for (const [id, { versions, acknowledgedVersions, mayBeAbsent }] of model.reports) {
    if (acknowledgedVersions.length === 0 || mayBeAbsent) continue;
    expectCompleteOnServer(api, id);
    const { record, files } = api.reports.get(id);
    for (const { id: attachmentId, sha256 } of outbox.getReportItem(id)?.attachments ?? []) {
      if (files.has(attachmentId))
        expect(createHash("sha256").update(files.get(attachmentId)).digest("hex")).toBe(sha256);
    }

    if (model.hasLostDrafts) continue;
    const draftVersions = drafts.store
      .getItems()

      .map(({ values }) => values.notes);
    const newestIndex = Math.max(
      ...[record.notes, ...draftVersions].map((notes) => versions.indexOf(notes)),
    );
    expect(newestIndex).toBeGreaterThanOrEqual(versions.indexOf(acknowledgedVersions.at(-1)));
  }
}
