import { waitFor } from "@testing-library/react-native";

import { renderApp } from "./renderApp";

export function waitForMarkers(map) {
  return waitFor(() => {
    const { hotspots } = map.getLastMessage("setHotspots");
    expect(hotspots.length).toBeGreaterThan(0);
    return hotspots;
  });
}

export async function openFireMap(phone) {
  const { map } = await renderApp(phone, "/map");
  const markers = await waitForMarkers(map);
  const hotspotsById = new Map(
    phone.user.hotspots.store.getState().hotspots.map((hotspot) => [hotspot.id, hotspot]),
  );
  const getShownHotspots = () =>
    map.getLastMessage("setHotspots").hotspots.map(([id]) => hotspotsById.get(id));
  return { map, markers, getShownHotspots };
}

export async function openHotspotSheet(phone) {
  const { map, getShownHotspots } = await openFireMap(phone);
  const hotspot = getShownHotspots().find(({ verificationOutcome }) => !verificationOutcome);
  await map.postToApp({ type: "hotspotTapped", hotspotId: hotspot.id });
  return { map, hotspot };
}
