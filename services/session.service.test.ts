import { createDraft, submitReport } from "@/tests/support/reportBuilders";
import { createServiceFixture, signInAs } from "@/tests/support/serviceFixture";
import { DAY_MS } from "@/utils/duration";

test.each([
  [29, false],
  [31, true],
])("after %i days offline, isLocked is %s", async (dayCount, expected) => {
  const { phone } = await createServiceFixture();
  await phone.setState({ connectionType: "none", clockOffsetMs: dayCount * DAY_MS });

  await phone.startApp();

  expect(phone.services.session.store.getState().isLocked).toBe(expected);
});

test("treats a user record without a token as an expired session", async () => {
  const { phone } = await createServiceFixture();
  phone.entries.delete("secure:token.guard");

  await phone.startApp();

  expect(phone.services.session.store.getState().session.status).toBe("expired");
});

test("revokes the token of an offline sign-out when the signal returns", async () => {
  const { api, phone } = await createServiceFixture();
  await phone.setState({ connectionType: "none" });
  await phone.services.session.signOut();
  await phone.startApp();

  await phone.setState({ connectionType: "cellular" });

  expect(api.userIdsByToken.size).toBe(0);
});

test.each([
  ["guard", 1],
  ["colleague", 0],
])("after the guard signs out, %s has %i drafts", async (email, expectedCount) => {
  const { phone } = await createServiceFixture();
  await createDraft(phone);
  await phone.services.session.signOut();

  await signInAs(phone, email);

  expect(phone.user.drafts.store.getItems()).toHaveLength(expectedCount);
});

test("signs in and sends on a full phone", async () => {
  const { api, phone, getState } = await createServiceFixture();
  api.userIdsByToken.clear();
  const id = await submitReport(phone);
  await phone.setState({ freeBytes: 0 });

  await signInAs(phone, "guard");

  expect(getState(id)).toBe("synced");
});
