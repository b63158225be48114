import { FAULTS } from "@/tests/support/inMemoryApi";
import { submitReport } from "@/tests/support/reportBuilders";
import { createServiceFixture } from "@/tests/support/serviceFixture";

import { runBackgroundSync } from "./runBackgroundSync";

const FIRE_ALERT = {
  id: "alert-1",
  kind: "fire_report",
  reportId: "report-1",
  createdAt: new Date().toISOString(),
  parameters: { divisionName: "Angul", actorName: "Rabi Majhi" },
};

async function createFixtureWithNewAlert(state = {}) {
  const items = [];
  const routes = {
    "GET /alerts": () => Response.json({ items }, { headers: { ETag: String(items.length) } }),
  };
  const { phone } = await createServiceFixture({
    routes,
    state: { isForeground: false, ...state },
  });
  await runBackgroundSync(phone.services);
  items.push(FIRE_ALERT);
  return phone;
}

test("sends a report that is in backoff", async () => {
  const { api, phone, getState } = await createServiceFixture({ state: { isForeground: false } });
  api.faults = [FAULTS.lostRequest];
  const id = await submitReport(phone);

  void runBackgroundSync(phone.services);
  await phone.waitUntilIdle();

  expect(getState(id)).toBe("synced");
});

test("does not repeat a request that the foreground has in flight", async () => {
  const { api, phone } = await createServiceFixture();
  api.faults = [FAULTS.noReply];
  await submitReport(phone);

  void runBackgroundSync(phone.services);
  await phone.waitUntilIdle();

  expect(api.deliveries).toHaveLength(1);
});

test("shows a new alert as a local notification", async () => {
  const phone = await createFixtureWithNewAlert();

  await runBackgroundSync(phone.services);

  expect(phone.store.getState().notifications).toMatchObject([
    { title: "Fire reported in Angul", data: { reportId: "report-1" } },
  ]);
});

test("does not show a dismissed alert again", async () => {
  const phone = await createFixtureWithNewAlert();
  await runBackgroundSync(phone.services);
  await phone.setState({ notifications: [] });
  await phone.startApp();

  await runBackgroundSync(phone.services);

  expect(phone.store.getState().notifications).toEqual([]);
});

test("does not repeat an alert that a push has shown", async () => {
  const notifications = [{ alertId: FIRE_ALERT.id, title: "pushed" }];
  const phone = await createFixtureWithNewAlert({ notifications });

  await runBackgroundSync(phone.services);

  expect(phone.store.getState().notifications).toEqual(notifications);
});
