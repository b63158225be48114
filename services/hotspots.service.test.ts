import { createServiceFixture } from "@/tests/support/serviceFixture";
import { MINUTE_MS } from "@/utils/duration";

/** Serves `pages` in order, and fails for a null page. */
async function createFeedFixture(pages) {
  const cursors = [];
  function servePage(request) {
    cursors.push(new URL(request.url).searchParams.get("changeCursor"));
    const { ids, ...page } = pages.shift();
    const items = ids.map((id) => ({ id, acquiredAt: new Date().toISOString() }));
    return Response.json({
      items,
      changeCursor: `after-${ids.at(-1)}`,
      sensorStatuses: [],
      utcOffsetMinutes: 330,
      ...page,
    });
  }
  const { phone } = await createServiceFixture({ routes: { "GET /hotspots": servePage } });
  async function refreshIds(options) {
    await phone.user.hotspots.refreshHotspots(options);
    return phone.user.hotspots.store.getState().hotspots.map(({ id }) => id);
  }
  await refreshIds();
  return { phone, cursors, refreshIds };
}

test.each([
  [14, ["1"]],
  [15, ["1", "2"]],
])("%i minutes after a refresh, has the hotspots %j", async (minuteCount, expectedIds) => {
  const { phone, refreshIds } = await createFeedFixture([{ ids: ["1"] }, { ids: ["2"] }]);

  await phone.advanceTime(minuteCount * MINUTE_MS);

  expect(await refreshIds()).toEqual(expectedIds);
});

test("resumes an interrupted download after a restart", async () => {
  const { phone, cursors, refreshIds } = await createFeedFixture([
    { ids: ["1"], hasMore: true },
    null,
    { ids: ["2"] },
  ]);

  await phone.startApp();

  expect(await refreshIds()).toEqual(["1", "2"]);
  expect(cursors).toEqual([null, "after-1", "after-1"]);
});

test("replaces the cache when the server resets the cursor", async () => {
  const { refreshIds } = await createFeedFixture([{ ids: ["1"] }, { ids: ["7"], isReset: true }]);

  expect(await refreshIds({ isForced: true })).toEqual(["7"]);
});

test("keeps the cached hotspots when a refresh fails", async () => {
  const { refreshIds } = await createFeedFixture([{ ids: ["1"] }, null]);

  expect(await refreshIds({ isForced: true })).toEqual(["1"]);
});

test("repeats an alert's refresh until it succeeds", async () => {
  const { refreshIds } = await createFeedFixture([{ ids: ["1"] }, null, { ids: ["2"] }]);

  await refreshIds({ isForced: true });

  expect(await refreshIds()).toEqual(["1", "2"]);
});

test("downloads everything again when a cached page is missing", async () => {
  const { phone, cursors, refreshIds } = await createFeedFixture([{ ids: ["1"] }, { ids: ["1"] }]);
  phone.entries.delete("keyValue:users/guard/hotspotPages/0");

  await phone.startApp();
  await refreshIds();

  expect(cursors).toEqual([null, null]);
});
