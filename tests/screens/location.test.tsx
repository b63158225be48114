import { screen, waitFor } from "@testing-library/react-native";

import { MINUTE_MS } from "@/utils/duration";

import {
  advanceTime,
  createPhone,
  getControl,
  pressControls,
  renderApp,
  setPhoneState,
} from "../support/renderApp";

const PIN = { lat: 21.52, lng: 83.97 };

async function openLocationStep(state = {}) {
  const phone = await createPhone({ state });
  const { map } = await renderApp(phone);
  await pressControls("Fire");
  await screen.findByRole("button", { name: "Use this fix" });
  return { phone, map, getLocation: () => phone.user.drafts.store.getItems()[0].location };
}

test("a fix worse than 50 m cannot be used at first", async () => {
  await openLocationStep({ accuracyM: 51 });

  await screen.findByText("Weak fix");

  expect(getControl("Use this fix")).toBeDisabled();
});

test("after 60 s a weak fix is used and marked low-accuracy", async () => {
  const { phone, getLocation } = await openLocationStep({ accuracyM: 120 });

  await advanceTime(phone, MINUTE_MS);
  await pressControls("Use this fix");

  expect(getLocation()).toMatchObject({ accuracyM: 120, lowAccuracy: true });
});

test("dragging the pin marks the location edited and keeps the original fix", async () => {
  const { map, getLocation } = await openLocationStep({ lat: 21.5, lng: 84 });

  await map.postToApp({ type: "pinMoved", position: PIN });
  await pressControls("Use this fix");

  expect(getLocation()).toMatchObject({
    ...PIN,
    locationEdited: true,
    originalLat: 21.5,
    originalLng: 84,
  });
});

test("a dragged pin keeps its original fix after the GPS is lost", async () => {
  const { phone, map, getLocation } = await openLocationStep({ lat: 21.5 });
  await screen.findByText("Good fix");
  await map.postToApp({ type: "pinMoved", position: PIN });

  await setPhoneState(phone, { hasFix: false });
  await advanceTime(phone, MINUTE_MS);
  await pressControls("Use this fix");

  expect(getLocation().originalLat).toBe(21.5);
});

test("without a fix or a pin the step stays blocked after 60 s", async () => {
  const { phone } = await openLocationStep({ hasFix: false });

  await advanceTime(phone, MINUTE_MS);

  expect(getControl("Use this fix")).toBeDisabled();
});

test("a pin set by hand has no accuracy", async () => {
  const { phone, map, getLocation } = await openLocationStep({ hasFix: false });
  await advanceTime(phone, MINUTE_MS);

  await map.postToApp({ type: "pinMoved", position: PIN });
  await pressControls("Use this fix");

  expect(getLocation()).toEqual({
    ...PIN,
    lowAccuracy: true,
    locationEdited: true,
    locationMocked: false,
  });
});

test.each([
  [{ isLocationEnabled: false }, "Location is switched off"],
  [{ locationPermission: "approximate" }, "Only approximate location is allowed"],
])("explains %j", async (state, expectedText) => {
  await openLocationStep(state);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("recovers when the user returns from granting permission", async () => {
  const { phone } = await openLocationStep({ locationPermission: "blocked" });

  await setPhoneState(phone, { isForeground: false, locationPermission: "granted" });
  await setPhoneState(phone, { isForeground: true });

  expect(await screen.findByText("Good fix")).toBeOnTheScreen();
});

test("stops the GPS on the details step", async () => {
  const { phone } = await openLocationStep();

  await pressControls("Use this fix");

  await waitFor(() => expect(phone.store.getState().locationWatchCount).toBe(0));
});
