import { screen, waitFor } from "@testing-library/react-native";

import { openFireMap, openHotspotSheet, waitForMarkers } from "../support/fireMap";
import { createPhone, pressControls, renderApp, setPhoneState } from "../support/renderApp";
import { admin } from "../support/server";

test("the sensor toggle filters the markers", async () => {
  const { getShownHotspots } = await openFireMap(await createPhone());

  await pressControls("7 days", "Sensor A");

  expect(new Set(getShownHotspots().map(({ sensor }) => sensor))).toEqual(new Set(["A"]));
});

test("low-confidence hotspots are hidden until toggled on", async () => {
  const { getShownHotspots } = await openFireMap(await createPhone());
  const getConfidences = () => getShownHotspots().map(({ confidence }) => confidence);
  await pressControls("7 days");
  expect(getConfidences()).not.toContain("low");

  await pressControls("Layers", "Low-confidence hotspots");

  expect(getConfidences()).toContain("low");
});

test("the map is drawn again after the system kills its renderer", async () => {
  const { map, markers } = await openFireMap(await createPhone());

  await map.terminatePage();

  expect(await waitForMarkers(map)).toHaveLength(markers.length);
});

test("a map that has never loaded does not claim that there are no hotspots", async () => {
  await renderApp(await createPhone({ state: { connectionType: "none" } }), "/map");

  expect(await screen.findByText("Hotspots are not loaded yet")).toBeOnTheScreen();
  expect(screen.queryByText(/^No hotspots/)).not.toBeOnTheScreen();
});

test("a ground check made offline reaches everyone's map", async () => {
  const phone = await createPhone();
  const { hotspot } = await openHotspotSheet(phone);
  await setPhoneState(phone, { connectionType: "none" });
  await pressControls("Record a ground check", "Controlled burn");
  await screen.findByText("Ground check: Controlled burn");

  await setPhoneState(phone, { connectionType: "cellular" });

  await waitFor(async () => {
    const { items } = (await admin.GET("/hotspots")).data;
    expect(items.find(({ id }) => id === hotspot.id).verificationOutcome).toBe("controlled_burn");
  });
});
