import { createServiceFixture } from "@/tests/support/serviceFixture";

/** Returns the function that answers the waiting long poll with one more alert. */
async function createInboxFixture() {
  const items = [];
  let answerPoll;
  const routes = { "GET /alerts": () => new Promise((resolve) => (answerPoll = resolve)) };
  const { phone } = await createServiceFixture({ routes });
  async function deliverAlerts(...kinds) {
    items.unshift(...kinds.map((kind) => ({ id: kind, kind, parameters: {} })));
    answerPoll(Response.json({ items }, { headers: { ETag: `"${items.length}"` } }));
    await phone.waitUntilIdle();
  }
  await deliverAlerts();
  return {
    phone,
    deliverAlerts,
    getBannerKind: () => phone.user.alerts.store.getState().bannerAlert?.kind,
  };
}

test("a comment does not replace the banner of a fire", async () => {
  const { deliverAlerts, getBannerKind } = await createInboxFixture();
  await deliverAlerts("fire_report");

  await deliverAlerts("comment_added");

  expect(getBannerKind()).toBe("fire_report");
});

test("a dismissed alert does not return with the next reply", async () => {
  const { phone, deliverAlerts, getBannerKind } = await createInboxFixture();
  await deliverAlerts("fire_report");
  phone.user.alerts.dismissBanner();

  await deliverAlerts("comment_added");

  expect(getBannerKind()).toBe("comment_added");
});
