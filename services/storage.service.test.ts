import formatVersion1 from "@/tests/support/storageFormatVersion1.json";
import { createDraft, submitReport } from "@/tests/support/reportBuilders";
import { createServiceFixture } from "@/tests/support/serviceFixture";

async function submitOffline() {
  const fixture = await createServiceFixture();
  await fixture.phone.setState({ connectionType: "none" });
  return { ...fixture, id: await submitReport(fixture.phone, { photoCount: 1 }) };
}

test("restores the session and the outbox after AsyncStorage is wiped", async () => {
  const { phone, id, getState } = await submitOffline();

  phone.wipeAsyncStorage();
  await phone.startApp();
  await phone.setState({ connectionType: "cellular" });

  expect(getState(id)).toBe("synced");
});

test("restores a corrupt outbox entry from its file copy", async () => {
  const { phone, id, getState } = await submitOffline();

  phone.entries.set(`keyValue:users/guard/outbox/${id}`, "{");
  await phone.startApp();

  expect(getState(id)).toBe("local");
});

test.each(["{", '{"version":1,"value":{}}', '{"version":99}'])(
  "loads the other drafts beside the unreadable entry %s",
  async (text) => {
    const { phone } = await createServiceFixture();
    const id = await createDraft(phone);

    phone.entries.set("keyValue:users/guard/drafts/other", text);
    await phone.startApp();

    expect(phone.user.drafts.store.getItems()).toMatchObject([{ id }]);
    expect(phone.user.unreadableCount).toBe(1);
  },
);

test("opens every entry of format version 1", async () => {
  const { phone } = await createServiceFixture();
  await phone.setState({ connectionType: "none" });
  phone.entries.clear();
  Object.entries(formatVersion1).forEach(([key, entry]) =>
    phone.entries.set(`keyValue:${key}`, JSON.stringify(entry)),
  );

  await phone.startApp();
  await phone.user.hotspots.refreshHotspots();

  expect(phone.loggedErrors).toEqual([]);
  expect(phone.user.outbox.store.getItems().map(({ kind }) => kind)).toEqual([
    "report",
    "comment",
    "verification",
  ]);
  expect(phone.user.drafts.store.getItems()).toHaveLength(1);
  expect(phone.user.hotspots.store.getState().hotspots).toHaveLength(1);
});
