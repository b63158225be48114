import { FAULTS, replyWithError } from "@/tests/support/inMemoryApi";
import { submitReport } from "@/tests/support/reportBuilders";
import { createServiceFixture, signInAs } from "@/tests/support/serviceFixture";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/utils/duration";

const passThrough = (handleRequest) => handleRequest();

async function createOfflineFixture() {
  const fixture = await createServiceFixture();
  await fixture.phone.setState({ connectionType: "none" });
  return fixture;
}

async function submitWithFaults(faults, options = {}) {
  const fixture = await createServiceFixture();
  fixture.api.faults = faults;
  return { ...fixture, id: await submitReport(fixture.phone, options) };
}

async function failTenTimes() {
  const fixture = await submitWithFaults(Array(10).fill(FAULTS.serverError));
  await fixture.phone.advanceTime(DAY_MS);
  return fixture;
}

test("sends all records oldest first, then the files of fire reports before others", async () => {
  const { api, phone } = await createOfflineFixture();
  const wildlifeId = await submitReport(phone, { type: "wildlife", photoCount: 1 });
  const fireId = await submitReport(phone, { photoCount: 1 });

  await phone.setState({ connectionType: "cellular" });

  expect(api.deliveries).toEqual([
    `PUT /reports/${wildlifeId}`,
    `PUT /reports/${fireId}`,
    expect.stringContaining(`${fireId}/attachments`),
    expect.stringContaining(`${wildlifeId}/attachments`),
  ]);
});

test("keeps the order when the clock is set back between reports", async () => {
  const { api, phone } = await createOfflineFixture();
  const firstId = await submitReport(phone);
  await phone.setState({ clockOffsetMs: -DAY_MS });
  const secondId = await submitReport(phone);

  await phone.setState({ connectionType: "cellular" });

  expect([...api.reports.keys()]).toEqual([firstId, secondId]);
});

test("sends a record while an upload is in progress", async () => {
  const { api, phone } = await submitWithFaults([passThrough, FAULTS.noReply], { photoCount: 1 });

  const id = await submitReport(phone);

  expect(api.reports.has(id)).toBe(true);
});

test("sends later reports past a refused one", async () => {
  const { phone, getState } = await submitWithFaults([FAULTS.refusal]);

  expect(getState(await submitReport(phone))).toBe("synced");
});

test("counts no failure without a connection", async () => {
  const { phone } = await createOfflineFixture();
  const id = await submitReport(phone);

  await phone.advanceTime(3 * DAY_MS);

  expect(phone.user.outbox.getReportItem(id).failureCount).toBe(0);
});

test("retries after 30 s, 2, 5 and 15 minutes, then every 30 minutes", async () => {
  const { api, phone } = await createServiceFixture();
  const times = [];
  api.faults = Array(7).fill(() => times.push(phone.clock.getTime()) && FAULTS.serverError());
  await submitReport(phone);

  await phone.advanceTime(90 * MINUTE_MS);

  expect(times.slice(1).map((time, index) => (time - times[index]) / MINUTE_MS)).toEqual([
    0.5, 2, 5, 15, 30, 30,
  ]);
});

test("marks a report failed after 10 failures", async () => {
  const { api, id, getState } = await failTenTimes();

  expect(getState(id)).toBe("failed");
  expect(api.deliveries).toHaveLength(10);
});

test("sends a failed report on a manual retry", async () => {
  const { phone, id, getState } = await submitWithFaults([FAULTS.refusal]);

  await phone.user.submission.retryItem(id);
  await phone.waitUntilIdle();

  expect(getState(id)).toBe("synced");
});

test("tries a report that failed 10 times again on reconnection", async () => {
  const { phone, id, getState } = await failTenTimes();

  await phone.setState({ connectionType: "wifi" });

  expect(getState(id)).toBe("synced");
});

test("retries without backoff a request that was in flight during a reconnection", async () => {
  const { phone, id, getState } = await submitWithFaults([FAULTS.noReply]);

  await phone.setState({ connectionType: "wifi" });
  await phone.advanceTime(15 * SECOND_MS);

  expect(getState(id)).toBe("synced");
});

