import { screen } from "@testing-library/react-native";
import dayjs from "dayjs";

import { DAY_MS } from "@/utils/duration";

import {
  createPhone,
  enterText,
  fillFireForm,
  getControl,
  pressControls,
  renderApp,
  restartApp,
  setPhoneState,
  takePhotos,
} from "../support/renderApp";
import { listReports } from "../support/server";

test("check 1: a fire report filed offline syncs and reaches the supervisor", async () => {
  const guard = await createPhone({ state: { connectionType: "none" } });
  await renderApp(guard);
  await pressControls("Fire", "Use this fix");
  await fillFireForm();
  await takePhotos(2);
  await pressControls("Review", "Submit");
  await screen.findByText("Saved — will sync");
  await restartApp(guard, "/reports");
  expect(await screen.findByText("Pending")).toBeOnTheScreen();

  await setPhoneState(guard, { connectionType: "cellular" });

  expect(await screen.findByText("Synced")).toBeOnTheScreen();
  screen.unmount();
  await renderApp(await createPhone({ role: "supervisor" }));
  await pressControls("Review", new RegExp(`${guard.account.name} ·`));
  expect(await screen.findAllByRole("button", { name: /^Photo \d$/ })).toHaveLength(2);
});

test("check 2: a report carries the phone's position, accuracy and time", async () => {
  const phone = await createPhone({
    state: { lat: 21.48765, lng: 84.01234, accuracyM: 12, clockOffsetMs: -3 * DAY_MS },
  });
  const startTime = phone.services.device.clock.getTime();
  await renderApp(phone);

  await pressControls(
    "Wildlife",
    "Use this fix",
    "Choose a species",
    "Tiger",
    "Tracks",
    "Review",
    "Submit",
  );
  await pressControls("My Reports", "Synced");

  expect(await screen.findByText("21.48765° N, 84.01234° E")).toBeOnTheScreen();
  expect(screen.getByText("±12 m")).toBeOnTheScreen();
  const [{ capturedAt }] = await listReports(phone.account);
  expect(Date.parse(capturedAt)).toBeGreaterThanOrEqual(startTime);
  expect(Date.parse(capturedAt)).toBeLessThanOrEqual(phone.services.device.clock.getTime());
  expect(screen.getByText(dayjs(capturedAt).format("D MMM YYYY, HH:mm"))).toBeOnTheScreen();
});

test.each(["Wildlife", "Seizure", "Fire"])(
  "check 3: denied location blocks the %s form and offers the settings",
  async (type) => {
    const phone = await createPhone({ state: { locationPermission: "blocked" } });
    await renderApp(phone);

    await pressControls(type, "Open settings");

    expect(getControl("Use this fix")).toBeDisabled();
    expect(phone.user.drafts.store.getItems()).toEqual([]);
    expect(phone.store.getState().systemRequests).toEqual(["open app settings"]);
  },
);

test("check 4: a seizure without a photo cannot be submitted", async () => {
  await renderApp(await createPhone());
  await pressControls("Seizure", "Use this fix", "Timber", "Cubic metres");
  await enterText("Quantity", "3.4");

  await pressControls("Review");

  expect(await screen.findByText("At least one photo required")).toBeOnTheScreen();
  expect(getControl("Submit")).toBeDisabled();
});

test.each(["0", "1000"])("check 5: a wildlife count of %s is rejected", async (count) => {
  await renderApp(await createPhone());
  await pressControls("Wildlife", "Use this fix", "Choose a species", "Tiger", "Tracks");

  await enterText("Count", count);
  await pressControls("Review");

  expect(await screen.findByText("Enter a number from 1 to 999.")).toBeOnTheScreen();
  expect(screen.queryByText("Review & Submit")).not.toBeOnTheScreen();
});
