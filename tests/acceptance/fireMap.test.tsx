import { screen } from "@testing-library/react-native";
import dayjs from "dayjs";

import { openFireMap, openHotspotSheet, waitForMarkers } from "../support/fireMap";
import {
  createPhone,
  getControl,
  pressControls,
  restartApp,
  setPhoneState,
} from "../support/renderApp";

test("check 8: the map shows the last 24 hours of hotspots by age", async () => {
  const { markers } = await openFireMap(await createPhone());

  expect(getControl("24 h")).toBeChecked();
  expect(new Set(markers.map(([, , , ageBand]) => ageBand))).toEqual(
    new Set(["under6h", "under24h"]),
  );
});

test("check 8: a tapped hotspot shows its detection time", async () => {
  const { hotspot } = await openHotspotSheet(await createPhone());

  expect(screen.getByText(dayjs(hotspot.acquiredAt).format("HH:mm"))).toBeOnTheScreen();
});

test("check 8: Report fire here opens the Fire form at the hotspot", async () => {
  const { hotspot } = await openHotspotSheet(await createPhone());

  await pressControls("Report fire here");

  expect(await screen.findByText("Fire stage")).toBeOnTheScreen();
  expect(
    screen.getByText(`${hotspot.lat.toFixed(5)}° N, ${hotspot.lng.toFixed(5)}° E`),
  ).toBeOnTheScreen();
});

test("check 9: offline, the map shows the cached hotspots and their time", async () => {
  const phone = await createPhone();
  const { markers } = await openFireMap(phone);
  const { fetchedAt } = phone.user.hotspots.store.getState().feed;

  await setPhoneState(phone, { connectionType: "none" });
  const { map } = await restartApp(phone, "/map");

  expect((await waitForMarkers(map)).map(([id]) => id)).toEqual(markers.map(([id]) => id));
  expect(
    screen.getByText(new RegExp(`^Offline · as of .*${dayjs(fetchedAt).format("HH:mm")}$`)),
  ).toBeOnTheScreen();
});
