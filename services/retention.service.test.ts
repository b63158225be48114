import { createDraft, submitReport } from "@/tests/support/reportBuilders";
import { createServiceFixture } from "@/tests/support/serviceFixture";
import { DAY_MS, MINUTE_MS } from "@/utils/duration";

async function restartAfterDays(phone, dayCount) {
  await phone.setState({ clockOffsetMs: dayCount * DAY_MS });
  await phone.startApp();
  await phone.advanceTime(MINUTE_MS);
}

test("sends a report again, with its photo and comment, after the server has lost it", async () => {
  const { api, phone } = await createServiceFixture();
  const id = await submitReport(phone, { photoCount: 1 });
  await phone.user.submission.submitComment(id, "Crew arrived");
  await phone.waitUntilIdle();
  const expected = api.reports.get(id);

  api.reports.clear();
  await phone.startApp();

  expect(api.reports.get(id)).toEqual(expected);
});

test("sends the record again when the server has lost it before the first photo", async () => {
  const { api, phone, getState } = await createServiceFixture();
  api.faults = [(handleRequest) => handleRequest().finally(() => api.reports.clear())];

  const id = await submitReport(phone, { photoCount: 1 });

  expect(getState(id)).toBe("synced");
  expect(api.reports.get(id).files.size).toBe(1);
});

test("uploads a photo again after the server has lost only the file", async () => {
  const { api, phone } = await createServiceFixture();
  const id = await submitReport(phone, { photoCount: 1 });

  api.reports.get(id).files.clear();
  await phone.startApp();

  expect(api.reports.get(id).files.size).toBe(1);
});

test.each([
  [29, 1],
  [31, 0],
])("%i days after sync, keeps %i photos", async (dayCount, expectedCount) => {
  const { phone } = await createServiceFixture();
  await submitReport(phone, { photoCount: 1 });

  await restartAfterDays(phone, dayCount);

  expect(phone.listKeys("file:attachments")).toHaveLength(expectedCount);
});

test("keeps the photos of drafts and unsynced reports of any age", async () => {
  const { phone } = await createServiceFixture();
  await phone.services.settings.updateSettings({ isWifiOnly: true });
  await submitReport(phone, { photoCount: 1 });
  await createDraft(phone, { photoCount: 1 });

  await restartAfterDays(phone, 365);

  expect(phone.listKeys("file:attachments")).toHaveLength(2);
});

test("removes a file that nothing refers to", async () => {
  const { phone } = await createServiceFixture();
  phone.entries.set("file:attachments/guard/orphan.jpg", "bytes");

  await restartAfterDays(phone, 0);

  expect(phone.listKeys("file:attachments")).toEqual([]);
});

test("keeps the photo of an unreadable draft", async () => {
  const { phone } = await createServiceFixture();
  const id = await createDraft(phone, { photoCount: 1 });
  phone.entries.set(`keyValue:users/guard/drafts/${id}`, "{");

  await restartAfterDays(phone, 0);

  expect(phone.listKeys("file:attachments")).toHaveLength(1);
});