test("extends an upload's timeout once after the app was suspended", async () => {
  const { phone, id } = await submitWithFaults([passThrough, FAULTS.noReply], { photoCount: 1 });

  await phone.setState({ clockOffsetMs: 10 * MINUTE_MS });
  await phone.advanceTime(MINUTE_MS);

  expect(phone.user.sync.store.getState().uploadItemId).toBe(id);
});

test("ignores the backoff when the app returns to the foreground", async () => {
  const { phone, id, getState } = await submitWithFaults([FAULTS.serverError]);

  await phone.setState({ isForeground: false });
  await phone.setState({ isForeground: true });

  expect(getState(id)).toBe("synced");
});

test("marks a report failed at once when the API refuses it", async () => {
  const { phone, id } = await submitWithFaults([FAULTS.refusal]);

  expect(phone.user.outbox.getReportItem(id).syncError).toEqual({
    code: "validation_failed",
    isRetryable: false,
  });
});

test.each([
  ["408", replyWithError(408, "request_timeout")],
  ["429", replyWithError(429, "too_many_requests")],
  ["a portal's page", FAULTS.portalPage],
  ["a portal's JSON", FAULTS.portalJson],
  ["a portal's 403", FAULTS.portalForbidden],
])("keeps a report pending after %s", async (_, fault) => {
  const { id, getState } = await submitWithFaults([fault]);

  expect(getState(id)).toBe("local");
});

test.each([
  ["a record", [FAULTS.noReply], 15],
  ["an upload", [passThrough, FAULTS.noReply], 60],
])("times out %s that makes no progress", async (_, faults, timeoutSeconds) => {
  const { phone, id } = await submitWithFaults(faults, { photoCount: 1 });
  await phone.advanceTime((timeoutSeconds - 1) * SECOND_MS);
  expect(phone.user.outbox.getReportItem(id).failureCount).toBe(0);

  await phone.advanceTime(SECOND_MS);

  expect(phone.user.outbox.getReportItem(id).failureCount).toBe(1);
});

test("does not call a report synced before its last photo is accepted", async () => {
  const { id, getState } = await submitWithFaults([passThrough, passThrough, FAULTS.lostRequest], {
    photoCount: 2,
  });

  expect(getState(id)).toBe("local");
});

describe("with Wi-Fi only", () => {
  async function submitOnCellular() {
    const fixture = await createServiceFixture();
    await fixture.phone.services.settings.updateSettings({ isWifiOnly: true });
    return { ...fixture, id: await submitReport(fixture.phone, { photoCount: 1 }) };
  }

  test("holds everything on mobile data", async () => {
    expect((await submitOnCellular()).api.deliveries).toEqual([]);
  });

  test("keeps retrying on mobile data after Send now", async () => {
    const { api, phone, id, getState } = await submitOnCellular();
    api.faults = [FAULTS.lostRequest];

    await phone.user.sync.sendAll({ overridesWifiOnly: true });
    await phone.advanceTime(30 * SECOND_MS);

    expect(getState(id)).toBe("synced");
  });

  test("sends on Wi-Fi", async () => {
    const { phone, id, getState } = await submitOnCellular();

    await phone.setState({ connectionType: "wifi" });

    expect(getState(id)).toBe("synced");
  });
});

describe("with an expired token", () => {
  async function submitWithExpiredToken() {
    const fixture = await createServiceFixture();
    fixture.api.userIdsByToken.clear();
    return { ...fixture, id: await submitReport(fixture.phone) };
  }

  test("pauses without counting a failure", async () => {
    const { api, phone, id } = await submitWithExpiredToken();

    await phone.advanceTime(DAY_MS);

    expect(api.deliveries).toHaveLength(1);
    expect(phone.user.outbox.getReportItem(id).failureCount).toBe(0);
  });

  test("resumes after signing in again", async () => {
    const { phone, id, getState } = await submitWithExpiredToken();

    await signInAs(phone, "guard");

    expect(getState(id)).toBe("synced");
  });

  test("does not send the report as another person who signs in", async () => {
    const { api, phone, id } = await submitWithExpiredToken();

    await signInAs(phone, "colleague");
    await signInAs(phone, "guard");

    expect(api.reports.get(id).authorId).toBe("guard");
  });
});
