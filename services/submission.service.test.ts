import { FAULTS } from "@/tests/support/inMemoryApi";
import { createDraft, submitEdit, submitReport } from "@/tests/support/reportBuilders";
import { createServiceFixture } from "@/tests/support/serviceFixture";

test("sends the edit of a pending report under the same id", async () => {
  const { api, phone } = await createServiceFixture();
  api.faults = [FAULTS.lostRequest];
  const id = await submitReport(phone);

  await submitEdit(phone, id, { notes: "edited" });

  expect([...api.reports.values()].map(({ record }) => record.notes)).toEqual(["edited"]);
});

test("keeps the edit of an accepted report as a new draft", async () => {
  const { phone } = await createServiceFixture();
  const id = await submitReport(phone);

  await submitEdit(phone, id, { notes: "edited" });

  expect(phone.user.drafts.store.getItems()).toMatchObject([
    { id: expect.not.stringMatching(id), isUnsentEdit: true, values: { notes: "edited" } },
  ]);
});

test("keeps no draft for an edit without a change", async () => {
  const { phone } = await createServiceFixture();
  const id = await submitReport(phone);

  await phone.user.drafts.updateDraft(id, { wind: { windSpeedMs: 3, windDirDeg: 90 } });

  expect(phone.user.drafts.store.getItems()).toEqual([]);
});

describe("an edit after a lost response", () => {
  async function removePhotoAfterLostResponse() {
    const fixture = await createServiceFixture();
    const { api, phone } = fixture;
    api.faults = [FAULTS.lostResponse];
    const id = await submitReport(phone, { photoCount: 1, values: { notes: "original" } });
    await phone.user.attachments.removeAttachment(
      id,
      phone.user.drafts.getDraft(id).attachments[0].id,
    );
    await submitEdit(phone, id, { notes: "edited" });
    return { ...fixture, id };
  }

  test("completes the server's version, with the photo that the edit removed", async () => {
    const { api, id, getState } = await removePhotoAfterLostResponse();

    expect(api.reports.get(id).files.size).toBe(1);
    expect(getState(id)).toBe("synced");
  });

  test("becomes a new draft", async () => {
    const { phone } = await removePhotoAfterLostResponse();

    expect(phone.user.drafts.store.getItems()).toMatchObject([
      { isUnsentEdit: true, values: { notes: "edited" } },
    ]);
  });
});

test.each([1, 2, 3, 4])(
  "leaves either the draft or the report when killed at step %i of Submit",
  async (step) => {
    const { phone } = await createServiceFixture();
    const id = await createDraft(phone);

    phone.scheduleCrash(step);
    void phone.user.submission.submitDraft(id);
    await phone.waitUntilIdle();
    await phone.startApp();

    expect([
      ...phone.user.drafts.store.getItems(),
      ...phone.user.outbox.store.getItems(),
    ]).toMatchObject([{ id }]);
  },
);

test("deletes a failed report with its photos", async () => {
  const { api, phone } = await createServiceFixture();
  api.faults = [FAULTS.refusal];
  const id = await submitReport(phone, { photoCount: 1 });

  await phone.user.submission.deleteFailedReport(id);
  await phone.startApp();

  expect(phone.user.outbox.store.getItems()).toEqual([]);
  expect(phone.listKeys("file:attachments")).toEqual([]);
});

test("refuses to delete an accepted report", async () => {
  const { phone } = await createServiceFixture();

  expect(await phone.user.submission.deleteFailedReport(await submitReport(phone))).toBe(false);
});
